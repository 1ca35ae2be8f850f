import {
  calculateBaseUnitPrice,
  listSelectionLines,
} from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { filterByStep, isNamedAfterOption } from '@hobandhatch/domain/catalogue/options/steps.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { FitterSheetLink } from '../../../components/FitterSheetLink.js';
import { IconButton } from '../../../components/IconButton.js';
import { InlineAction } from '../../../components/InlineAction.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { CurrentItem, DeferredItem } from '../item/ItemContext.js';
import { ProductSummary } from '../item/ProductSummary.js';
import { RunningCost } from '../item/RunningCost.js';
import { PriceDelta } from '../options/PriceDelta.js';
import { ProblemNotices } from '../options/ProblemNotices.js';
import { ActionRow, QuoteButton } from '../purchase/ItemActions.js';
import { PriceCard } from '../purchase/PriceCard.js';
import { useDoubleTapGuard } from '../purchase/useDoubleTapGuard.js';

function StepSummary({ editor, step, onEdit }) {
  const styles = useStyles();
  const { product, actions } = editor;
  const selectionLines = listSelectionLines(filterByStep(editor.item.selections, step));
  const problems = filterByStep(editor.problems, step);
  return (
    <View style={styles.step}>
      <Stack gap="xxs" isFlexible>
        <Heading level={3} variant="caption" color="secondary">
          {step.title}
        </Heading>
        {selectionLines.map(({ key, optionName, label, priceDeltaPence, productSku }) => (
          <Row key={key} gap="sm" isSpread>
            <Text variant="bodyStrong">
              {!isNamedAfterOption(step) && <Text color="secondary">{optionName}: </Text>}
              {label}
              {Boolean(productSku) && <Text variant="caption" color="secondary">{` (${productSku})`}</Text>}
            </Text>
            <PriceDelta product={product} deltaPence={priceDeltaPence} isMuted />
          </Row>
        ))}
        <ProblemNotices product={product} problems={problems} actions={actions} />
        {selectionLines.length + problems.length === 0 && <Text color="secondary">Nothing added</Text>}
      </Stack>
      <IconButton
        isPlain
        icon="create-outline"
        color="primary"
        label={`Edit ${step.title}`}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

/** `hasProductLink` is for a customer who did not come from the product's page. */
export function ReviewStep({ editor, steps, hasProductLink, onEditStep }) {
  const navigation = useNavigation();
  const { product, item } = editor;
  return (
    <Card style={useStyles().card}>
      <ProductSummary product={product} item={item} />
      <View>
        <FitterSheetLink line={{ productId: product.id, selections: editor.selections }} />
        {hasProductLink && (
          <InlineAction
            role="link"
            icon="information-circle-outline"
            label="Details, manuals and reviews"
            onPress={() => navigation.push('Product', { productId: product.id })}
          />
        )}
      </View>
      {calculateBaseUnitPrice(item) > 0 && (
        <DetailRow label="Base price, ex VAT" value={formatPence(calculateBaseUnitPrice(item))} />
      )}
      {steps.map((step, index) => (
        <StepSummary key={index} editor={editor} step={step} onEdit={() => onEditStep(index)} />
      ))}
    </Card>
  );
}

function OtherActions({ purchase: { buyNowAction, quoteAction } }) {
  const guardAction = useDoubleTapGuard();
  if (!quoteAction) return null;
  return (
    <ActionRow>
      {buyNowAction && (
        <Button {...guardAction(buyNowAction)} icon="flash-outline" variant="tinted" isCompact />
      )}
      <QuoteButton action={quoteAction} />
    </ActionRow>
  );
}

/** The price, quantity and delivery of the provided item, and the other ways to buy it. */
export function ReviewActions() {
  return (
    <>
      <PriceCard hasQuantity />
      <CurrentItem>{({ purchase }) => <OtherActions purchase={purchase} />}</CurrentItem>
      <DeferredItem>{({ purchase }) => <RunningCost purchase={purchase} />}</DeferredItem>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // The touch target extends into the card's padding.
  editButton: { marginRight: -spacing.md },
}));
