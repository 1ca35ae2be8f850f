import { validateQuantity } from '@hobandhatch/domain/sales/basketEdits.js';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetTextInput } from '../../components/SheetTextInput.js';
import { setBasketLineQuantity } from '../../stores/basketStore.js';

export function QuantitySheet({ line, onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { qty: String(line.qty) } });
  const submitForm = handleSubmit(({ qty }) => {
    setBasketLineQuantity(line, Number(qty));
    onClose();
  });
  return (
    <Sheet isOpen title="How many?" onClose={onClose}>
      <FormField
        control={control}
        name="qty"
        rule={validateQuantity}
        label="Quantity"
        hint={line.title}
        inputMode="numeric"
        selectTextOnFocus
        Input={SheetTextInput}
        onSubmitEditing={submitForm}
      />
      <Button label="Update quantity" onPress={submitForm} />
    </Sheet>
  );
}
