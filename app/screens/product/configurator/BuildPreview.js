import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { memo } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../../components/Drawing.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

// The drawing has hundreds of shapes, and most taps leave it as it was.
const MemoizedDrawing = memoizeByValue(Drawing);

/** A total that any option can change is listed from the start, so the row keeps its shape. */
function listTotals({ product, line, siteChecks }) {
  const { dimensionsMm, powerKw, gasKw } = line.specification;
  const isChangedByChoice = (field) => listChoices(product).some(({ choice }) => choice[field]);
  const isMadeToMeasure = (axis) => product.options.some(({ dimension }) => dimension === axis);
  const isTooWide = siteChecks.some(({ kind, isMet }) => kind === 'wallLength' && !isMet);

  const hasWidth = dimensionsMm.w || isMadeToMeasure('w') || isChangedByChoice('widthDeltaMm');
  return [
    hasWidth && { label: 'Width', figure: dimensionsMm.w, unit: 'mm', color: isTooWide ? 'warning' : 'text' },
    isMadeToMeasure('d') && { label: 'Depth', figure: dimensionsMm.d, unit: 'mm' },
    isMadeToMeasure('h') && { label: 'Height', figure: dimensionsMm.h, unit: 'mm' },
    (powerKw || isChangedByChoice('powerKwDelta')) && { label: 'Electric', figure: powerKw, unit: 'kW' },
    (gasKw || isChangedByChoice('gasKwDelta')) && { label: 'Gas', figure: gasKw, unit: 'kW' },
  ].filter(Boolean);
}

const Total = memo(({ label, figure, unit, color }) => {
  return (
    <Text variant="caption" color="secondary">
      {`${label} `}
      <Text variant="bodyStrong" color={color}>
        {figure ? `${figure} ${unit}` : '—'}
      </Text>
    </Text>
  );
});

/**
 * The item of `purchase` at full width, drawn to scale where its data allows, over its size and loads.
 * The modules of `step` are marked.
 */
export function BuildPreview({ purchase, step, height, hasOverallSize }) {
  const styles = useStyles();
  const { drawing, imageUrl, title } = purchase.line;
  const tileStyle = [styles.tile, { height }];
  return (
    <View>
      {drawing ? (
        <MemoizedDrawing
          drawing={drawing}
          dimensions={hasOverallSize ? 'all' : 'modules'}
          activeOptionIds={step.options.map(({ id }) => id)}
          style={tileStyle}
        />
      ) : (
        <ProductImage url={imageUrl} size="card" label={title} style={tileStyle} />
      )}
      <View testID="configuration-totals" style={styles.totals}>
        {listTotals(purchase).map((total) => (
          <Total key={total.label} {...total} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
}));
