import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { DepotMarker } from '../../app/components/DepotMarker.js';
import { useTheme } from '../../app/theme/theme.js';

// Rough outlines of Great Britain and Ireland, as longitude,latitude pairs.
const COASTLINES = [
  `-5.7,50.05 -5.2,49.97 -4.7,50.33 -4.1,50.35 -3.7,50.2 -3.4,50.62 -2.9,50.72 -2,50.6 -1.2,50.8 0.25,50.74 1,50.92
  1.4,51.15 1.42,51.38 0.6,51.45 1.25,51.85 1.6,52.1 1.75,52.6 1.3,52.93 0.5,52.97 0.2,52.8 0.35,53.2 0,53.65 -0.1,54.1
  -0.6,54.5 -1.2,54.65 -1.6,55.55 -2.2,55.95 -3.2,56 -2.6,56.28 -2.8,56.45 -2.1,57.1 -1.8,57.6 -3.3,57.72 -4.15,57.55
  -3.9,57.95 -3.1,58.4 -3.05,58.64 -5,58.6 -5.3,58 -5.8,57.8 -5.7,57.2 -6.2,56.72 -5.5,56.45 -5.75,55.3 -5.3,55.85
  -4.9,55.8 -4.65,55.45 -5.15,54.95 -4.9,54.65 -4,54.78 -3.2,54.97 -3.62,54.5 -3.2,54.08 -2.85,54.15 -3.1,53.4 -4.1,53.25
  -4.55,53.4 -4.35,53.05 -4.75,52.8 -4.1,52.88 -4.1,52.35 -5.3,51.9 -5,51.6 -4.35,51.72 -3.3,51.38 -2.7,51.58 -3.05,51.2
  -4.2,51.2 -4.6,50.8 -5.15,50.35`,
  `-6.15,55.22 -5.7,54.8 -5.45,54.4 -6.3,53.95 -6,52.95 -6.38,52.18 -7.5,52.1 -8.3,51.72 -9.8,51.46 -10.4,51.88 -9.85,52.3
  -9.4,52.95 -9,53.22 -10.15,53.42 -9.65,53.82 -10.05,54.25 -8.6,54.3 -8.25,54.6 -8.78,54.68 -8.3,55.14 -7.35,55.37`,
].map((outline) => outline.split(/\s+/).map((pair) => pair.split(',').map(Number)));

const CENTRE = { lng: -3, lat: 53.8 };
const VISIBLE_LATITUDE_DEGREES = 8.4;
const LONGITUDE_SCALE = Math.cos((CENTRE.lat * Math.PI) / 180);

/** Stands in for Mapbox with a drawn map. */
export function DepotMap({ depots, selectedDepotId, onSelectDepot, style }) {
  const { colors, sizes } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const pixelsPerDegree = Math.min(height, 1.3 * width) / VISIBLE_LATITUDE_DEGREES;
  const projectPoint = ([lng, lat]) => [
    width / 2 + (lng - CENTRE.lng) * LONGITUDE_SCALE * pixelsPerDegree,
    height / 2 - (lat - CENTRE.lat) * pixelsPerDegree,
  ];
  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[{ overflow: 'hidden', backgroundColor: colors.infoFill }, style]}
    >
      <Svg aria-hidden width={width} height={height} style={{ position: 'absolute' }}>
        {COASTLINES.map((coastline, index) => (
          <Polygon
            key={index}
            points={coastline.map(projectPoint).join(' ')}
            fill={colors.surface}
            stroke={colors.fieldBorder}
            strokeOpacity={0.5}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {depots.map((depot) => {
        const [left, top] = projectPoint([depot.lng, depot.lat]);
        return (
          <View key={depot.id} style={{ position: 'absolute', left, top, margin: -sizes.touchTarget / 2 }}>
            <DepotMarker
              depot={depot}
              isSelected={depot.id === selectedDepotId}
              onSelectDepot={onSelectDepot}
            />
          </View>
        );
      })}
    </View>
  );
}
