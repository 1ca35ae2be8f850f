import { describeDrawing, renderDrawing } from '@hobandhatch/domain/catalogue/drawing/renderDrawing.js';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse, G, Path, Rect, Svg, Text } from 'react-native-svg';
import { createStyles } from '../theme/theme.js';
import { typography } from '../theme/typography.js';

const ELEMENTS = { ellipse: Ellipse, path: Path, rect: Rect };

function renderShape({ type, name, attributes, matrix, children, text }, index) {
  if (type === 'g') {
    return (
      <G key={index} {...attributes} transform={`matrix(${matrix.join(' ')})`}>
        {children.map(renderShape)}
      </G>
    );
  }
  if (type === 'text') {
    // Each weight of the app's typeface is a font family of its own.
    const { fontWeight, ...textAttributes } = attributes;
    const { fontFamily } = fontWeight === 'bold' ? typography.captionStrong : typography.caption;
    return (
      <Text key={index} {...textAttributes} fontFamily={fontFamily}>
        {text}
      </Text>
    );
  }
  const Element = ELEMENTS[type];
  return <Element key={index} {...attributes} testID={name} />;
}

/**
 * Draws the `drawing` of a line or configuration to scale, in a tile whose size `style` sets.
 * `dimensions` and `activeOptionIds` are those of `renderDrawing`. A decorative one is hidden from screen readers.
 */
export const Drawing = memo(({ drawing, dimensions, activeOptionIds, isDecorative = false, style }) => {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const accessibility = isDecorative
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'img', 'aria-label': describeDrawing(drawing) };
  return (
    <View
      {...accessibility}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.tile, style]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {renderShape(renderDrawing(drawing, { width, height, dimensions, activeOptionIds }))}
        </Svg>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.imageBackground },
}));
