/**
 * Drawings are modelled in millimetres: x runs right, y up and z from the front face to the back.
 * The parallel projection shows the front, top and right faces.
 */
const YAW = (25 * Math.PI) / 180;
const PITCH = (21 * Math.PI) / 180;

export const VIEW_DIRECTION = [
  Math.sin(YAW) * Math.cos(PITCH),
  Math.sin(PITCH),
  -Math.cos(YAW) * Math.cos(PITCH),
];

export function projectPoint([x, y, z]) {
  return [
    x * Math.cos(YAW) + z * Math.sin(YAW),
    (x * Math.sin(YAW) - z * Math.cos(YAW)) * Math.sin(PITCH) - y * Math.cos(PITCH),
  ];
}

export function formatPoint(point) {
  return projectPoint(point)
    .map((coordinate) => Math.round(coordinate * 100) / 100)
    .join(' ');
}

export function addVectors(first, second) {
  return first.map((coordinate, index) => coordinate + second[index]);
}

/** Returns the `{ min, max }` corners of the bounding box of `points`, in any number of dimensions. */
export function getBounds(points) {
  const getCorner = (select) => points[0].map((_, axis) => select(...points.map((point) => point[axis])));
  return { min: getCorner(Math.min), max: getCorner(Math.max) };
}

/** Returns the centres of `count` equal intervals between `start` and `end`. */
export function divideRange(count, start, end) {
  return Array.from({ length: count }, (_, index) => start + ((index + 0.5) * (end - start)) / count);
}

/** Returns `count` 2D points evenly spaced on a circle. */
export function listCirclePoints(count, [x, y], radius) {
  return divideRange(count, 0, 2 * Math.PI).map((angle) => [
    x + radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
}

/** Returns the anticlockwise outline of a rectangle whose corners have `radius`. */
export function createRoundedOutline([x, y], [width, height], radius) {
  const segmentCount = radius > 0 ? 10 : 0;
  const centres = [
    [x + width - radius, y + height - radius],
    [x + radius, y + height - radius],
    [x + radius, y + radius],
    [x + width - radius, y + radius],
  ];
  return centres.flatMap(([centreX, centreY], cornerIndex) =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const angle = ((cornerIndex + index / (segmentCount || 1)) * Math.PI) / 2;
      return [centreX + radius * Math.cos(angle), centreY + radius * Math.sin(angle)];
    }),
  );
}
