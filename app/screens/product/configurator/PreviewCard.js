import { layOutDrawing } from '@hobandhatch/domain/catalogue/drawing/layOutDrawing.js';
import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import {
  calculateSpecification,
  getPendingDimensions,
} from '@hobandhatch/domain/catalogue/options/specification.js';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Drawing } from '../../../components/Drawing.js';
import { Icon } from '../../../components/Icon.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

const IMAGE_HEIGHTS = { small: 164, medium: 220, large: 300 };

/** A total that any option can change is listed from the start, so the card keeps its shape. */
function listTotals(product, selections) {
  const { dimensionsMm, powerKw, gasKw } = calculateSpecification(product, selections);
  const pendingDimensions = getPendingDimensions(product, selections);
  const isChangedByChoice = (field) => listChoices(product).some(({ choice }) => choice[field]);
  const isMadeToMeasure = (axis) => product.options.some(({ dimension }) => dimension === axis);
  const getSize = (axis) => ({ figure: axis in pendingDimensions ? null : dimensionsMm[axis], unit: 'mm' });

  const hasWidth = dimensionsMm.w || isMadeToMeasure('w') || isChangedByChoice('widthDeltaMm');
  const hasPower = powerKw || isChangedByChoice('powerKwDelta');
  const hasGas = gasKw || isChangedByChoice('gasKwDelta');
  return [
    hasWidth && { icon: 'swap-horizontal-outline', label: 'Width', ...getSize('w') },
    isMadeToMeasure('d') && { icon: 'resize-outline', label: 'Depth', ...getSize('d') },
    isMadeToMeasure('h') && { icon: 'swap-vertical-outline', label: 'Height', ...getSize('h') },
    hasPower && { icon: 'flash-outline', label: 'Electric', figure: powerKw, unit: 'kW' },
    hasGas && { icon: 'flame-outline', label: 'Gas', figure: gasKw, unit: 'kW' },
  ].filter(Boolean);
}

const Total = memo(({ icon, label, figure, unit }) => {
  return (
    <View accessible>
      <Row gap="xs">
        <Icon name={icon} size={14} color="primary" />
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Row>
      {figure ? <Text variant="bodyStrong">{`${figure} ${unit}`}</Text> : <Text color="secondary">—</Text>}
    </View>
  );
});

const PreviewImage = memo(({ product, item, height, activeOptions }) => {
  const drawing = layOutDrawing(product, item.selections);
  if (!drawing)
    return <ProductImage url={item.imageUrl} size="card" label={product.title} style={{ height }} />;
  const activeOptionIds = activeOptions.map((option) => option.id);
  return (
    <Drawing drawing={drawing} dimensions="modules" activeOptionIds={activeOptionIds} style={{ height }} />
  );
});

/**
 * The product as configured so far, drawn to scale where its data allows, with its size and loads.
 * They are beside the image when `size` is small, and below it when medium or large.
 */
export function PreviewCard({ editor: { product, item }, activeOptions, size }) {
  const styles = useStyles();
  // The drawing has hundreds of shapes, so the frame that responds to a tap does not wait for it.
  const drawnItem = useDeferredValue(item);
  const isSmall = size === 'small';
  return (
    <Card style={[styles.card, isSmall && styles.row]}>
      <View style={isSmall && styles.flexible}>
        <PreviewImage
          product={product}
          item={drawnItem}
          height={IMAGE_HEIGHTS[size]}
          activeOptions={activeOptions}
        />
      </View>
      <View testID="configuration-totals" style={[styles.totals, !isSmall && styles.totalsRow]}>
        {listTotals(product, item.selections).map((total) => (
          <Total key={total.label} {...total} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  totals: { justifyContent: 'space-around', minWidth: 74 },
  totalsRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
}));
