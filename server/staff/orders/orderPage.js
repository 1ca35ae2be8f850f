import { describeOrderPayment } from '@hobandhatch/domain/payments/orderPayment.js';
import { getOrderEventLabel, ORDER_GROUPS } from '@hobandhatch/domain/orders/orderStatus.js';
import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { formatDate, formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { findUser } from '../../accounts/users/queries.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { findHoldingReview, findOrder, findOrderUserId } from '../../orders/queries.js';
import { listOrderRefunds } from '../../payments/refunds/queries.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Address, Card, Columns, DetailList, History } from '../components/content.js';
import { LineTable } from '../components/lines.js';
import { InvoiceCard, RefundCard } from './accountingCards.js';
import { CorrectionCard, NextStepCard } from './actionCards.js';
import { OrderStatusPill } from './OrderStatusPill.js';
import { PickingWarning } from './PickingWarning.js';
import { listOrderServiceForms } from './queries.js';

// Erasing an account blanks the addresses of its orders.
const renderAddress = (address) => address?.line1 && html`<${Address} address=${address} />`;

function FulfilmentCard({ order: { status, depot, deliveryAddress, estimatedArrivalDate }, customer }) {
  const hasEstimate = estimatedArrivalDate && ORDER_GROUPS.open.includes(status);
  const details = {
    'Pick from': depot ? renderAddress(depot) : 'Warehouse',
    For: customer.company ?? customer.name,
    'Deliver to': renderAddress(deliveryAddress),
    'Estimated arrival': hasEstimate && formatDate(estimatedArrivalDate),
  };
  return html`<${Card} title=${depot ? 'Collection' : 'Delivery'}><${DetailList} details=${details} /><//>`;
}

function CustomerCard({ order, customer }) {
  const details = {
    Name: customer.name,
    Business: customer.company,
    Email: html`<a href="mailto:${encodeURIComponent(customer.email)}">${customer.email}</a>`,
    Account: customer.isPublicSector && 'Public sector',
    Billing: renderAddress(order.billingAddress),
    Payment: describeOrderPayment(order),
    'PO number': order.poNumber,
    Quote: order.quoteId && html`<a href="/staff/quotes/${order.quoteId}">Open the quote</a>`,
    Lease: order.leaseId && html`<a href="/staff/leases/${order.leaseId}">Open the lease request</a>`,
  };
  return html`<${Card} title="Customer"><${DetailList} details=${details} /><//>`;
}

function ServiceFormCard({ serviceForms }) {
  if (serviceForms.length === 0) return null;
  const renderLink = ({ id, kind, number }) =>
    html`<a class="chip" href="/staff/forms/${id}">${`${SERVICE_FORM_KIND_LABELS[kind]} ${number}`}</a>`;
  return html`<${Card} title="Returns and claims"><div class="row">${serviceForms.map(renderLink)}</div><//>`;
}

export const orderPage = {
  method: 'get',
  path: '/orders/:id',
  async handle({ pool }, { params }) {
    const userId = requireFound(await findOrderUserId(pool, params.id), params);
    const [order, customer, events, invoices, refunds, review, serviceForms] = await Promise.all([
      findOrder(pool, userId, params.id),
      findUser(pool, userId),
      listStaffEvents(pool, params.id),
      listOrderInvoices(pool, params.id),
      listOrderRefunds(pool, params.id),
      findHoldingReview(pool, params.id),
      listOrderServiceForms(pool, params.id),
    ]);
    const aside = html`
      <${NextStepCard} order=${order} />
      <${CustomerCard} order=${order} customer=${customer} />
      <${CorrectionCard} order=${order} invoices=${invoices} />
    `;
    return {
      title: `Order ${order.number}`,
      badge: html`<${OrderStatusPill} order=${order} />`,
      subtitle: `Placed ${formatDateTime(order.createdAt)}`,
      content: html`<${Columns} aside=${aside}>
        <${PickingWarning} order=${order} invoices=${invoices} review=${review} />
        <${Card} title="Items"><${LineTable} lines=${order.lines} totals=${order.totals} /><//>
        <${FulfilmentCard} order=${order} customer=${customer} />
        <${ServiceFormCard} serviceForms=${serviceForms} />
        <${InvoiceCard} invoices=${invoices} />
        <${RefundCard} refunds=${refunds} />
        <${Card} title="History">
          <${History} events=${events} getLabel=${(status) => getOrderEventLabel(order, status)} />
        <//>
      <//>`,
    };
  },
};
