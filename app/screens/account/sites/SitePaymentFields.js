import { useState } from 'react';
import { useController } from 'react-hook-form';
import { needsReplacement, useCardsQuery } from '../../../api/cards.js';
import { Card } from '../../../components/Card.js';
import { RadioRow } from '../../../components/RadioRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { Divider, Stack } from '../../../components/Stack.js';
import { SavedCardRow, summarizeCard } from '../../cards/SavedCardRow.js';
import { AddressSheet, describeAddress } from '../../checkout/fulfilment/AddressSheet.js';
import { ChoiceSummary } from '../../checkout/fulfilment/ChoiceSummary.js';

const DEFAULT_CARD_LABEL = 'My default card';
const OWN_ADDRESS_LABEL = 'This address';

function CardField({ control, cards }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field } = useController({ control, name: 'cardId' });
  const selectedCard = cards.find(({ id }) => id === field.value);
  const emptyTitle = field.value ? 'The card was removed' : DEFAULT_CARD_LABEL;
  const selectCard = (cardId) => {
    field.onChange(cardId);
    setIsSheetOpen(false);
  };
  return (
    <>
      <ChoiceSummary
        caption="Pay with"
        {...(selectedCard ? summarizeCard(selectedCard) : { title: emptyTitle })}
        changeLabel="Change card"
        onChange={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Card for this site" onClose={() => setIsSheetOpen(false)}>
        <Stack role="radiogroup" aria-label="Cards" gap="sm">
          <RadioRow label={DEFAULT_CARD_LABEL} isSelected={!field.value} onPress={() => selectCard(null)} />
          {cards.map((card) => (
            <SavedCardRow
              key={card.id}
              card={card}
              isSelected={card === selectedCard}
              isDisabled={needsReplacement(card)}
              onPress={() => selectCard(card.id)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

function BillingAddressField({ control, addresses }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field } = useController({ control, name: 'billingAddressId' });
  const address = addresses.find(({ id }) => id === field.value);
  const emptyTitle = field.value ? 'The address was removed' : OWN_ADDRESS_LABEL;
  return (
    <>
      <ChoiceSummary
        caption="Invoice to"
        {...(address ? describeAddress(address) : { title: emptyTitle })}
        changeLabel="Change invoice address"
        onChange={() => setIsSheetOpen(true)}
      />
      <AddressSheet
        isOpen={isSheetOpen}
        title="Invoice address"
        addresses={addresses}
        selectedId={address?.id}
        emptyLabel={OWN_ADDRESS_LABEL}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The site's card and invoice address. Each shows only when there is something to choose. */
export function SitePaymentFields({ control, otherAddresses, isCardRemoved }) {
  const cards = useCardsQuery().data;
  const hasCardField = Boolean(cards) && (cards.length > 0 || Boolean(isCardRemoved));
  const hasBillingField = otherAddresses.length > 0;
  if (!hasCardField && !hasBillingField) return null;
  return (
    <Card title="Orders for this site">
      {hasCardField && <CardField control={control} cards={cards} />}
      {hasCardField && hasBillingField && <Divider />}
      {hasBillingField && <BillingAddressField control={control} addresses={otherAddresses} />}
    </Card>
  );
}
