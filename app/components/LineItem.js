import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { Fragment, memo } from 'react';
import { createStyles } from '../theme/theme.js';
import { ProductImage } from './ProductImage.js';
import { SelectionList } from './SelectionList.js';
import { Divider, Row, Stack } from './Stack.js';
import { Text } from './Text.js';

function LineImage({ url }) {
  return <ProductImage url={url} style={useStyles().image} />;
}

function LineDescription({ title, sku, selections }) {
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
}

// A change of quantity renders only the amounts.
const MemoizedLineImage = memo(LineImage);
const MemoizedLineDescription = memo(LineDescription);

/** A line of a basket, order or quote, with every selection. `children` follow the price. */
export function LineItem({ line, children }) {
  const styles = useStyles();
  const isPriced = line.unitExVatPence != null;
  return (
    <Row style={styles.row}>
      <MemoizedLineImage url={line.imageUrl} />
      <Stack gap="xxs" isFlexible>
        <MemoizedLineDescription title={line.title} sku={line.sku} selections={line.selections} />
        <Row gap="xs" isWrapping style={styles.amounts}>
          <Text variant="caption" color="secondary">
            {isPriced ? `${line.qty} × ${formatPence(line.unitExVatPence)} ex VAT` : `Quantity ${line.qty}`}
          </Text>
          {isPriced && (
            <Text variant="bodyStrong" style={styles.lineTotal}>
              {formatPence(calculateLineNet(line))}
            </Text>
          )}
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

export function LineItemList({ lines }) {
  return lines.map((line, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <LineItem line={line} />
    </Fragment>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  row: { alignItems: 'flex-start' },
  image: { width: 72, height: 72 },
  amounts: { marginTop: spacing.xs },
  lineTotal: { marginLeft: 'auto' },
}));
