import { listSelectionLines } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { View } from 'react-native';
import { Text } from './Text.js';

/** Lists labelled selections, one line per choice. */
export function SelectionList({ selections }) {
  if (selections.length === 0) return null;
  return (
    <View>
      {listSelectionLines(selections).map(({ key, optionName, label }) => (
        <Text key={key} variant="caption" color="secondary">
          {optionName}: <Text variant="captionStrong">{label}</Text>
        </Text>
      ))}
    </View>
  );
}
