import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme.js';

/** The mark: an H whose low crossbar is a hob with a flame. `isBare` omits the tile, for brand backgrounds. */
export function Logo({ size, isBare }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={isBare ? '12 12 72 72' : '0 0 96 96'}>
      {!isBare && <Rect width={96} height={96} rx={26} fill={colors.brand} />}
      <Path
        d="M25 22v52M71 22v52M25 62h46"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M49 20c1 8 11 12 11 21a12 11.5 0 0 1-24 0c0-4 2-7 5-10 0 3 1 5 3 6 0-6 1-12 5-17z"
        fill={colors.accent}
      />
    </Svg>
  );
}
