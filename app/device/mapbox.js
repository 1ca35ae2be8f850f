import Mapbox, { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { DepotMarker } from '../components/DepotMarker.js';

// Keeps the markers off the edges, and gives a single depot a sensible zoom level.
const MARGIN_DEGREES = 0.6;

function calculateBounds(depots) {
  const longitudes = depots.map((depot) => depot.lng);
  const latitudes = depots.map((depot) => depot.lat);
  return {
    ne: [Math.max(...longitudes) + MARGIN_DEGREES, Math.max(...latitudes) + MARGIN_DEGREES],
    sw: [Math.min(...longitudes) - MARGIN_DEGREES, Math.min(...latitudes) - MARGIN_DEGREES],
  };
}

export function MapboxDepotMap({ depots, selectedDepotId, onSelectDepot, style }) {
  return (
    <MapView
      style={style}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      requestDisallowInterceptTouchEvent
    >
      {depots.length > 0 && <Camera defaultSettings={{ bounds: calculateBounds(depots) }} />}
      {depots.map((depot) => (
        <MarkerView key={depot.id} coordinate={[depot.lng, depot.lat]} allowOverlap>
          <DepotMarker
            depot={depot}
            isSelected={depot.id === selectedDepotId}
            onSelectDepot={onSelectDepot}
          />
        </MarkerView>
      ))}
    </MapView>
  );
}

export async function startMapbox(accessToken) {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}
