import { formatCardExpiry, formatCardName, getCardExpiryState } from '@hobandhatch/domain/payments/cards.js';
import { Pill } from '../../components/Pill.js';
import { RadioRow } from '../../components/RadioRow.js';
import { CardBrandMark } from './PaymentMarks.js';

/** Only the server's clock declares a card expired. The device's clock adds the early warning. */
export function CardExpiryPill({ card }) {
  if (card.isExpired) return <Pill label="Expired" icon="alert-circle-outline" tone="danger" />;
  if (getCardExpiryState(card, new Date()) === 'valid') return null;
  return <Pill label="Expires soon" icon="time-outline" tone="warning" />;
}

export function SavedCardRow({ card, ...props }) {
  const details = [
    card.nickname && formatCardName(card),
    `Expiry\u00A0${formatCardExpiry(card)}`,
    card.isDefault && 'Default',
  ];
  return (
    <RadioRow
      label={card.nickname ?? formatCardName(card)}
      description={details.filter(Boolean).join(' · ')}
      leading={<CardBrandMark brand={card.brand} />}
      {...props}
    >
      <CardExpiryPill card={card} />
    </RadioRow>
  );
}
