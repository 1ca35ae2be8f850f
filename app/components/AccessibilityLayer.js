import { View } from 'react-native';
import { selectTopSheetId, useSheetStore } from '../stores/sheetStore.js';

/**
 * A View that screen readers skip while a sheet covers it. It holds the sheet `sheetId`, or without one the navigator.
 * React Native's View ignores `aria-modal`, which has this effect in a browser.
 */
export function AccessibilityLayer({ sheetId, ...props }) {
  const isCovered = useSheetStore((state) => selectTopSheetId(state) !== sheetId);
  return (
    <View
      {...props}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}
