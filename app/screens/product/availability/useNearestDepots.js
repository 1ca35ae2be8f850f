import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { sortDepots } from '@hobandhatch/domain/shop/depots.js';
import { useQuery } from '@tanstack/react-query';
import { getLastKnownPositionAsync, useForegroundPermissions } from 'expo-location';
import { useDepotsQuery } from '../../../api/depots.js';
import { formatDistance } from '../../collection/DepotCard.js';

/** A request for the current position would make Android prompt for its location services. */
async function readLastPosition() {
  const position = await getLastKnownPositionAsync();
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

function useLastPosition() {
  const [permission] = useForegroundPermissions();
  const enabled = Boolean(permission?.granted);
  const query = useQuery({
    queryKey: ['lastPosition'],
    queryFn: readLastPosition,
    enabled,
    networkMode: 'always',
  });
  return enabled ? query.data : null;
}

/**
 * Returns the depots, nearest first where the device's position is known without a prompt.
 * Otherwise they are by name, after those in the area of the optional `postcode`.
 */
export function useNearestDepots(postcode) {
  const position = useLastPosition();
  const depots = sortDepots(useDepotsQuery().data ?? [], position);
  if (position || !postcode) return depots;
  const isInArea = (depot) => parsePostcode(depot.postcode)?.area === parsePostcode(postcode).area;
  return depots.sort((left, right) => isInArea(right) - isInArea(left));
}

/** Returns the name of `depot`, with its distance where that is known. */
export function formatDepotName({ name, distanceMiles }) {
  return distanceMiles === undefined ? name : `${name} (${formatDistance(distanceMiles)})`;
}

/** Returns text such as "Collect from Leeds (3.2 miles) or 2 other depots". */
export function describeCollection([nearestDepot, ...otherDepots]) {
  const others = otherDepots.length === 1 ? otherDepots[0].name : `${otherDepots.length} other depots`;
  return `Collect from ${formatDepotName(nearestDepot)}${otherDepots.length > 0 ? ` or ${others}` : ''}`;
}
