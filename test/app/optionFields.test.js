import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';
import { Drawing } from '../../app/components/Drawing.js';
import { OptionField } from '../../app/screens/product/options/OptionField.js';
import { useOptionEditor } from '../../app/screens/product/options/useOptionEditor.js';
import { DRAWING_PARTS } from '../../domain/catalogue/drawing/drawingParts.js';
import { layOutDrawing } from '../../domain/catalogue/drawing/layOutDrawing.js';
import { DISHWASHER, selectChoices, SUITE } from '../support/optionProducts.js';

const product = { ...DISHWASHER, sku: 'DW', images: [] };

function BoilerField({ supplyId }) {
  const [selections, updateSelections] = useState(selectChoices(product, supplyId, 'standard'));
  const editor = useOptionEditor({ product, selections, updateSelections });
  return (
    <>
      <OptionField editor={editor} option={product.options[1]} />
      <Text testID="switch-target">{editor.switchTarget?.choice.id}</Text>
    </>
  );
}

function getPicker() {
  if (Platform.OS === 'ios')
    fireEvent.press(screen.getByRole('button', { name: /^Rinse boiler,/, expanded: false }));
  return screen.UNSAFE_getByType(Picker);
}

function pickFastBoiler(supplyId) {
  render(<BoilerField supplyId={supplyId} />);
  fireEvent(getPicker(), 'valueChange', 'fast');
}

test('the picker selects an available choice, and only the iOS wheel then collapses', () => {
  pickFastBoiler('three-phase');
  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(getPicker().props.selectedValue).toBe('fast');
});

test('a picker that stops on an unavailable choice keeps its value, explains and offers the switch', () => {
  pickFastBoiler('plug');
  expect(getPicker().props.selectedValue).toBe('standard');
  expect(screen.getByText(/Not available with 13 A plug/)).toBeOnTheScreen();
  expect(screen.getByTestId('switch-target')).toHaveTextContent('fast');
});

test('the native SVG components accept every drawing part', () => {
  const consoleError = jest.spyOn(console, 'error');
  const choices = DRAWING_PARTS.map((id) => ({ id, label: id, widthDeltaMm: 400, drawingParts: [id] }));
  const suite = { ...SUITE, options: [{ id: 'parts', name: 'Parts', kind: 'addon', choices }] };
  const layout = layOutDrawing(suite, selectChoices(suite, ...DRAWING_PARTS));
  render(<Drawing drawing={layout} dimensions="all" />);
  fireEvent(screen.getByLabelText(/^Scale drawing/), 'layout', {
    nativeEvent: { layout: { width: 360, height: 200 } },
  });
  expect(screen.getAllByTestId('drawn-module')).toHaveLength(layout.modules.length);
  expect(consoleError).not.toHaveBeenCalled();
});
