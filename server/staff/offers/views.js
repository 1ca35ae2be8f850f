import { formatDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Card, Notice, Pill } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { Table } from '../components/lists.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './offerSchema.js';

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

export function OfferForm({ offer, categories }) {
  const categoryOptions = [
    { value: '', label: 'None' },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return html`<${Card} title="Details">
    <${Form} action="/staff/offers/${offer.id}" submitLabel="Save offer" isMultipart>
      <${Field} name="title" label="Title" value=${offer.title} maxlength=${MAX_TITLE_LENGTH} required />
      <${Field}
        name="body"
        label="Text"
        type="textarea"
        value=${offer.body}
        maxlength=${MAX_BODY_LENGTH}
        hint="An offer changes no price. Import sale prices with the catalogue."
        required
      />
      <${Field}
        name="startDate"
        label="First day"
        type="date"
        value=${toUkTime(offer.startsAt).toISODate()}
        required
      />
      <${Field}
        name="endDate"
        label="Last day"
        type="date"
        value=${toUkTime(offer.endsAt).toISODate()}
        required
      />
      <${Field}
        name="categoryId"
        label="Category to open"
        options=${categoryOptions}
        value=${offer.categoryId}
      />
      <${Field} name="productSku" label="Or the SKU of a product to open" value=${offer.productSku} />
      <${Field}
        name="file"
        label="Picture (optional)"
        type="file"
        accept="image/*"
        hint="Without one, the product's or category's picture is shown."
      />
    <//>
  <//>`;
}

export function PushCard({ offer, isLive, isPushRequested, isPushConfigured, deviceCount }) {
  const unavailableReason =
    (isPushRequested && 'This offer has been sent.') ||
    (!isPushConfigured &&
      "Push isn't set up on this server. The offer still shows on Home and in the inbox.") ||
    (!isLive && 'An offer can be sent while it is live.');
  return html`<${Card} title="Push notification">
    ${
      unavailableReason
        ? html`<${Notice}>${unavailableReason}<//>`
        : html`<${Form} action="/staff/offers/${offer.id}/push" submitLabel="Send push">
            <p>${`Opted-in devices: ${deviceCount}. Each offer can be sent once.`}</p>
          <//>`
    }
  <//>`;
}
