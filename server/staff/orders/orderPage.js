import { formatDateTime, toUkDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { findUser } from '../../accounts/users/queries.js';
import { listOrderShortfalls } from '../../catalogue/stock/reservations.js';
import { listStaffAmendments } from '../../orders/amendmentQueries.js';
import { listLinesWithoutVariant } from '../../orders/goods/chooseVariant.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { findHoldingReview, findOrder, findOrderState, findOrderUserId } from '../../orders/queries.js';
import { findActiveAttempt } from '../../payments/attempts/queries.js';
import { listOrderRefunds } from '../../payments/refunds/queries.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Columns } from '../components/content.js';
import { InvoiceCard, RefundCard } from './cards/accountingCards.js';
import { CorrectionCard } from './cards/CorrectionCard.js';
import {
  CustomerCard,
  FulfilmentCard,
  HistoryCard,
  NotesCard,
  ServiceFormCard,
} from './cards/detailCards.js';
import { DeliveryChangeCard, InvoicePaymentCard, NextStepCard } from './cards/fulfilmentForms.js';
import { ItemsCard } from './cards/ItemsCard.js';
import { OrderNotices } from './cards/OrderNotices.js';
import { VariantCard } from './cards/VariantCard.js';
import { OrderStatusPill } from './OrderStatusPill.js';
import { listOrderServiceForms } from './queries.js';

/** Returns the `view` that the page's cards take. */
async function readOrderView({ pool, clock }, orderId) {
  const state = requireFound(await findOrderState(pool, orderId), { orderId });
  const userId = await findOrderUserId(pool, orderId);
  const reads = {
    order: findOrder(pool, userId, orderId),
    customer: findUser(pool, userId),
    events: listStaffEvents(pool, orderId),
    amendments: listStaffAmendments(pool, orderId),
    invoices: listOrderInvoices(pool, orderId),
    attempt: findActiveAttempt(pool, orderId),
    refunds: listOrderRefunds(pool, orderId),
    review: findHoldingReview(pool, orderId),
    shortfalls: listOrderShortfalls(pool, orderId),
    serviceForms: listOrderServiceForms(pool, orderId),
  };
  const entries = await Promise.all(Object.entries(reads).map(async ([name, read]) => [name, await read]));
  const view = { ...Object.fromEntries(entries), state, today: toUkDate(clock.now()) };
  return { ...view, linesWithoutVariant: await listLinesWithoutVariant(pool, view.order, clock.now()) };
}

export const orderPage = {
  method: 'get',
  path: '/orders/:id',
  async handle(context, { params }) {
    const view = await readOrderView(context, params.id);
    const { order, invoices, refunds } = view;
    const aside = html`
      <${VariantCard} view=${view} />
      <${NextStepCard} view=${view} />
      <${InvoicePaymentCard} view=${view} />
      <${CustomerCard} view=${view} />
      <${DeliveryChangeCard} view=${view} />
      <${CorrectionCard} view=${view} />
    `;
    return {
      title: `Order ${order.number}`,
      badge: html`<${OrderStatusPill} order=${order} />`,
      subtitle: `Placed ${formatDateTime(order.createdAt)}`,
      content: html`<${Columns} aside=${aside}>
        <${OrderNotices} view=${view} />
        <${NotesCard} view=${view} />
        <${ItemsCard} view=${view} />
        <${FulfilmentCard} view=${view} />
        <${ServiceFormCard} view=${view} />
        <${InvoiceCard} invoices=${invoices} />
        <${RefundCard} refunds=${refunds} />
        <${HistoryCard} view=${view} />
      <//>`,
    };
  },
};
