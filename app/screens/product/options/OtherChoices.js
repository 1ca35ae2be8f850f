import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Fragment } from 'react';
import { Text } from '../../../components/Text.js';
import { listChoiceNotes, renderNotes } from './ChoiceNotes.js';

const MAX_NAMED_CHOICES = 3;

function formatDifference(differencePence) {
  return (
    differencePence &&
    `${formatPence(Math.abs(differencePence))}\u00A0${differencePence > 0 ? 'more' : 'less'}`
  );
}

/** Stock is named only where it is an obstacle, which keeps the line short. */
function listDifferences(product, state) {
  const stockStatus = state.stockStatus?.delivery === 'inStock' ? null : state.stockStatus;
  const notes = listChoiceNotes(product, { ...state, stockStatus }).filter(({ color }) => color);
  return [{ text: formatDifference(state.priceDifferencePence) }, ...notes].filter(({ text }) => text);
}

/** Lists what a closed picker offers besides its value, and what each would change. The site's gas is named first. */
export function OtherChoices({ product, choiceStates }) {
  const otherStates = choiceStates
    .filter(({ isAvailable, isSelected }) => isAvailable && !isSelected)
    .sort((left, right) => Boolean(right.matchingSiteName) - Boolean(left.matchingSiteName));
  if (otherStates.length === 0) return null;
  const unnamedCount = otherStates.length - MAX_NAMED_CHOICES;
  return (
    <Text variant="caption" color="secondary">
      {choiceStates.some(({ isSelected }) => isSelected) ? 'Also: ' : 'Choose from: '}
      {otherStates.slice(0, MAX_NAMED_CHOICES).map((state, index) => {
        const differences = listDifferences(product, state);
        return (
          <Fragment key={state.choice.id}>
            {index > 0 && ' · '}
            <Text variant="caption">{state.choice.label}</Text>
            {differences.length > 0 && [' (', ...renderNotes(differences, '; '), ')']}
          </Fragment>
        );
      })}
      {unnamedCount > 0 && ` · ${unnamedCount}\u00A0more`}
    </Text>
  );
}
