import { layOutDrawing } from '@hobandhatch/domain/options/layOutDrawing.js';
import { listChoices } from '@hobandhatch/domain/options/selections.js';
import { calculateSpecification } from '@hobandhatch/domain/options/specification.js';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';
import { ScaleDrawing } from './drawing/ScaleDrawing.js';

const PICTURE_HEIGHTS = { phone: 164, tablet: 300 };

/** A total that any choice can change is listed from the start, so the card keeps its shape. */
function listTotals(product, selections) {
  const { dimensionsMm, powerKw, gasKw } = calculateSpecification(product, selections);
  return [
    { icon: 'resize-outline', label: 'Width', figure: dimensionsMm.w, unit: 'mm', field: 'widthDeltaMm' },
    { icon: 'flash-outline', label: 'Electric', figure: powerKw, unit: 'kW', field: 'powerKwDelta' },
    { icon: 'flame-outline', label: 'Gas', figure: gasKw, unit: 'kW', field: 'gasKwDelta' },
  ].filter(({ figure, field }) => figure || listChoices(product).some(({ choice }) => choice[field]));
}

/** The product as configured so far, drawn to scale where its data allows, with its width and loads. */
export function PreviewCard({ editor: { product, item }, activeOptions }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const layout = layOutDrawing(product, item.selections);
  const height = isTablet ? PICTURE_HEIGHTS.tablet : PICTURE_HEIGHTS.phone;
  return (
    <Card style={[styles.card, !isTablet && styles.row]}>
      <View style={!isTablet && styles.flexible}>
        {layout ? (
          <ScaleDrawing layout={layout} height={height} activeOptions={activeOptions} />
        ) : (
          <ProductImage url={item.imageUrl} size="card" label={product.title} style={{ height }} />
        )}
      </View>
      <View testID="configuration-totals" style={[styles.totals, isTablet && styles.row]}>
        {listTotals(product, item.selections).map(({ icon, label, figure, unit }) => (
          <View key={label} accessible>
            <Row gap="xs">
              <Icon name={icon} size={14} color="primary" />
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </Row>
            <Text variant="bodyStrong">{`${figure ?? 0} ${unit}`}</Text>
          </View>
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
}));
