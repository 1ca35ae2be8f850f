/**
 * A `draw` function returns a shape, `{ markup, points }`, or nested arrays of shapes in painting order:
 * back to front, left to right, bottom to top. Falsy entries are skipped. A `render` function returns markup.
 */
import { getGradient, shadeColor, STEEL } from './colors.js';
import { addVectors, createRoundedOutline, formatPoint, projectPoint, VIEW_DIRECTION } from './geometry.js';

/** The directions in which a face's 2D x and y run, from its top left corner. */
const FACE_AXES = {
  front: { right: [1, 0, 0], down: [0, -1, 0] },
  top: { right: [1, 0, 0], down: [0, 0, -1] },
  side: { right: [0, 0, 1], down: [0, -1, 0] },
};

/** Converts between a 3D point and `[u, v, offset]`: a position in a face's plane and along its normal. */
const FACE_PERMUTATIONS = { front: [0, 1, 2], top: [0, 2, 1], side: [2, 1, 0] };

const permuteAxes = (face, vector) => FACE_PERMUTATIONS[face].map((axis) => vector[axis]);
const formatPolygon = (points) => `M${points.map(formatPoint).join('L')}Z`;

export const joinMarkup = (markup) => [markup].flat(Infinity).filter(Boolean).join('');

export function mergeShapes(shapes) {
  const list = [shapes].flat(Infinity).filter(Boolean);
  return { markup: list.map(({ markup }) => markup).join(''), points: list.flatMap(({ points }) => points) };
}

export function translateShapes(offset, shapes) {
  const { markup, points } = mergeShapes(shapes);
  return {
    markup: `<g transform="translate(${formatPoint(offset)})">${markup}</g>`,
    points: points.map((point) => addVectors(point, offset)),
  };
}

/** Maps 2D `markup` onto the plane that is parallel to `face` and has its top left corner at `origin`. */
export function drawDecal(face, origin, markup) {
  const { right, down } = FACE_AXES[face];
  const matrix = [right, down, origin].flatMap(projectPoint);
  return { markup: `<g transform="matrix(${matrix})">${joinMarkup(markup)}</g>`, points: [] };
}

function getFacetFill([x, y, z], color) {
  const face = (x > 0.9999 && 'side') || (y > 0.9999 && 'top') || (z < -0.9999 && 'front');
  if (face) return getGradient(face, color);
  const diffuse = x * x * (x > 0 ? 0.76 : 0.9) + y * y * (y > 0 ? 1.12 : 0.55) + z * z;
  return shadeColor(color, diffuse + 0.3 * Math.abs(z * (x + Math.max(y, 0))));
}

function listVisibleFacets(face, outline, [start, end]) {
  return outline.flatMap((point, index) => {
    const next = outline[(index + 1) % outline.length];
    const length = Math.hypot(next[0] - point[0], next[1] - point[1]);
    const normal = permuteAxes(face, [(next[1] - point[1]) / length, (point[0] - next[0]) / length, 0]);
    const alignment = normal.reduce((sum, component, axis) => sum + component * VIEW_DIRECTION[axis], 0);
    if (length < 0.001 || alignment <= 0) return [];
    const corners = [point.concat(start), next.concat(start), next.concat(end), point.concat(end)];
    return { normal, path: formatPolygon(corners.map((corner) => permuteAxes(face, corner))) };
  });
}

/**
 * Extrudes an anticlockwise `outline` over `range` along the normal of `face`.
 * Outline points are [x, y] for the front, [x, z] for the top and [z, y] for the side.
 */
export function drawPrism(face, outline, range, color = STEEL) {
  const [startCap, endCap] = range.map((offset) =>
    outline.map((point) => permuteAxes(face, [...point, offset])),
  );
  const capPath = formatPolygon(face === 'front' ? startCap : endCap);
  const facets = listVisibleFacets(face, outline, range);
  const markup = [
    facets.map(({ normal, path }) => {
      const fill = getFacetFill(normal, color);
      return `<path d="${path}" fill="${fill}" stroke="${fill}"/>`;
    }),
    `<path d="${capPath}" fill="${getGradient(face, color)}" stroke="${shadeColor(color, 0.72)}"/>`,
  ];
  return { markup: joinMarkup(markup), points: [...startCap, ...endCap] };
}

