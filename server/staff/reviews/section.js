import { RATING_LABELS } from '@hobandhatch/domain/sales/reviews.js';
import { html } from 'htm/preact';
import { reviewType } from '../../sales/reviews/reviewType.js';
import { Card, DetailList } from '../components/content.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute, DecisionCard } from '../customerRequests/decisions.js';

const DECISION_ADVICE =
  'Publish a genuine review whatever its rating. Reject one that is abusive, is not about the product, or has personal details.';

const formatRating = ({ rating }) => `${rating} of 5, ${RATING_LABELS[rating - 1].toLowerCase()}`;

function buildDecisions({ status }) {
  return {
    published: { label: 'Approve' },
    rejected: { label: status === 'published' ? 'Take down' : 'Reject', tone: 'danger' },
  };
}

const reviewPage = createRequestPage('/reviews/:id', reviewType, (context, review) => {
  const details = {
    Rating: formatRating(review),
    'Name shown': review.authorDisplay,
    SKU: review.sku,
    Order: html`<a href="/staff/orders/${review.orderId}">${review.orderNumber}</a>`,
  };
  return {
    title: 'Review',
    content: html`<${Card} title=${review.title}>
      <${DetailList} details=${details} />
      ${review.body ? html`<p class="quoted">${review.body}</p>` : html`<p class="secondary">It has no text.</p>`}
    <//>`,
    aside: html`<${DecisionCard}
      action="/staff/reviews/${review.id}/decision"
      type=${reviewType}
      request=${review}
      decisions=${buildDecisions(review)}
    >
      <p class="secondary">${DECISION_ADVICE}</p>
    <//>`,
  };
});

export const reviewSection = createRequestSection({
  label: 'Product reviews',
  path: '/reviews',
  type: reviewType,
  waitingStatuses: ['submitted'],
  columns: [
    { heading: 'Product', renderCell: ({ title }) => title },
    { heading: 'Rating', renderCell: formatRating },
  ],
  routes: [
    reviewPage,
    createDecisionRoute({ page: reviewPage, type: reviewType, statuses: ['published', 'rejected'] }),
  ],
});
