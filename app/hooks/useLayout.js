import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/metrics.js';

/** `contentWidth` is the width inside the gutters of a wide screen. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const isTablet = width >= sizes.tabletBreakpoint;
  const gutter = isTablet ? spacing.xl : spacing.lg;
  return { isTablet, gutter, contentWidth: Math.min(width, sizes.wideContent) - 2 * gutter };
}
