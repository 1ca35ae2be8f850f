import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { useRef, useState } from 'react';
import { useCardsQuery } from '../../api/cards.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useSaveCardMutation } from '../../purchase/addCard.js';
import { showToast } from '../../stores/feedbackStore.js';
import { CardDetails } from './CardDetails.js';
import { PaymentLockSetting } from './PaymentLockSetting.js';
import { SavedCardRow } from './SavedCardRow.js';

const TITLE = 'Saved cards';
const SECURITY_MESSAGE = 'Our payment processor keeps your cards. We never see the full number.';

function Wallet({ cards }) {
  const { isTablet } = useLayout();
  const scrollRef = useRef(null);
  const [selectedCardId, setSelectedCardId] = useState(null);
  const saveMutation = useSaveCardMutation();
  const selectedCard = cards.find((card) => card.id === selectedCardId) ?? cards[0];

  const selectCard = (card) => {
    setSelectedCardId(card.id);
    if (!isTablet) scrollRef.current?.scrollTo({ y: 0 });
  };
  const showSavedCard = (card) => {
    if (!card) return;
    selectCard(card);
    showToast(`${formatCardName(card)} saved`);
  };
  const saveCard = (replacesCardId) => saveMutation.mutate(replacesCardId, { onSuccess: showSavedCard });

  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        label="Save a new card"
        icon="add"
        isBusy={saveMutation.isPending}
        requiresConnection
        onPress={() => saveCard()}
      />
    </>
  );
  if (!selectedCard) {
    return (
      <Screen title={TITLE} footer={footer}>
        <EmptyState
          icon="wallet-outline"
          title="No saved cards"
          message={`Save a card to check out in two taps. ${SECURITY_MESSAGE}`}
        />
      </Screen>
    );
  }
  const details = (
    <CardDetails
      key={selectedCard.id}
      card={selectedCard}
      isBusy={saveMutation.isPending}
      onReplace={() => saveCard(selectedCard.id)}
    />
  );
  return (
    <Screen title={TITLE} scrollRef={scrollRef} sidebar={isTablet && details} footer={footer}>
      {!isTablet && details}
      <Heading variant="overline" color="secondary">
        Your cards
      </Heading>
      <Stack role="radiogroup" aria-label="Your cards" gap="sm">
        {cards.map((card) => (
          <SavedCardRow
            key={card.id}
            card={card}
            isSelected={card === selectedCard}
            onPress={() => selectCard(card)}
          />
        ))}
      </Stack>
      <PaymentLockSetting />
      <Notice tone="secondary" icon="lock-closed-outline" message={SECURITY_MESSAGE} />
    </Screen>
  );
}

export function CardsScreen() {
  return (
    <QueryScreen title={TITLE} query={useCardsQuery()}>
      {(cards) => <Wallet cards={cards} />}
    </QueryScreen>
  );
}
