import { useState } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg, Text } from 'react-native-svg';
import { fixedColors } from '../../../../theme/colors.js';
import { drawingColors } from '../../../../theme/drawingColors.js';
import { spacing } from '../../../../theme/metrics.js';
import { createStyles } from '../../../../theme/theme.js';
import { typography } from '../../../../theme/typography.js';
import { Elevation } from './Elevation.js';
import { getOverheadHeight } from './Fittings.js';
import { DEPTH_RATIO } from './geometry.js';

const RULER_HEIGHT = 34;
const MIN_LABELLED_WIDTH = 25;

/** The dimension line of one module, in screen points from the left end of the floor. */
function ModuleDimension({ left, width, text, isActive }) {
  const color = isActive ? fixedColors.brand : drawingColors.dimension;
  const { fontFamily, fontSize } = isActive ? typography.captionStrong : typography.caption;
  return (
    <G transform={`translate(${left} 10)`}>
      <Path d={`M0 -3v6m0 -3H${width}m0 -3v6`} stroke={color} />
      {isActive && <Rect y={-1.5} width={width} height={3} fill={color} />}
      {width >= MIN_LABELLED_WIDTH && (
        <Text
          x={width / 2}
          y={16}
          textAnchor="middle"
          fill={color}
          fontFamily={fontFamily}
          fontSize={fontSize}
        >
          {text}
        </Text>
      )}
    </G>
  );
}

function describeDrawing({ modules }) {
  return `Scale drawing, left to right: ${modules.map(({ label, widthMm }) => `${label}, ${widthMm} mm`).join('; ')}`;
}

/** Fits `layout` into a tile of `height` at one scale. The modules of `activeOptions` are marked on the ruler. */
export function ScaleDrawing({ layout, height, activeOptions }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const sceneWidthMm = layout.widthMm + layout.vacantWidthMm;
  const sceneHeightMm = layout.heightMm + layout.depthMm * DEPTH_RATIO + getOverheadHeight(layout.fittings);
  const availableHeight = height - RULER_HEIGHT - spacing.md;
  const scale = Math.min((width - 2 * spacing.md) / sceneWidthMm, availableHeight / sceneHeightMm);
  const floorY = spacing.md + (availableHeight + sceneHeightMm * scale) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={describeDrawing(layout)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.tile, { height }]}
    >
      {scale > 0 && (
        <Svg width={width} height={height}>
          <G transform={`translate(${(width - sceneWidthMm * scale) / 2} ${floorY})`}>
            <G transform={`scale(${scale})`}>
              <Elevation layout={layout} pointMm={1 / scale} />
            </G>
            {layout.modules.map(({ optionId, offsetMm, widthMm }, index) => (
              <ModuleDimension
                key={index}
                left={offsetMm * scale}
                width={widthMm * scale}
                text={String(widthMm)}
                isActive={activeOptions.some((option) => option.id === optionId)}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.imageBackground },
}));
