import { lazy, Suspense } from 'react';
import { View } from 'react-native';

/** Returns the map component, or null when the build has no `accessToken`. Mapbox loads when the map first shows. */
export function createDepotMap(accessToken) {
  if (!accessToken) return null;
  const LazyMap = lazy(async () => {
    const { MapboxDepotMap, startMapbox } = require('./mapbox.js');
    await startMapbox(accessToken);
    return { default: MapboxDepotMap };
  });
  return function DepotMap(props) {
    return (
      <Suspense fallback={<View style={props.style} />}>
        <LazyMap {...props} />
      </Suspense>
    );
  };
}
