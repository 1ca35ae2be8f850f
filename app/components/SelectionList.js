import { View } from 'react-native';
import { Text } from './Text.js';

/** Lists labelled selections, one line per option. */
export function SelectionList({ selections }) {
  const labelsByOption = new Map();
  for (const { optionId, optionName = optionId, label, choiceId, value } of selections) {
    labelsByOption.set(optionName, [...(labelsByOption.get(optionName) ?? []), label ?? choiceId ?? value]);
  }
  if (labelsByOption.size === 0) return null;
  return (
    <View>
      {[...labelsByOption].map(([optionName, labels]) => (
        <Text key={optionName} variant="caption" color="secondary">
          {optionName}: <Text variant="captionStrong">{labels.join(', ')}</Text>
        </Text>
      ))}
    </View>
  );
}