/** Draws a cuboid. `radius` rounds the corners of `roundedFace`; `front`, `top` and `side` are decal markup. */
export function drawBox(origin, size, { color = STEEL, radius = 0, roundedFace = 'front', ...decals } = {}) {
  const [u, v, offset] = permuteAxes(roundedFace, origin);
  const [width, height, length] = permuteAxes(roundedFace, size);
  const outline = createRoundedOutline([u, v], [width, height], radius);
  const [left, bottom, near] = origin;
  const [right, top, far] = addVectors(origin, size);
  const decalOrigins = { top: [left, top, far], side: [right, top, near], front: [left, top, near] };
  const bevel = [decalOrigins.front, decalOrigins.side, [right, bottom, near]].map(formatPoint).join('L');
  return [
    drawPrism(roundedFace, outline, [offset, offset + length], color),
    !radius && {
      markup: `<path d="M${bevel}" fill="none" stroke="${shadeColor(color, 1.28)}"/>`,
      points: [],
    },
    Object.entries(decals).map(([face, markup]) => drawDecal(face, decalOrigins[face], markup)),
  ];
}

/** Draws a cylinder that extends `length` back from its front face, whose centre is the decal's origin. */
export function drawDisc([x, y, z], radius, length, { color, front } = {}) {
  return [
    drawBox([x - radius, y - radius, z], [2 * radius, 2 * radius, length], { color, radius }),
    front && drawDecal('front', [x, y, z], front),
  ];
}

/**
 * Draws an upright solid of revolution. `radii` are evenly spaced from its base to `height`.
 * `isOpen` shows the inside wall; `top` is a decal whose origin is the centre of the top face.
 */
export function drawLathe(base, radii, height, { color = STEEL, isOpen = false, top } = {}) {
  const [x, baseY] = projectPoint(base);
  const rings = radii.map((radius, index) => ({
    radius,
    y: baseY + projectPoint([0, (height * index) / (radii.length - 1), 0])[1],
    arc: `A${radius} ${radius * VIEW_DIRECTION[1]} 0 0 0`,
  }));
  const formatRing = ({ radius, y, arc }) =>
    `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
  const walls = rings.slice(1).map((upper, index) => {
    const lower = rings[index];
    const wall = `M${x - lower.radius} ${lower.y}H${x + lower.radius}L${x + upper.radius} ${upper.y}H${x - upper.radius}Z`;
    return `<path d="${formatRing(lower)}${wall}${formatRing(upper)}" fill="${getGradient('convex', color)}"/>`;
  });
  const cap = `<path d="${formatRing(rings.at(-1))}" fill="${getGradient(isOpen ? 'concave' : 'top', color)}" stroke="${shadeColor(color, 1.2)}"/>`;
  const points = radii.flatMap((radius, index) => {
    const y = (height * index) / (radii.length - 1);
    return [-radius, radius].flatMap((offset) => [
      addVectors(base, [offset, y, 0]),
      addVectors(base, [0, y, offset]),
    ]);
  });
  return [
    { markup: walls.join('') + cap, points },
    top && drawDecal('top', addVectors(base, [0, height, 0]), top),
  ];
}

export function drawCylinder(base, radius, height, style) {
  return drawLathe(base, [radius, radius], height, style);
}

function moveTowards(start, end, distance) {
  const delta = end.map((coordinate, axis) => coordinate - start[axis]);
  const fraction = Math.min(0.5, distance / Math.hypot(...delta));
  return start.map((coordinate, axis) => coordinate + delta[axis] * fraction);
}

/** Draws a round bar from `start` along `moves`, each a relative `{ x?, y?, z? }`, bent with `bendRadius`. */
export function drawTube(start, moves, diameter, { color = STEEL, bendRadius = diameter * 1.5 } = {}) {
  const points = [start];
  for (const { x = 0, y = 0, z = 0 } of moves) points.push(addVectors(points.at(-1), [x, y, z]));
  const bends = points.slice(1, -1).map((point, index) => {
    const [entry, exit] = [points[index], points[index + 2]].map((end) =>
      moveTowards(point, end, bendRadius),
    );
    return `L${formatPoint(entry)}Q${formatPoint(point)} ${formatPoint(exit)}`;
  });
  const path = `M${formatPoint(start)}${bends.join('')}L${formatPoint(points.at(-1))}`;
  const renderStroke = (widthFactor, brightness, shift) =>
    `<path d="${path}" fill="none" stroke="${shadeColor(color, brightness)}" stroke-width="${diameter * widthFactor}" transform="translate(${-shift * diameter} ${-shift * diameter})"/>`;
  return {
    markup: renderStroke(1, 0.66, 0) + renderStroke(0.7, 0.95, 0.05) + renderStroke(0.26, 1.27, 0.14),
    points,
  };
}
