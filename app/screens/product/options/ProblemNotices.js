import { InlineAction } from '../../../components/InlineAction.js';
import { Notice } from '../../../components/Notice.js';
import { PriceDelta } from './PriceDelta.js';

/** Shows each of an editor's `problems`, with a button for each choice that would resolve it. */
export function ProblemNotices({ product, problems, actions }) {
  return problems.map(({ message, isReported, suggestedChoices }) => (
    <Notice key={message} isPlain tone={isReported ? 'danger' : 'warning'} message={message}>
      {suggestedChoices.map(({ option, choice, priceDifferencePence }) => (
        <InlineAction
          key={choice.id}
          icon="add-circle-outline"
          label={`${option.kind === 'addon' ? 'Add' : 'Choose'} ${choice.label}`}
          onPress={() => actions.selectChoice(option, choice)}
        >
          <PriceDelta product={product} deltaPence={priceDifferencePence} />
        </InlineAction>
      ))}
    </Notice>
  ));
}
