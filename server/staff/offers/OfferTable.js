import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Pill } from '../components/content.js';
import { Table } from '../components/lists.js';

export function OfferStatePill({ offer, now }) {
  if (offer.endsAt < now) return html`<${Pill} tone="secondary">Ended<//>`;
  return offer.startsAt > now
    ? html`<${Pill} tone="info">Scheduled<//>`
    : html`<${Pill} tone="success">Live<//>`;
}

export function OfferTable({ offers, now }) {
  const columns = [
    { heading: 'Offer', renderCell: ({ id, title }) => html`<a href="/staff/offers/${id}">${title}</a>` },
    { heading: 'Opens', renderCell: ({ targetName }) => targetName },
    {
      heading: 'Dates',
      renderCell: ({ startsAt, endsAt }) => `${formatDate(startsAt)} to ${formatDate(endsAt)}`,
    },
    { heading: 'Status', renderCell: (offer) => html`<${OfferStatePill} offer=${offer} now=${now} />` },
  ];
  return html`<${Table} label="Offers" columns=${columns} rows=${offers} emptyText="No offers yet." />`;
}
