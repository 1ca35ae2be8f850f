import {
  BLUE,
  BRASS,
  COPPER,
  DARK_STEEL,
  getGradient,
  GLASS,
  IRON,
  shadeColor,
  STEEL,
} from '../drawing/colors.js';
import {
  renderBadge,
  renderCircle,
  renderFrame,
  renderGrid,
  renderRect,
  renderRing,
} from '../drawing/decals.js';
import { divideRange, listCirclePoints } from '../drawing/geometry.js';
import { drawKnob, listCorners } from '../drawing/parts.js';
import {
  drawBox,
  drawCylinder,
  drawDecal,
  drawDisc,
  drawLathe,
  drawPrism,
  drawTube,
} from '../drawing/solids.js';

const drawNut = ([x, y, z], radius, height) =>
  drawPrism('top', listCirclePoints(6, [x, z], radius), [y, y + height], BRASS);

/** Draws a probe on a coiled lead: a thermocouple, an electrode or a temperature sensor. */
export function drawProbe({ leadColor = COPPER, tipColor = STEEL, tipLength = 45 }) {
  const coil = [0, 1, 2].flatMap(() => [{ x: 120 }, { y: 120 }, { x: -112, z: -8 }, { y: -120 }]);
  return [
    drawTube([0, 50, 24], [{ y: -50 }, { x: 40 }, ...coil, { x: 150 }, { y: 45 }], 5, {
      color: leadColor,
      bendRadius: 60,
    }),
    drawNut([0, 46, 24], 11, 12),
    drawCylinder([0, 58, 24], 7, 16, { color: BRASS }),
    drawCylinder([214, 40, 0], 8, 26, { color: BRASS }),
    drawNut([214, 66, 0], 13, 9),
    drawLathe([214, 75, 0], [6, 6, 6, 5, 2], tipLength, { color: tipColor }),
  ];
}

export function drawControlKnob({ brand }) {
  const ticks = listCirclePoints(16, [0, 0], 43).map((point) => renderCircle(point, 1.6, '#FFFFFF'));
  return [drawDisc([0, 48, 0], 48, 4, { color: IRON, front: ticks }), drawKnob([0, 48, 0], 30, brand.color)];
}

/** Draws a door seal, or a round gasket when `radius` is half of `w` and `h`. */
export function drawSeal({ w, h, color, radius = 24 }) {
  const thickness = Math.max(w, h) * (radius * 2 === w ? 0.13 : 0.04);
  const area = [0, 0, w, h];
  return [
    {
      markup: '',
      points: [
        [-thickness, -thickness / 2, -thickness],
        [w + thickness, 0, thickness * 2],
        [0, h + thickness, 0],
      ],
    },
    divideRange(8, thickness, 0).map((z) =>
      drawDecal('front', [0, h, z], renderFrame(area, shadeColor(color, 0.7), thickness, radius)),
    ),
    drawDecal(
      'front',
      [0, h, 0],
      [
        renderFrame(area, getGradient('front', color), thickness, radius),
        renderFrame(area, shadeColor(color, 0.8), thickness * 0.18, radius),
      ],
    ),
  ];
}

export function drawBurnerHead() {
  const ports = listCirclePoints(36, [0, 0], 56).filter(([x, z]) => z < x * 0.45 - 8);
  return [
    drawLathe([0, 0, 0], [30, 30, 34, 54], 34, { color: DARK_STEEL }),
    drawCylinder([0, 34, 0], 56, 20, { color: BRASS }),
    ports.map(([x, z]) => drawTube([x, 40, z], [{ y: 7 }], 3.4, { color: GLASS })),
    drawLathe([0, 54, 0], [57, 57, 50], 9, { color: IRON, top: renderRing([0, 0], 34, GLASS, 1.5) }),
  ];
}

export function drawGasJets() {
  return [44, 0].map((z) =>
    [0, 34, 68].map((x) => [
      drawLathe([x, 0, z], [7, 8, 7, 8, 7, 8, 7], 12, { color: BRASS }),
      drawNut([x, 12, z], 12, 9),
      drawLathe([x, 21, z], [9, 6], 4, { color: BRASS, top: renderCircle([0, 0], 2, GLASS) }),
    ]),
  );
}

