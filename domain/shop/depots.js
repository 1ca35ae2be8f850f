/** The stock location that deliveries leave from. Every other location is a depot. */
export const WAREHOUSE_ID = 'warehouse';

const EARTH_RADIUS_MILES = 3958.8;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
function calculateDistanceMiles(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

/** Sorts `depots` by distance from `position`, adding `distanceMiles`, or by name when there is no position. */
export function sortDepots(depots, position) {
  if (!position) return [...depots].sort((left, right) => left.name.localeCompare(right.name, 'en-GB'));
  return depots
    .map((depot) => ({ ...depot, distanceMiles: calculateDistanceMiles(position, depot) }))
    .sort((left, right) => left.distanceMiles - right.distanceMiles);
}
