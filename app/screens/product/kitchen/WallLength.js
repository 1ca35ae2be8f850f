import { validateWallLength } from '@hobandhatch/domain/catalogue/siteCheck/wallLength.js';
import { parseMillimetres } from '@hobandhatch/domain/platform/fieldRules.js';
import { memo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button.js';
import { FormField } from '../../../components/FormField.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetTextInput } from '../../../components/SheetTextInput.js';
import { FactRow } from '../item/FactRow.js';

function WallLengthSheet({ lengthMm, onChange, onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { wallLength: String(lengthMm ?? '') } });
  const submitForm = handleSubmit(({ wallLength }) => {
    onChange(parseMillimetres(wallLength));
    onClose();
  });
  return (
    <Sheet isOpen title="How much wall is there?" onClose={onClose}>
      <FormField
        control={control}
        name="wallLength"
        rule={validateWallLength}
        label="Wall length (mm)"
        hint="The clear space that it has to fit. Leave it empty for no check."
        inputMode="numeric"
        selectTextOnFocus
        Input={SheetTextInput}
        onSubmitEditing={submitForm}
      />
      <Button label="Save wall length" onPress={submitForm} />
    </Sheet>
  );
}

/** Shows and edits the length of wall that a build has to fit. `onChange` gets null for none. */
export const WallLength = memo(({ lengthMm, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = lengthMm
    ? { label: `Wall length ${lengthMm}\u00A0mm`, actionLabel: 'Change' }
    : { label: 'Add your wall length', tone: 'primary' };
  return (
    <>
      <FactRow {...rowProps} icon="code-outline" variant="bodyStrong" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <WallLengthSheet lengthMm={lengthMm} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});
