import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { listSteps } from '@hobandhatch/domain/catalogue/options/steps.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Card } from '../../components/Card.js';
import { Icon, IconDisc } from '../../components/Icon.js';
import { Pill } from '../../components/Pill.js';
import { SelectionList } from '../../components/SelectionList.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { findConfiguratorDraft } from '../../stores/configuratorDraftStore.js';

/** Reads the draft on focus, so that taps in the configurator do not render the page below it. */
function useDraft(productId) {
  const [draft, setDraft] = useState(() => findConfiguratorDraft(productId));
  useFocusEffect(useCallback(() => setDraft(findConfiguratorDraft(productId)), [productId]));
  return draft;
}

function describeDraft({ unitExVatPence }) {
  return unitExVatPence === null
    ? 'Your choices are saved.'
    : `${formatPence(unitExVatPence)} ex VAT so far.`;
}

/** Introduces the configurator's steps, or the draft that the customer left there. */
export function ConfigureCard({ product, onPress }) {
  const draft = useDraft(product.id);
  const draftItem = draft && resolveSelections(product, draft.selections);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconDisc name="construct-outline" />
        <Stack gap="xxs" isFlexible>
          <Text variant="heading">{draft ? 'Continue your build' : 'Build it step by step'}</Text>
          <Text color="secondary">
            {draft ? describeDraft(draftItem) : 'We check that it all fits together.'}
          </Text>
        </Stack>
        <Icon name="chevron-forward" color="secondary" />
      </Row>
      {draft ? (
        <SelectionList selections={draftItem.selections} />
      ) : (
        <Row gap="sm" isWrapping>
          {listSteps(product).map(({ title }, index) => (
            <Pill key={index} label={title} />
          ))}
        </Row>
      )}
    </Card>
  );
}
