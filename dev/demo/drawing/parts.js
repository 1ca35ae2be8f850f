import { DARK_STEEL, IRON, STEEL } from './colors.js';
import { renderCircle, renderRect } from './decals.js';
import { divideRange } from './geometry.js';
import { drawBox, drawCylinder, drawDisc, drawTube } from './solids.js';

/** Returns the [x, z] of the four corners of a footprint, `inset` from its edges, back pair first. */
export function listCorners({ w, d }, inset) {
  return [d - inset, inset].flatMap((z) => [inset, w - inset].map((x) => [x, z]));
}

export function drawFeet(footprint, height) {
  return listCorners(footprint, 36).map(([x, z]) => drawCylinder([x, 0, z], 17, height, { color: IRON }));
}

export function drawLegs(footprint, height) {
  return listCorners(footprint, 50).map(([x, z]) => [
    drawCylinder([x, 0, z], 20, height * 0.3, { color: DARK_STEEL }),
    drawCylinder([x, height * 0.3, z], 26, height * 0.7),
  ]);
}

export function drawCastors(footprint, height) {
  const radius = height * 0.42;
  return listCorners(footprint, 45).map(([x, z]) => [
    drawDisc([x, radius, z - 18], radius, 34, {
      color: IRON,
      front: renderCircle([0, 0], radius * 0.58, DARK_STEEL),
    }),
    drawBox([x - 16, radius - 14, z - 24], [32, height - radius + 14, 6], { radius: 12 }),
  ]);
}

/** Draws a control knob that stands out from a front face at `[x, y, z]`. */
export function drawKnob([x, y, z], radius, color = IRON) {
  const pointer = renderRect(
    [-radius * 0.1, -radius * 0.9, radius * 0.2, radius * 0.8],
    '#FFFFFF',
    radius * 0.1,
  );
  return [
    drawDisc([x, y, z - 3], radius * 1.28, 3, { color: STEEL }),
    drawDisc([x, y, z - radius], radius, radius - 3, { color, front: pointer }),
  ];
}

export function drawKnobRow([x, y, z], width, count, radius, color) {
  return divideRange(count, x, x + width).map((centre) => drawKnob([centre, y, z], radius, color));
}

/** Draws a bar handle on a front face. `move` is `{ x }` for a horizontal bar and `{ y }` for a vertical one. */
export function drawHandle(start, move, diameter = 22, color = STEEL) {
  return drawTube(start, [{ z: -diameter * 2.2 }, move, { z: diameter * 2.2 }], diameter, { color });
}

/** Draws four square posts and, at each of `shelfHeights`, the shapes of `drawShelf(y, index)`. */
export function drawFrame(
  { w, h, d },
  shelfHeights,
  drawShelf = (y) => drawBox([8, y, 8], [w - 16, 30, d - 16]),
) {
  const posts = listCorners({ w, d }, 18).map(([x, z]) => drawBox([x - 17, 0, z - 17], [34, h, 34]));
  return [posts.slice(0, 2), shelfHeights.map(drawShelf), posts.slice(2)];
}
