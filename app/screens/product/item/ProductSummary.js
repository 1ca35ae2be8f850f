import { memo } from 'react';
import { Rating } from '../../../components/Rating.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';

const LONG_TITLE_LENGTH = 80;

export const ProductSummary = memo(({ product, sku }) => {
  const { brand, title, partNumber, ratingAvg, ratingCount } = product;
  return (
    <Stack gap="xs">
      {Boolean(brand) && (
        <Text variant="overline" color="primary">
          {brand}
        </Text>
      )}
      <Heading variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>{title}</Heading>
      <Row gap="sm" isSpread isWrapping>
        <Text selectable variant="caption" color="secondary">
          SKU{' '}
          <Text testID="sku" variant="captionStrong">
            {sku}
          </Text>
          {Boolean(partNumber) && ` · Part no. ${partNumber}`}
        </Text>
        {ratingCount > 0 && <Rating average={ratingAvg} count={ratingCount} />}
      </Row>
    </Stack>
  );
});
