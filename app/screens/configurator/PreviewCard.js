import { layOutDrawing } from '@hobandhatch/domain/options/layOutDrawing.js';
import { calculateSpecification } from '@hobandhatch/domain/options/specification.js';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { ScaleDrawing } from './drawing/ScaleDrawing.js';

function listTotals({ dimensionsMm, powerKw, gasKw }) {
  return [
    { icon: 'resize-outline', label: 'Width', figure: dimensionsMm.w, unit: 'mm' },
    { icon: 'flash-outline', label: 'Electric', figure: powerKw, unit: 'kW' },
    { icon: 'flame-outline', label: 'Gas', figure: gasKw, unit: 'kW' },
  ].filter(({ figure }) => figure !== null);
}

/** The product as configured so far, drawn to scale where its data allows, over its width and loads. */
export function PreviewCard({ editor: { product, item }, height, activeOptions = [] }) {
  const styles = useStyles();
  const layout = layOutDrawing(product, item.selections);
  return (
    <Card style={styles.card}>
      {layout ? (
        <ScaleDrawing layout={layout} height={height} activeOptions={activeOptions} />
      ) : (
        <ProductImage url={item.imageUrl} size="card" label={product.title} style={{ height }} />
      )}
      <Row testID="configuration-totals" gap="sm" isWrapping style={styles.totals}>
        {listTotals(calculateSpecification(product, item.selections)).map(({ icon, label, figure, unit }) => (
          <Row key={label} accessible gap="sm">
            <Icon name={icon} size={18} color="primary" />
            <View>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text variant="captionStrong">{`${figure} ${unit}`}</Text>
            </View>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.sm },
  totals: { justifyContent: 'space-around' },
}));
