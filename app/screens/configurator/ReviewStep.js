import { filterByStep } from '@hobandhatch/domain/options/steps.js';
import { Fragment } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { PriceDelta } from '../product/options/PriceDelta.js';
import { ActionRow, QuoteButton, ShareButton, WishlistButton } from '../product/purchase/ItemActions.js';
import { PriceCard } from '../product/purchase/PriceCard.js';
import { ProductSummary } from '../product/ProductSummary.js';
import { SpecificationCard } from '../product/SpecificationCard.js';

function StepSummary({ editor: { product, item }, step, onEdit }) {
  const styles = useStyles();
  const selections = filterByStep(item.selections, step);
  const problems = filterByStep(item.problems, step);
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
      {selections.map(({ optionName, label, priceDeltaPence }, index) => (
        <Row key={index} isSpread>
          <Text variant="bodyStrong">
            {step.options.length > 1 && <Text color="secondary">{optionName}: </Text>}
            {label}
          </Text>
          <PriceDelta product={product} deltaPence={priceDeltaPence} isMuted />
        </Row>
      ))}
      {selections.length + problems.length === 0 && <Text color="secondary">Nothing added</Text>}
      {problems.length > 0 && (
        <Notice tone="warning" message={problems.map(({ message }) => message).join(' ')} />
      )}
    </Stack>
  );
}

export function ReviewStep({ editor, steps, onEditStep }) {
  return (
    <Card>
      <ProductSummary product={editor.product} sku={editor.item.sku} />
      {steps.map((step, index) => (
        <Fragment key={index}>
          <Divider />
          <StepSummary editor={editor} step={step} onEdit={() => onEditStep(index)} />
        </Fragment>
      ))}
    </Card>
  );
}

export function ReviewActions({ editor, purchase }) {
  return (
    <>
      <PriceCard editor={editor} purchase={purchase} />
      <ActionRow>
        <WishlistButton purchase={purchase} />
        <ShareButton purchase={purchase} />
        {purchase.quoteAction && <QuoteButton purchase={purchase} />}
      </ActionRow>
      <SpecificationCard editor={editor} />
    </>
  );
}

// The margins take back the padding of the button's touch target.
const useStyles = createStyles(({ spacing }) => ({
  heading: { marginVertical: -spacing.sm, marginRight: -spacing.md },
}));
