import { buildLine } from '@hobandhatch/domain/basketPricing.js';
import { resolveSelections } from '@hobandhatch/domain/options/resolveSelections.js';
import { getDefaultSelections } from '@hobandhatch/domain/options/selections.js';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useProductQuery } from '../../api/catalogue.js';
import { BasketButton } from '../../components/BasketButton.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { Price } from '../../components/Price.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { addBasketLine } from '../../stores/basketStore.js';
import { showError, showToast } from '../../stores/feedbackStore.js';

function ProductContent({ product }) {
  const [selections, setSelections] = useState(() => getDefaultSelections(product));
  const item = resolveSelections(product, selections);
  const replaceSelections = (isReplaced, optionId, choiceId) =>
    setSelections([
      ...selections.filter((selection) => !isReplaced(selection)),
      ...(choiceId ? [{ optionId, choiceId }] : []),
    ]);
  const addToBasket = () => {
    if (item.problems.length > 0) showError('Check your options', item.problems[0]);
    else if (addBasketLine(buildLine(product, item, { qty: 1 }))) showToast('Added to basket');
  };
  return (
    <Screen
      title="Product"
      actions={<BasketButton />}
      footer={<Button label="Add to basket" onPress={addToBasket} />}
    >
      <Card title={product.title}>
        <Price exVatPence={item.unitExVatPence} vatRate={product.vatRate} variant="display" />
      </Card>
      {product.options.map(({ id, name, kind, choices }) => (
        <Card key={id} title={name}>
          {kind === 'select' ? (
            <Picker
              aria-label={name}
              selectedValue={selections.find(({ optionId }) => optionId === id)?.choiceId ?? ''}
              onValueChange={(choiceId) => replaceSelections(({ optionId }) => optionId === id, id, choiceId)}
            >
              <Picker.Item label="Choose" value="" />
              {choices.map((choice) => (
                <Picker.Item key={choice.id} label={choice.label} value={choice.id} />
              ))}
            </Picker>
          ) : (
            choices.map((choice) => (
              <Checkbox
                key={choice.id}
                label={choice.label}
                isChecked={selections.some(({ choiceId }) => choiceId === choice.id)}
                onChange={(isChecked) =>
                  replaceSelections(({ choiceId }) => choiceId === choice.id, id, isChecked && choice.id)
                }
              />
            ))
          )}
        </Card>
      ))}
    </Screen>
  );
}

export function ProductScreen({ route }) {
  return (
    <QueryScreen title="Product" query={useProductQuery(route.params.productId)}>
      {(product) => <ProductContent product={product} />}
    </QueryScreen>
  );
}
