import { RATING_LABELS, reviewRules } from '@hobandhatch/domain/sales/reviews.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { FieldError } from '../../components/LiveText.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

const LABEL = 'Your rating';

function Star({ rating, selectedRating, onSelect }) {
  const isFilled = rating <= selectedRating;
  return (
    <Touchable
      role="radio"
      aria-label={`${rating} out of 5, ${RATING_LABELS[rating - 1]}`}
      aria-checked={rating === selectedRating}
      onPress={() => onSelect(rating)}
      style={styles.star}
    >
      <Icon name={isFilled ? 'star' : 'star-outline'} size={34} color={isFilled ? 'accent' : 'fieldBorder'} />
    </Touchable>
  );
}

/** Five stars, bound to the field `rating` of a react-hook-form `control`. */
export function RatingField({ control }) {
  const { field, fieldState } = useController({
    control,
    name: 'rating',
    rules: { validate: reviewRules.rating },
  });
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{LABEL}</Text>
      <Row gap="xs" isWrapping>
        <Row gap="xxs" role="radiogroup" aria-label={LABEL}>
          {RATING_LABELS.map((label, index) => (
            <Star key={label} rating={index + 1} selectedRating={field.value} onSelect={field.onChange} />
          ))}
        </Row>
        <Text color="secondary">{RATING_LABELS[field.value - 1]}</Text>
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({ star: { justifyContent: 'center' } });
