import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../hooks/useLayout.js';

const MIN_COLUMN_WIDTH = 136;
// These divide eight departments into full rows.
const COLUMN_COUNTS = [4, 2];

/** Divides the content width into columns, `gap` apart, that fit a category's name at the system's text size. */
export function useColumns(gap) {
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = useLayout().contentWidth - insets.left - insets.right;
  const getColumnWidth = (count) => Math.floor((width + gap) / count - gap);
  const columnCount =
    COLUMN_COUNTS.find((count) => getColumnWidth(count) >= MIN_COLUMN_WIDTH * fontScale) ?? 1;
  return { columnCount, columnWidth: getColumnWidth(columnCount) };
}
