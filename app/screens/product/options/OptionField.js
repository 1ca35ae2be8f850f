import { isCustomisation } from '@hobandhatch/domain/options/customisations.js';
import { isOptionRequired } from '@hobandhatch/domain/options/selections.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice.js';
import { Pill } from '../../../components/Pill.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { AddonChoices } from './AddonChoices.js';
import { CustomisationField } from './CustomisationField.js';
import { SelectChoices } from './SelectChoices.js';
import { useProblemScroll } from './useProblemScroll.js';

const COMPACT_CHOICES = { select: SelectChoices, addon: AddonChoices };

function HelpText({ option }) {
  if (!option.helpText) return null;
  return (
    <Text variant="caption" color="secondary">
      {option.helpText}
    </Text>
  );
}

function OptionHeading({ option, title, isMissing }) {
  const styles = useStyles();
  return (
    <Stack gap="xxs">
      <Row gap="sm" isSpread style={styles.heading}>
        <Text variant="bodyStrong">
          {title}
          {!isOptionRequired(option) && <Text color="secondary"> (optional)</Text>}
        </Text>
        {isMissing && <Pill label="Required" tone="warning" />}
      </Row>
      <HelpText option={option} />
    </Stack>
  );
}

function FieldContent({ field, title, Choices }) {
  const { option, problems, isReported } = field;
  const isMissing = problems.some(({ code }) => code === 'missing');
  const shownProblems = isMissing && !isReported ? [] : problems;
  if (isCustomisation(option)) {
    return (
      <Stack gap="xxs">
        <CustomisationField {...field} problem={shownProblems[0]} />
        <HelpText option={option} />
      </Stack>
    );
  }
  const notices = shownProblems.map(({ message }) => (
    <Notice key={message} tone={isReported ? 'danger' : 'warning'} message={message} />
  ));
  return (
    <Stack gap="sm">
      <OptionHeading option={option} title={title} isMissing={isMissing} />
      {isMissing && notices}
      <Choices field={field} />
      {!isMissing && notices}
    </Stack>
  );
}

// A tap changes few fields, so the others are skipped: `replaceEqualDeep` returns its first argument if equal.
const MemoisedFieldContent = memo(
  FieldContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

/** One option with its problems. `Choices` replaces the picker or checkboxes of a select or add-on. */
export function OptionField({ editor, option, title = option.name, Choices = COMPACT_CHOICES[option.kind] }) {
  const { product, actions, item, selections } = editor;
  const isOwn = ({ optionId }) => optionId === option.id;
  // WithdrawnNotices shows the withdrawn choices.
  const ownsProblem = (problem) => isOwn(problem) && problem.code !== 'unknown';
  const fieldRef = useProblemScroll(editor, ownsProblem);
  const { choices = [] } = option;
  const pricedSelections = item.selections.filter(isOwn);
  const unavailableChoices = choices.filter(({ id }) => editor.unavailableChoiceIds.has(id));
  const field = {
    product,
    option,
    actions,
    selectedChoices: choices.filter(({ id }) => pricedSelections.some(({ choiceId }) => choiceId === id)),
    unavailableChoices,
    // Only the reason for an unavailable choice depends on the other options.
    allSelections: unavailableChoices.length > 0 ? selections : null,
    value: selections.find(isOwn)?.value ?? '',
    priceDeltaPence: pricedSelections[0]?.priceDeltaPence,
    problems: item.problems.filter(ownsProblem),
    isReported: editor.reportedProblems.some(ownsProblem),
  };
  return (
    <View ref={fieldRef} collapsable={false}>
      <MemoisedFieldContent field={field} title={title} Choices={Choices} />
    </View>
  );
}

// As high as the pill, so that the choices stay under the finger when it goes.
const useStyles = createStyles(({ spacing, typography }) => ({
  heading: { minHeight: typography.captionStrong.lineHeight + 2 * spacing.xs },
}));
