import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics.js';

/**
 * `isShort` marks a rotated phone, which is as wide as a tablet and has no height for its layout.
 * `contentWidth` is the width inside the gutters of a wide screen.
 */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isShort = height < Math.min(width, sizes.minTabletHeight);
  const isTablet = width >= sizes.tabletBreakpoint && !isShort;
  const gutter = isTablet ? spacing.xl : spacing.lg;
  return {
    isTablet,
    isShort,
    gutter,
    contentWidth: Math.min(width - left - right, sizes.wideContent) - 2 * gutter,
  };
}
