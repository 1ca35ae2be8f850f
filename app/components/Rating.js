import { pluralizeNoun } from '@hobandhatch/domain/platform/wording.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue, average) {
  if (average >= starValue - 0.25) return 'star';
  return average >= starValue - 0.75 ? 'star-half' : 'star-outline';
}

export function formatReviewCount(count) {
  return `${count} ${pluralizeNoun('review', count)}`;
}

/** Stars for the `average` of `count` reviews, or without `count` for one review. `isCompact` draws one star. */
export function Rating({ average, count, isCompact }) {
  if (count === 0) return null;
  const label = `Rated ${Number(average.toFixed(1))} out of 5${count ? `, ${formatReviewCount(count)}` : ''}`;
  return (
    <Row gap="xxs" accessible role="img" aria-label={label}>
      {(isCompact ? [1] : STAR_VALUES).map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, average)} size={15} color="accent" />
      ))}
      {count > 0 && (
        <Text variant="captionStrong" color="secondary">{` ${average.toFixed(1)} (${count})`}</Text>
      )}
    </Row>
  );
}
