import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { describeStockShortages } from '../../catalogue/stock/errors.js';
import { listLinesWithoutVariant } from '../../orders/goods/chooseVariant.js';
import { findOrder } from '../../orders/queries.js';
import { checkLeaseStock } from '../../sales/leases/applyLeaseStatus.js';
import { leaseType } from '../../sales/leases/leaseType.js';
import { Address, Card, DetailList, Notice } from '../components/content.js';
import { LineTable } from '../components/lines.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute, DecisionCard } from '../customerRequests/decisions.js';
import { OrderCard } from '../customerRequests/OrderCard.js';

const DECISIONS = {
  approved: { label: 'Approve' },
  declined: { label: 'Decline', tone: 'danger' },
};
const DECISION_ADVICE =
  'Approve once the finance agreement is signed: it reserves the stock and starts the order. Declining cancels the order.';

async function findStockWarning(pool, order, now) {
  const [openChoice] = await listLinesWithoutVariant(pool, order, now);
  if (openChoice)
    return `Open the order and choose the variant of ${openChoice.line.sku} before you approve this.`;
  const { shortages, lines } = await checkLeaseStock(pool, order, now);
  if (shortages.length > 0) return `This cannot be approved yet: ${describeStockShortages(shortages)}.`;
  const backorderedSkus = lines.filter((line) => line.backorderDays).map(({ sku }) => sku);
  return (
    backorderedSkus.length > 0 && `The order will wait for a back-order of ${backorderedSkus.join(', ')}.`
  );
}

const leasePage = createRequestPage('/leases/:id', leaseType, async ({ pool, clock }, lease) => {
  const order = await findOrder(pool, lease.userId, lease.orderId);
  const stockWarning = lease.status === 'submitted' && (await findStockWarning(pool, order, clock.now()));
  const application = {
    Business: lease.businessName,
    'Company number': lease.companyNumber,
    'Years trading': lease.yearsTrading,
    Term: `${lease.termMonths} months`,
  };
  const orderDetails = {
    'Billing address': html`<${Address} address=${order.billingAddress} />`,
    Prices: lease.quoteId && html`<a href="/staff/quotes/${lease.quoteId}">From a quote</a>`,
  };
  return {
    title: 'Lease request',
    content: html`
      <${Notice} tone="warning">${stockWarning}<//>
      <${Card} title="Application"><${DetailList} details=${application} /><//>
      <${Card} title="Equipment"><${LineTable} lines=${order.lines} totals=${order.totals} /><//>
      <${OrderCard} order=${order} details=${orderDetails} />
    `,
    aside: html`<${DecisionCard}
      action="/staff/leases/${lease.id}/decision"
      type=${leaseType}
      request=${lease}
      decisions=${DECISIONS}
    >
      <p class="secondary">${DECISION_ADVICE}</p>
    <//>`,
  };
});

export const leaseSection = createRequestSection({
  label: 'Leases',
  path: '/leases',
  type: leaseType,
  waitingStatuses: ['submitted'],
  columns: [
    { heading: 'Term', isNumeric: true, renderCell: (lease) => `${lease.termMonths} months` },
    { heading: 'Total', isNumeric: true, renderCell: (lease) => formatPence(lease.totalPence) },
  ],
  routes: [
    leasePage,
    createDecisionRoute({ page: leasePage, type: leaseType, statuses: Object.keys(DECISIONS) }),
  ],
});
