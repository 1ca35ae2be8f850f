import { MAX_SUMMARY_LABELS } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { Fragment, memo, useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Drawing } from './Drawing.js';
import { LineDetails } from './LineDetails.js';
import { memoizeByValue } from './memoizeByValue.js';
import { Saving } from './Price.js';
import { ProductImage } from './ProductImage.js';
import { SelectionList } from './SelectionList.js';
import { Divider } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// A change of quantity renders only the amounts.
const MemoizedImage = memo(ProductImage);
const MemoizedDrawing = memoizeByValue(Drawing);

const LineDescription = memoizeByValue(({ title, sku, selections }) => {
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={4}>
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {sku}
      </Text>
      <SelectionList selections={selections} />
    </>
  );
});

function LineAmounts({ line }) {
  const styles = useStyles();
  const { qty, unitExVatPence, regularUnitExVatPence, listUnitExVatPence } = line;
  if (unitExVatPence == null) {
    return <Text variant="caption" color="secondary">{`Quantity ${qty}`}</Text>;
  }
  const netPence = calculateLineNet(line);
  return (
    <>
      <View style={styles.amounts}>
        <Text variant="caption" color="secondary">{`${qty} × ${formatPence(unitExVatPence)} ex VAT`}</Text>
        <Text variant="bodyStrong" style={styles.lineTotal}>
          {formatPence(netPence)}
        </Text>
      </View>
      <Saving
        pence={netPence}
        regularPence={qty * (regularUnitExVatPence ?? listUnitExVatPence ?? 0)}
        label={regularUnitExVatPence ? 'Was' : 'List price'}
      />
    </>
  );
}

/**
 * A line of a basket, wishlist, order or quote. A long or drawn configuration has one summary line, which expands
 * to its details and `detailsAction`. `price` replaces the amounts, and `children` follow it.
 * With `onPress`, the image and text are one control with the optional `role`.
 */
export function LineItem({
  line,
  price = <LineAmounts line={line} />,
  detailsAction,
  children,
  ...controlProps
}) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { drawing, selections } = line;
  const isSummarized = selections.length > (drawing ? 0 : MAX_SUMMARY_LABELS);
  const Container = controlProps.onPress ? Touchable : View;
  return (
    <View style={styles.column}>
      <Container {...controlProps} style={drawing ? styles.column : styles.row}>
        {drawing ? (
          <MemoizedDrawing
            drawing={drawing}
            dimensions={isExpanded ? 'all' : 'none'}
            isDecorative
            style={isExpanded ? styles.dimensionedDrawing : styles.drawing}
          />
        ) : (
          <MemoizedImage url={line.imageUrl} style={styles.image} />
        )}
        <View style={[styles.text, !drawing && styles.flexible]}>
          <LineDescription title={line.title} sku={line.sku} selections={isSummarized ? [] : selections} />
          {price}
          {children}
        </View>
      </Container>
      {isSummarized && (
        <LineDetails line={line} isExpanded={isExpanded} onExpandedChange={setIsExpanded}>
          {detailsAction}
        </LineDetails>
      )}
    </View>
  );
}

/** The optional `renderDetailsAction(line, index)` gives each line its `detailsAction`. */
export function LineItemList({ lines, renderDetailsAction }) {
  return lines.map((line, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <LineItem line={line} detailsAction={renderDetailsAction?.(line, index)} />
    </Fragment>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { gap: spacing.xxs },
  flexible: { flex: 1 },
  image: { width: 72, height: 72 },
  drawing: { height: 124 },
  dimensionedDrawing: { height: 200 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  lineTotal: { marginLeft: 'auto' },
}));
