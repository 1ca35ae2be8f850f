import { memo } from 'react';
import { Rating } from '../../../components/Rating.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { SparesLink } from './SparesLink.js';

const LONG_TITLE_LENGTH = 60;

const MemoizedRating = memo(Rating);

const Summary = memo(({ product, title, sku, partNumber, hasSparesLink }) => {
  const { id, type, brand, ratingAvg, ratingCount } = product;
  return (
    <Stack gap="xs">
      <Row isSpread style={useStyles().brandRow}>
        <Text variant="overline" color="secondary">
          {brand}
        </Text>
        {hasSparesLink && <SparesLink productId={id} type={type} />}
      </Row>
      <Heading variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>{title}</Heading>
      <Row gap="xs" isSpread isWrapping>
        <Text selectable variant="caption" color="secondary">
          SKU{' '}
          <Text testID="sku" variant="captionStrong">
            {sku}
          </Text>
          {Boolean(partNumber) && ` · Part no. ${partNumber}`}
        </Text>
        {ratingCount > 0 && <MemoizedRating average={ratingAvg} count={ratingCount} isCompact />}
      </Row>
    </Stack>
  );
});

/** The names and codes of `item`, a configuration of `product`. */
export function ProductSummary({ product, item: { title, sku, variant }, hasSparesLink }) {
  const { partNumber } = variant ?? product;
  return (
    <Summary
      product={product}
      title={title}
      sku={sku}
      partNumber={partNumber}
      hasSparesLink={hasSparesLink}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  brandRow: { minHeight: typography.bodyStrong.lineHeight },
}));
