import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useNavigation } from '@react-navigation/native';
import { useReviewsQuery } from '../../../api/catalogue.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { InlineAction } from '../../../components/InlineAction.js';
import { QueryState } from '../../../components/QueryState.js';
import { formatReviewCount, Rating } from '../../../components/Rating.js';
import { Divider, Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useUser } from '../../../stores/sessionStore.js';
import { ShowMoreButton } from './ShowMoreButton.js';

function Review({ review: { authorDisplay, rating, body, createdAt, isFromBuyer } }) {
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Row isSpread>
          <Text variant="bodyStrong">{authorDisplay}</Text>
          <Rating average={rating} />
        </Row>
        {isFromBuyer && (
          <Row gap="xs">
            <Icon name="checkmark-circle" size={15} color="success" />
            <Text variant="captionStrong" color="success">
              Verified buyer
            </Text>
          </Row>
        )}
        {Boolean(body) && <Text>{body}</Text>}
        {Boolean(createdAt) && (
          <Text variant="caption" color="secondary">
            {formatDate(createdAt)}
          </Text>
        )}
      </Stack>
    </>
  );
}

function WriteReviewLink({ productId }) {
  const { navigate } = useNavigation();
  if (!useUser()) return null;
  return (
    <InlineAction
      icon="star-outline"
      label="Bought this? Write a review"
      onPress={() => navigate('Review', { productId })}
    />
  );
}

export function Reviews({ product }) {
  const query = useReviewsQuery(product);
  if (product.ratingCount === 0) {
    return (
      <Card title="Reviews">
        <Text color="secondary">No reviews yet.</Text>
        <WriteReviewLink productId={product.id} />
      </Card>
    );
  }
  return (
    <Card title="Reviews">
      <Row>
        <Text variant="display">{product.ratingAvg.toFixed(1)}</Text>
        <Stack gap="xxs">
          <Rating average={product.ratingAvg} />
          <Text variant="caption" color="secondary">
            {formatReviewCount(product.ratingCount)}
          </Text>
        </Stack>
      </Row>
      <QueryState query={query} offlineTitle="Reviews need a connection">
        {({ items }) => items.map((review) => <Review key={review.id} review={review} />)}
      </QueryState>
      <ShowMoreButton query={query} label="Show more reviews" />
      <WriteReviewLink productId={product.id} />
    </Card>
  );
}
