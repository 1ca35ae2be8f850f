import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { REVIEW_STATUSES } from '@hobandhatch/domain/sales/reviews.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Rating } from '../../components/Rating.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { getReviewDraft } from '../../stores/reviewDraftStore.js';
import { ReviewedProduct } from './ReviewedProduct.js';

const STATUS_RECEIPTS = {
  submitted: {
    icon: 'time-outline',
    title: 'Thanks for your review',
    message: "We check each review before it appears, and we'll email you when we have.",
  },
  published: { title: 'Published', message: "Other customers can read it on the product's page." },
  rejected: {
    icon: 'eye-off-outline',
    title: 'Not published',
    message: 'Other customers can’t see this review.',
  },
};

/** Shows the text that was typed here when another review, from another device or attempt, arrived first. */
function UnsentText({ productId, review }) {
  const body = getReviewDraft(productId)?.body.trim();
  if (!body || body === review.body) return null;
  return (
    <Card title="Not sent">
      <Text color="secondary">You had already reviewed this product, so we didn't send this:</Text>
      <Text selectable>{body}</Text>
    </Card>
  );
}

export function SentReview({ title, product, review }) {
  const { status, rating, body, authorDisplay, createdAt, events } = review;
  const { note } = events.at(-1);
  useAnnouncement(STATUS_RECEIPTS[status].title);
  return (
    <Screen title={title}>
      <Receipt {...STATUS_RECEIPTS[status]} tone={REVIEW_STATUSES[status].tone}>
        <ReviewedProduct product={product} />
        <Stack gap="xs">
          <Rating average={rating} />
          {Boolean(body) && <Text selectable>{body}</Text>}
          <Text variant="caption" color="secondary">{`${authorDisplay} · ${formatDate(createdAt)}`}</Text>
        </Stack>
      </Receipt>
      {Boolean(note) && <Notice title="A note from our team" message={note} />}
      <UnsentText productId={product.productId} review={review} />
    </Screen>
  );
}
