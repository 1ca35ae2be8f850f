import { useNavigation } from '@react-navigation/native';
import { useCreateReviewMutation, useReviewStateQuery } from '../../api/reviews.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ReviewForm } from './ReviewForm.js';
import { SentReview } from './SentReview.js';

const TITLE = 'Your review';

function NotReceivedState() {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="star-outline"
      title="Reviews come from buyers"
      message="You can review this product once it has been delivered to you or you have collected it."
      action={{ label: 'See your orders', onPress: () => navigate('Orders') }}
    />
  );
}

function ProductReview({ productId }) {
  const mutation = useCreateReviewMutation(productId);
  return (
    <QueryScreen title={TITLE} query={useReviewStateQuery(productId)} notFound={<NotReceivedState />}>
      {({ review, isReceived, ...product }) => {
        const sentReview = review ?? mutation.data;
        if (sentReview) return <SentReview title={TITLE} product={product} review={sentReview} />;
        if (isReceived) return <ReviewForm title={TITLE} product={product} mutation={mutation} />;
        return (
          <Screen title={TITLE}>
            <NotReceivedState />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

export function ReviewScreen({ route }) {
  const { productId } = route.params;
  return <ProductReview key={productId} productId={productId} />;
}
