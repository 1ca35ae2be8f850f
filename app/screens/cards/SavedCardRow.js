import { formatCardExpiry, formatCardName, getCardExpiryState } from '@hobandhatch/domain/payments/cards.js';
import { Pill } from '../../components/Pill.js';
import { RadioRow } from '../../components/RadioRow.js';
import { CardBrandMark } from './PaymentMarks.js';

/** Only the server's clock declares a card expired. The device's clock adds the early warning. */
export function CardStatusPill({ card }) {
  if (card.isUnusable) return <Pill label="Can't be used" icon="ban-outline" tone="danger" />;
  if (card.isExpired) return <Pill label="Expired" icon="alert-circle-outline" tone="danger" />;
  if (getCardExpiryState(card, new Date()) === 'valid') return null;
  return <Pill label="Expires soon" icon="time-outline" tone="warning" />;
}

/** Returns the `{ label, description }` of a saved card. */
export function describeCard(card) {
  const details = [
    card.nickname && formatCardName(card),
    `Expiry\u00A0${formatCardExpiry(card)}`,
    card.isDefault && 'Default',
  ];
  return { label: card.nickname ?? formatCardName(card), description: details.filter(Boolean).join(' · ') };
}

/** Returns the props of a ChoiceSummary that shows `card`. */
export function summarizeCard(card) {
  return {
    title: card.nickname ?? formatCardName(card),
    note: card.nickname && formatCardName(card),
    leading: <CardBrandMark brand={card.brand} />,
    children: <CardStatusPill card={card} />,
  };
}

export function SavedCardRow({ card, ...props }) {
  return (
    <RadioRow {...describeCard(card)} leading={<CardBrandMark brand={card.brand} />} {...props}>
      <CardStatusPill card={card} />
    </RadioRow>
  );
}
