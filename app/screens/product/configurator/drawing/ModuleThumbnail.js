import { layOutModule } from '@hobandhatch/domain/catalogue/drawing/layOutDrawing.js';
import { memo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { fixedColors } from '../../../../theme/colors.js';
import { sizes } from '../../../../theme/metrics.js';
import { Elevation } from './Elevation.js';
import { DEPTH_RATIO } from './geometry.js';

const MARGIN_RATIO = 1.18;

const ModuleImage = memo(({ choice }) => {
  const layout = layOutModule(choice);
  const heightMm = layout.heightMm + layout.depthMm * DEPTH_RATIO;
  const sideMm = Math.max(layout.widthMm, heightMm) * MARGIN_RATIO;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${(layout.widthMm - sideMm) / 2} ${-(heightMm + sideMm) / 2} ${sideMm} ${sideMm}`}
    >
      <Elevation layout={layout} pointMm={sideMm / sizes.field} />
    </Svg>
  );
});

/** Draws `choice` on its own if it is a module with drawing parts, and nothing otherwise. */
export function ModuleThumbnail({ choice, style }) {
  if (!layOutModule(choice)) return null;
  return (
    <View aria-hidden style={[style, { backgroundColor: fixedColors.imageBackground }]}>
      <ModuleImage choice={choice} />
    </View>
  );
}
