import { layOutModule } from '@hobandhatch/domain/catalogue/drawing/layOutDrawing.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../../components/Drawing.js';

/** Draws `choice` on its own if it is a module with drawing parts, and nothing otherwise. */
export function ModuleThumbnail({ choice, style }) {
  const drawing = useMemo(() => layOutModule(choice), [choice]);
  if (!drawing) return null;
  return (
    <View style={style}>
      <Drawing drawing={drawing} isDecorative style={StyleSheet.absoluteFill} />
    </View>
  );
}
