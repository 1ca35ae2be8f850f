import { filterByStep, isNamedAfterOption } from '@hobandhatch/domain/catalogue/options/steps.js';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Divider, Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { InlineAction } from '../../../components/InlineAction.js';
import { ProblemNotices } from '../options/ProblemNotices.js';
import { ProductSummary } from '../item/ProductSummary.js';
import { ActionRow, QuoteButton, ShareButton, WishlistButton } from '../purchase/ItemActions.js';
import { PriceCard } from '../purchase/PriceCard.js';
import { SpecificationCard } from '../item/SpecificationCard.js';
import { BasePriceRow, SelectionRows } from './PriceBreakdown.js';

function StepSummary({ editor, step, onEdit }) {
  const styles = useStyles();
  const { product, actions } = editor;
  const selections = filterByStep(editor.item.selections, step);
  const problems = filterByStep(editor.problems, step);
  return (
    <Stack gap="xs">
      <Row isSpread style={styles.heading}>
        <Heading level={3} variant="overline" color="secondary">
          {step.title}
        </Heading>
        <Button
          label="Edit"
          aria-label={`Edit ${step.title}`}
          icon="create-outline"
          variant="text"
          isCompact
          onPress={onEdit}
        />
      </Row>
      <SelectionRows product={product} selections={selections} isNamed={!isNamedAfterOption(step)} />
      <ProblemNotices product={product} problems={problems} actions={actions} />
      {selections.length + problems.length === 0 && <Text color="secondary">Nothing added</Text>}
    </Stack>
  );
}

/** `hasProductLink` is for a customer who did not come from the product's page. */
export function ReviewStep({ editor, steps, hasProductLink, onEditStep }) {
  const navigation = useNavigation();
  const { product, item } = editor;
  return (
    <Card>
      <Stack gap="xxs">
        <ProductSummary product={product} sku={item.sku} />
        {hasProductLink && (
          <InlineAction
            role="link"
            icon="information-circle-outline"
            label="Details, manuals and reviews"
            onPress={() => navigation.push('Product', { productId: product.id })}
          />
        )}
      </Stack>
      <BasePriceRow product={product} />
      {steps.map((step, index) => (
        <Fragment key={index}>
          <Divider />
          <StepSummary editor={editor} step={step} onEdit={() => onEditStep(index)} />
        </Fragment>
      ))}
    </Card>
  );
}

export function ReviewActions({ purchase }) {
  return (
    <>
      <PriceCard purchase={purchase} priceVariant="title" />
      <ActionRow>
        <WishlistButton purchase={purchase} />
        <ShareButton purchase={purchase} />
        {purchase.quoteAction && <QuoteButton purchase={purchase} />}
      </ActionRow>
      <SpecificationCard product={purchase.product} selections={purchase.line.selections} />
    </>
  );
}

// The margins take back the padding of the button's touch target.
const useStyles = createStyles(({ spacing }) => ({
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.md },
}));