export function drawGasValve({ brand }) {
  const screws = listCorners({ w: 110, d: 64 }, 9).map((point) => renderCircle(point, 3.5, IRON));
  return [
    drawBox([-22, 14, 12], [22, 34, 34], { color: BRASS, radius: 17, roundedFace: 'side' }),
    drawBox([0, 0, 0], [110, 64, 60], { radius: 6, front: [screws, renderBadge(brand, [55, 32], 62)] }),
    drawBox([110, 14, 12], [22, 34, 34], {
      color: BRASS,
      radius: 17,
      roundedFace: 'side',
      side: renderCircle([17, 17], 11, GLASS),
    }),
    drawLathe([30, 64, 30], [21, 19], 22, {
      color: brand.color,
      top: renderRect([-2, -16, 4, 16], '#FFFFFF', 2),
    }),
    drawBox([62, 64, 10], [40, 30, 40], { color: IRON, radius: 6, roundedFace: 'top' }),
  ];
}

export function drawWashArm() {
  return [
    drawCylinder([200, 0, 22], 24, 22, { color: IRON }),
    drawBox([0, 22, 0], [400, 18, 44], { radius: 22, roundedFace: 'top' }),
    divideRange(8, 10, 390).map((x) =>
      drawLathe([x, 40, 22], [10, 7], 9, { color: BLUE, top: renderCircle([0, 0], 3.5, GLASS) }),
    ),
    drawLathe([200, 40, 22], [32, 32, 20, 20], 26, { color: IRON, top: renderCircle([0, 0], 10, STEEL) }),
  ];
}

export function drawCastorPair() {
  const holes = listCorners({ w: 90, d: 80 }, 12).map((point) => renderCircle(point, 5, IRON));
  return [0, 150].map((x) => [
    drawDisc([x, 55, 0], 55, 34, {
      color: IRON,
      front: renderCircle([0, 0], 36, getGradient('front', DARK_STEEL)),
    }),
    drawPrism(
      'front',
      [
        [x - 14, 44],
        [x + 12, 44],
        [x + 52, 122],
        [x - 12, 122],
      ],
      [-7, -3],
    ),
    drawDisc([x, 55, -12], 8, 5, { color: BRASS }),
    drawCylinder([x + 20, 118, 17], 32, 16),
    drawBox([x - 25, 134, -23], [90, 5, 80], { radius: 8, roundedFace: 'top', top: holes }),
  ]);
}

export function drawWhisk() {
  return [
    listCirclePoints(14, [0, 0], 95)
      .sort((first, second) => second[1] - first[1])
      .map(([x, z]) =>
        drawTube(
          [x * 0.35, 210, z * 0.35],
          [
            { x: x * 0.8, y: -140, z: z * 0.8 },
            { x: -x * 0.5, y: -70, z: -z * 0.5 },
            { x: -x * 0.65, z: -z * 0.65 },
          ],
          4.5,
          { bendRadius: 80 },
        ),
      ),
    drawLathe([0, 205, 0], [42, 42, 22], 28),
    drawCylinder([0, 233, 0], 19, 56, { isOpen: true }),
  ];
}

export function drawSlicerBlade() {
  const front = [
    renderRing([0, 0], 119, '#F4F6F9', 10),
    renderCircle([0, 0], 92, getGradient('convex', STEEL)),
    renderCircle([0, 0], 20, IRON),
    listCirclePoints(3, [0, 0], 36).map((point) => renderCircle(point, 5, IRON)),
  ];
  return drawDisc([0, 125, 0], 125, 5, { front });
}

export function drawBaffleFilter({ w, h, d }) {
  const area = [28, 28, w - 56, h - 56];
  return drawBox([0, 0, 0], [w, h, d], {
    front: [
      renderRect(area, IRON),
      divideRange(8, 28, w - 28).map((x) =>
        renderRect([x - 20, 28, 40, h - 56], getGradient('convex', STEEL)),
      ),
      renderGrid([w * 0.36, 0, w * 0.28, h], [0, 2], DARK_STEEL, 12),
    ],
  });
}
