import { validateBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { Screen } from '../../components/Screen.js';
import { CameraDenied } from './CameraDenied.js';
import { LookupResult } from './LookupResult.js';
import { useBarcodeLookup } from './useBarcodeLookup.js';
import { useCameraAccess } from './useCameraAccess.js';
import { Viewfinder } from './Viewfinder.js';

function CodeForm({ onSubmit }) {
  const { control, handleSubmit } = useForm();
  const submitCode = handleSubmit(({ code }) => onSubmit(code));
  return (
    <Card>
      <FormField
        control={control}
        name="code"
        rule={validateBarcode}
        label="Barcode or product code"
        hint="A maker’s part number or a code from your invoice works too."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={submitCode}
      />
      <Button label="Find product" requiresConnection onPress={submitCode} />
    </Card>
  );
}

export function ScannerScreen() {
  const cameraAccess = useCameraAccess();
  const { lookup, lookUpCode, handleScan, resetLookup } = useBarcodeLookup();
  const sidebar = (
    <>
      <LookupResult lookup={lookup} onRetry={lookUpCode} onReset={resetLookup} />
      <CodeForm onSubmit={lookUpCode} />
    </>
  );
  return (
    <Screen title="Scanner" isTab sidebar={sidebar} isSidebarPinned>
      {cameraAccess && (cameraAccess === 'granted' ? <Viewfinder onScan={handleScan} /> : <CameraDenied />)}
    </Screen>
  );
}
