import { getHistoryLabel, listOrderHistory } from '@hobandhatch/domain/orders/amendments.js';
import { isOrderOpen } from '@hobandhatch/domain/orders/orderStatus.js';
import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { formatFormTitle } from '@hobandhatch/domain/sales/serviceForms.js';
import { html } from 'htm/preact';
import { Address, Card, DetailList, EmailLink, History } from '../../components/content.js';

// Erasing an account blanks the addresses of its orders.
const renderAddress = (address) => address?.line1 && html`<${Address} address=${address} />`;

function renderNotes(texts) {
  const notes = texts.filter(Boolean).map((text) => html`<p class="quoted">${text}</p>`);
  return notes.length > 0 && notes;
}

export function NotesCard({ view: { order } }) {
  const siteWarnings = order.siteWarnings
    .map(({ lineIndex, message }) => ({ ...order.lines[lineIndex], message }))
    .filter(({ remainingQty }) => remainingQty > 0);
  const details = {
    'From the quote': renderNotes(order.pickingNotes),
    'Delivery instructions': renderNotes([order.deliveryAddress?.instructions]),
    'Kitchen mismatch, accepted by the customer': renderNotes(
      siteWarnings.map(({ sku, message }) => `${sku}: ${message}`),
    ),
  };
  if (!Object.values(details).some(Boolean)) return null;
  return html`<${Card} title="Notes"><${DetailList} details=${details} /><//>`;
}

export function FulfilmentCard({ view: { order } }) {
  const { depot, deliveryAddress, requestedDeliveryDate, tracking } = order;
  const arrivalDate = isOrderOpen(order) && (requestedDeliveryDate ?? order.estimatedArrivalDate);
  const details = {
    'Pick from': depot ? renderAddress(depot) : 'Warehouse',
    For: order.buyer.name,
    'Their reference': order.customerReference,
    Site: deliveryAddress?.name,
    'Deliver to': renderAddress(deliveryAddress),
    [requestedDeliveryDate ? 'Agreed delivery day' : 'Estimated arrival']:
      arrivalDate && html`<strong>${formatWeekdayDate(arrivalDate)}</strong>`,
    Carrier: tracking?.carrier,
    Tracking:
      tracking?.url && html`<a href=${tracking.url} rel="noreferrer">${new URL(tracking.url).hostname}</a>`,
  };
  return html`<${Card} title=${depot ? 'Collection' : 'Delivery'}><${DetailList} details=${details} /><//>`;
}

export function CustomerCard({ view: { order, customer, attempt } }) {
  const details = {
    Name: customer.name,
    Business: customer.company,
    Email: html`<${EmailLink} email=${customer.email} />`,
    Account: customer.isPublicSector && 'Public sector',
    'Invoice to': renderAddress(order.billingAddress),
    Payment: describeOrderPayment(order),
    Transaction: attempt?.captureRef,
    'Taken back': attempt?.reversedPence > 0 && formatPence(attempt.reversedPence),
    'PO number': order.poNumber,
    Quote: order.quoteId && html`<a href="/staff/quotes/${order.quoteId}">Open the quote</a>`,
    Lease: order.leaseId && html`<a href="/staff/leases/${order.leaseId}">Open the lease request</a>`,
  };
  return html`<${Card} title="Customer"><${DetailList} details=${details} /><//>`;
}

export function ServiceFormCard({ view: { serviceForms } }) {
  if (serviceForms.length === 0) return null;
  const renderLink = (form) =>
    html`<a class="chip" href="/staff/forms/${form.id}">${formatFormTitle(form)}</a>`;
  return html`<${Card} title="Returns and claims"><div class="row">${serviceForms.map(renderLink)}</div><//>`;
}

export function HistoryCard({ view: { order, events, amendments } }) {
  const allEvents = listOrderHistory({ events, amendments });
  const getLabel = (status) => getHistoryLabel(order, status);
  return html`<${Card} title="History"><${History} events=${allEvents} getLabel=${getLabel} /><//>`;
}
