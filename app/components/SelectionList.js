import { groupSelectionLabels } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { View } from 'react-native';
import { Text } from './Text.js';

/** Lists labelled selections, one line per option. */
export function SelectionList({ selections }) {
  if (selections.length === 0) return null;
  return (
    <View>
      {groupSelectionLabels(selections).map(({ optionName, labels }, index) => (
        <Text key={index} variant="caption" color="secondary">
          {optionName}: <Text variant="captionStrong">{labels}</Text>
        </Text>
      ))}
    </View>
  );
}
