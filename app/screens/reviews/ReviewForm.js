import { reviewRules } from '@hobandhatch/domain/sales/reviews.js';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { getReviewDraft, saveReviewDraft } from '../../stores/reviewDraftStore.js';
import { RatingField } from './RatingField.js';
import { ReviewedProduct } from './ReviewedProduct.js';

const BLANK_VALUES = { rating: 0, body: '', authorDisplay: '' };

/** Returns a form that saves every edit on the device. */
function useDraftForm(productId) {
  const form = useForm({ defaultValues: getReviewDraft(productId) ?? BLANK_VALUES });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && saveReviewDraft(productId, { ...values }),
      }),
    [subscribe, productId],
  );
  return form;
}

export function ReviewForm({ title, product, mutation }) {
  const { control, handleSubmit } = useDraftForm(product.productId);
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label="Send review"
        isBusy={mutation.isPending}
        requiresConnection
        onPress={handleSubmit((values) => mutation.mutate(values))}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card>
        <ReviewedProduct product={product} />
        <RatingField control={control} />
        <FormField
          control={control}
          name="body"
          rule={reviewRules.body}
          label="Your comments (optional)"
          placeholder="How has it worked in your kitchen?"
          multiline
        />
        <FormField
          control={control}
          name="authorDisplay"
          rule={reviewRules.authorDisplay}
          label="Name to show"
          hint="Such as “Sam, café owner”. We show nothing else about you."
          autoComplete="off"
        />
      </Card>
      <Text variant="caption" color="secondary" isCentered>
        You can review a product once. We check each review before it appears.
      </Text>
    </Screen>
  );
}
