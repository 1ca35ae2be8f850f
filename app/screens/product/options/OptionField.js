import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { isCustomisation } from '@hobandhatch/domain/catalogue/options/model/customisations.js';
import { isSiteGasChoice } from '@hobandhatch/domain/catalogue/siteCheck/listSiteMismatches.js';
import { ChoiceField } from './ChoiceField.js';
import { CustomisationField } from './CustomisationField.js';
import { ExplainerContext } from './UnavailableReason.js';
import { useProblemScroll } from './useProblemScroll.js';

/**
 * Passes the field of `option` only its own part of the editor's state, so that a tap elsewhere skips it.
 * `choiceFieldProps` go to the field of a select or add-on.
 */
export function OptionField({ editor, option, ...choiceFieldProps }) {
  const isOwn = ({ optionId }) => optionId === option.id;
  // WithdrawnNotices shows the withdrawn choices.
  const ownsProblem = (problem) => isOwn(problem) && problem.code !== 'unknown';
  const viewRef = useProblemScroll(editor, ownsProblem);
  const ownProblems = editor.problems.filter(ownsProblem);
  // An option that the customer has not reached yet is not an error.
  const problems = ownProblems.filter(({ code, isReported }) => code !== 'missing' || isReported);
  const pricedSelections = editor.item.selections.filter(isOwn);
  const fieldProps = { product: editor.product, actions: editor.actions, option, problems, viewRef };

  if (isCustomisation(option)) {
    const value = editor.selections.find(isOwn)?.value ?? '';
    return (
      <CustomisationField
        {...fieldProps}
        value={value}
        priceDeltaPence={pricedSelections[0]?.priceDeltaPence}
      />
    );
  }
  const choiceStates = option.choices.map((choice) => ({
    choice,
    ...editor.previewChoice(option, choice),
    matchingSiteName: isSiteGasChoice(choice, editor.site) ? getSiteName(editor.site) : null,
    isSelected: pricedSelections.some(({ choiceId }) => choiceId === choice.id),
    isAvailable: !editor.unavailableChoiceIds.has(choice.id),
    problems: problems.filter(({ choiceId }) => choiceId === choice.id),
  }));
  const isMissing = ownProblems.some(({ code }) => code === 'missing');
  return (
    <ExplainerContext value={editor.explainChoice}>
      <ChoiceField {...fieldProps} {...choiceFieldProps} choiceStates={choiceStates} isMissing={isMissing} />
    </ExplainerContext>
  );
}
