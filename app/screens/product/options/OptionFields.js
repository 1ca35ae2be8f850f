import { getSelectionsKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { memo } from 'react';
import { useCurrentItem, useDeferredItem } from '../item/ItemContext.js';
import { OptionField } from './OptionField.js';

const MemoizedOptionField = memo(OptionField);

function getOptionKey({ selections }, option) {
  return getSelectionsKey(selections.filter(({ optionId }) => optionId === option.id));
}

/**
 * A field for each option of the provided item. The field that the customer changed renders in the frame that responds
 * to the tap. The prices, stock and availability in the others follow straight after it.
 */
export function OptionFields() {
  const { editor } = useCurrentItem();
  const { editor: deferredEditor } = useDeferredItem();
  const isChanged = (option) =>
    editor.product !== deferredEditor.product ||
    getOptionKey(editor, option) !== getOptionKey(deferredEditor, option);
  return editor.product.options.map((option) => (
    <MemoizedOptionField
      key={option.id}
      editor={isChanged(option) ? editor : deferredEditor}
      option={option}
    />
  ));
}
