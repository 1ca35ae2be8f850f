import { describeVariant } from '@hobandhatch/domain/catalogue/summarizeProduct.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import {
  addComparedProduct,
  COMPARE_LIMITS,
  removeComparedProduct,
  replaceComparedProduct,
  useComparedItems,
} from '../../stores/compareStore.js';
import { showToast } from '../../stores/feedbackStore.js';
import { ReplacePrompt } from './ReplacePrompt.js';

/** Compares `family`, or its `variant` once one is chosen. */
export function CompareButton({ product: family, variant, style }) {
  const product = variant ? { ...describeVariant(family, variant.id), id: variant.id } : family;
  const navigation = useNavigation();
  const items = useComparedItems();
  const [isReplacing, setIsReplacing] = useState(false);
  const isCompared = items.some((item) => item.id === product.id);

  const showAddedToast = () => {
    if (items.length + 1 < COMPARE_LIMITS.min) showToast('Added. Choose another to compare it with.');
    else
      showToast('Added to compare', { label: 'Compare now', onPress: () => navigation.navigate('Compare') });
  };
  const toggleProduct = () => {
    if (isCompared) {
      removeComparedProduct(product.id);
      showToast('Removed from compare');
    } else if (addComparedProduct(product)) showAddedToast();
    else setIsReplacing(true);
  };
  const replaceItem = (item) => {
    replaceComparedProduct(item.id, product);
    setIsReplacing(false);
    showAddedToast();
  };

  return (
    <>
      <Button
        label={isCompared ? 'Comparing' : 'Compare'}
        aria-label={isCompared ? 'Comparing. Remove from compare' : 'Add to compare'}
        icon={isCompared ? 'checkmark' : 'git-compare-outline'}
        variant="tinted"
        isCompact
        onPress={toggleProduct}
        style={style}
      />
      <ReplacePrompt
        isOpen={isReplacing}
        items={items}
        newTitle={product.title}
        onReplace={replaceItem}
        onClose={() => setIsReplacing(false)}
      />
    </>
  );
}
