import { calculateUncreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import {
  canAmendOrder,
  canRecordPayment,
  canTrackOrder,
  canTransitionOrder,
  FULFILMENT_STATUSES,
  isAwaitingLeaseDecision,
  isInvoicingTransition,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Card } from '../../components/content.js';
import { Field } from '../../components/forms.js';
import { OrderForm } from './OrderForm.js';

const ADDRESS_FIELDS = [
  { name: 'name', label: 'Site name (optional)' },
  { name: 'contactName', label: 'Contact name', required: true },
  { name: 'phone', label: 'Phone', type: 'tel', required: true },
  { name: 'line1', label: 'Address line 1', required: true },
  { name: 'line2', label: 'Address line 2 (optional)' },
  { name: 'town', label: 'Town or city', required: true },
  {
    name: 'postcode',
    label: 'Postcode',
    hint: 'It must have the same delivery charge and VAT.',
    required: true,
  },
  { name: 'instructions', label: 'Delivery instructions (optional)', type: 'textarea' },
];

function TrackingFields({ tracking }) {
  return html`
    <${Field} name="carrier" label="Carrier (optional)" value=${tracking?.carrier} />
    <${Field}
      name="trackingUrl"
      type="url"
      label="Tracking link (optional)"
      value=${tracking?.url}
      autocomplete="off"
    />
  `;
}

function getActionLabel(order, status) {
  return {
    processing: isInvoicingTransition(order, status) ? 'Issue invoice' : 'Start preparing',
    dispatched: 'Mark dispatched',
    readyToCollect: 'Mark ready to collect',
    completed: order.fulfilment === 'collect' ? 'Mark collected' : 'Mark delivered',
  }[status];
}

export function NextStepCard({ view }) {
  const { order } = view;
  const statuses = FULFILMENT_STATUSES.filter((status) => canTransitionOrder(order, status));
  if (statuses.length === 0 || isAwaitingLeaseDecision(order)) return null;
  const renderButton = (status, index) =>
    html`<button name="status" value=${status} class=${index > 0 ? 'tinted' : undefined}>
      ${getActionLabel(order, status)}
    </button>`;
  return html`<${Card} title="Next step">
    <${OrderForm} view=${view} name="status">
      ${statuses.includes('dispatched') && !order.tracking && html`<${TrackingFields} />`}
      <${Field} name="note" type="textarea" rows="2" label="Note to the customer (optional)" />
      <div class="row">${statuses.map(renderButton)}</div>
    <//>
  <//>`;
}

function DestinationForms({ view }) {
  const { deliveryAddress, estimatedArrivalDate } = view.order;
  return html`
    <${OrderForm} view=${view} name="delivery-date" summary="Change the day" submitLabel="Save day">
      <${Field} name="deliveryDate" type="date" label="Delivery day" value=${estimatedArrivalDate} required />
    <//>
    <${OrderForm}
      view=${view}
      name="delivery-address"
      summary="Change the address"
      submitLabel="Save address"
    >
      ${ADDRESS_FIELDS.map((field) => html`<${Field} ...${field} value=${deliveryAddress[field.name]} autocomplete="off" />`)}
    <//>
  `;
}

export function DeliveryChangeCard({ view }) {
  const { order } = view;
  if (!canTrackOrder(order)) return null;
  return html`<${Card} title="Change the delivery">
    ${canAmendOrder(order) && html`<${DestinationForms} view=${view} />`}
    <${OrderForm}
      view=${view}
      name="tracking"
      summary=${order.tracking ? 'Correct the tracking' : 'Add tracking'}
      submitLabel="Save tracking"
    >
      <${TrackingFields} tracking=${order.tracking} />
    <//>
  <//>`;
}

export function InvoicePaymentCard({ view }) {
  const { order, invoices, today } = view;
  const duePence = calculateUncreditedPence(invoices);
  if (!canRecordPayment(order) || (duePence === 0 && !order.paidOn)) return null;
  if (order.paidOn) {
    return html`<${Card} title="Paid on ${formatDate(order.paidOn)}">
      <${OrderForm}
        view=${view}
        name="unpaid"
        summary="Recorded by mistake?"
        submitLabel="Mark unpaid"
        tone="danger"
      />
    <//>`;
  }
  return html`<${Card} title="${formatPence(duePence)} unpaid">
    <${OrderForm} view=${view} name="paid" submitLabel="Mark paid" tone="tinted">
      <${Field} name="paidOn" type="date" label="Payment received on" value=${today} max=${today} required />
    <//>
  <//>`;
}
