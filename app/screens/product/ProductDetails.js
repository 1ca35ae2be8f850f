import { memo } from 'react';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Spinner } from '../../components/Spinner.js';
import { Stack } from '../../components/Stack.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CompareButton } from '../compare/CompareButton.js';
import { ConfigureCard } from './ConfigureCard.js';
import { OptionField } from './options/OptionField.js';
import { ActionRow, QuoteButton } from './purchase/ItemActions.js';
import { SpecificationCard } from './item/SpecificationCard.js';

const MemoizedCompareButton = memo(CompareButton);

export function PendingDetails() {
  if (useIsOnline()) return <Spinner size="large" />;
  return (
    <Notice icon="cloud-offline-outline" message="Options and details will load when you’re back online." />
  );
}

const OptionsCard = memo(({ editor }) => {
  if (editor.product.options.length === 0) return null;
  return (
    <Card title="Choose your options">
      <Stack gap="xl">
        {editor.product.options.map((option) => (
          <OptionField key={option.id} editor={editor} option={option} />
        ))}
      </Stack>
    </Card>
  );
});

/** The part of the buying panel that needs the whole product. With `onConfigure`, the configurator has the options. */
export function ProductDetails({ editor, purchase, onConfigure }) {
  const { product, item } = editor;
  const isChosenHere = !product.isDiscontinued && !onConfigure;
  return (
    <>
      {onConfigure && <ConfigureCard product={product} onPress={onConfigure} />}
      {isChosenHere && <OptionsCard editor={editor} />}
      <ActionRow>
        <MemoizedCompareButton product={product} />
        {isChosenHere && purchase.quoteAction && <QuoteButton purchase={purchase} />}
      </ActionRow>
      <SpecificationCard product={product} selections={item.selections} />
    </>
  );
}
