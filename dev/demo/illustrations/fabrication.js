import { BLUE, DARK_STEEL, getGradient, GREEN, IRON, RED, STEEL, WHITE } from '../drawing/colors.js';
import { renderBadge, renderFrame, renderGrid, renderRect, renderWell } from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawCastors, drawFrame } from '../drawing/parts.js';
import { drawBox, drawCylinder, drawLathe, drawTube, translateShapes } from '../drawing/solids.js';

const TOP_THICKNESS = 45;

export function drawTable({ w, h, d, brand, shelfHeights = [180], hasUpstand, topDecal, underside }) {
  const frameHeight = h - TOP_THICKNESS;
  const [backPosts, shelves, frontPosts] = drawFrame({ w: w - 50, h: frameHeight, d: d - 50 }, shelfHeights);
  return [
    translateShapes([25, 0, 25], [backPosts, shelves, underside, frontPosts]),
    drawBox([0, frameHeight, 0], [w, TOP_THICKNESS, d], {
      top: topDecal,
      front: renderBadge(brand, [100, TOP_THICKNESS / 2], 120),
    }),
    hasUpstand && drawBox([0, h, d - 18], [w, 70, 18]),
  ];
}

function drawMixerTap([x, y, z], height) {
  return [
    [RED, BLUE].map((color, index) => [
      drawCylinder([x - 70 + index * 140, y, z], 17, 50),
      drawCylinder([x - 70 + index * 140, y + 50, z], 23, 16, { color }),
    ]),
    drawTube([x, y, z], [{ y: height }, { z: -height * 0.7 }, { y: -height * 0.3 }], 24, { bendRadius: 90 }),
  ];
}

export function drawSink({ bowlCount, isDrainerLeft, ...parameters }) {
  const { w, h, d } = parameters;
  const bowlSpan = bowlCount * 490;
  const bowlStart = isDrainerLeft ? w - bowlSpan - 50 : 50;
  const bowls = divideRange(bowlCount, bowlStart, bowlStart + bowlSpan);
  const topDecal = [
    bowls.map((x) => renderWell([x - 220, 120, 440, d - 180], 280)),
    renderGrid([isDrainerLeft ? 60 : bowlSpan + 80, 130, w - bowlSpan - 140, d - 200], [0, 7], '#98A0AB', 14),
  ];
  const underside = bowls.map((x) => [
    drawTube([x - 25, h - 320, d * 0.3], [{ y: -190 }, { x: 90 }, { y: 100 }, { z: 200 }], 42, {
      color: WHITE,
    }),
    drawBox([x - 245, h - 330, 40], [440, 285, d - 180], { radius: 40 }),
  ]);
  return [
    drawTable({ ...parameters, hasUpstand: true, topDecal, underside }),
    drawMixerTap([bowlStart + bowlSpan / 2, h, d - 65], 290),
  ];
}

export function drawHandBasin({ w, h, d, brand }) {
  return [
    drawBox([0, 0, 0], [w, h, d], {
      radius: 24,
      roundedFace: 'top',
      top: renderWell([35, 95, w - 70, d - 125], 60),
      front: renderBadge(brand, [w / 2, 45], 120),
    }),
    drawBox([0, h, d - 12], [w, 90, 12]),
    drawMixerTap([w / 2, h, d - 52], 180),
    drawBox([w * 0.2, 15, -14], [w * 0.6, h * 0.45, 14], { radius: 12, color: DARK_STEEL }),
  ];
}

export function drawPreRinseTap({ h }) {
  return [
    drawMixerTap([0, 0, 0], 220),
    drawTube([0, 0, 0], [{ y: h * 0.6 }], 28),
    drawTube([0, h * 0.6, 0], [{ y: h * 0.4 }, { x: 290 }, { y: -h * 0.36 }], 40, {
      color: DARK_STEEL,
      bendRadius: 170,
    }),
    divideRange(12, h * 0.58, h * 0.84).map((y) => drawCylinder([0, y, 0], 26, 9)),
    drawTube([0, h * 0.54, 0], [{ x: 280 }], 14),
    drawLathe([290, h * 0.4, 0], [56, 56, 26, 22, 24, 24, 22], h * 0.24, { color: BLUE }),
    drawTube(
      [310, h * 0.63, 0],
      [
        { x: 45, y: -25 },
        { x: 10, y: -120 },
      ],
      12,
    ),
  ];
}

function drawStorageTubs(w, y, row) {
  return divideRange(Math.floor(w / 330), 50, w - 50).map(
    (x, column) =>
      (row + column) % 3 !== 2 && [
        drawBox([x - 120, y, 60], [240, 170, 280], { color: WHITE, radius: 26, roundedFace: 'top' }),
        drawBox([x - 127, y + 170, 53], [254, 22, 294], {
          color: [BLUE, GREEN, RED][(row * 2 + column) % 3],
          radius: 26,
          roundedFace: 'top',
        }),
      ],
  );
}

/** Draws shelving, or with `hasCastors` a trolley. */
export function drawShelving({ w, h, d, shelfCount, hasCastors, hasTubs }) {
  const baseHeight = hasCastors ? 120 : 0;
  const height = h - baseHeight;
  const lowestHeight = hasCastors ? 10 : 140;
  const shelfHeights = Array.from(
    { length: shelfCount },
    (_, index) => lowestHeight + (index * (height - lowestHeight - 60)) / (shelfCount - 1),
  );
  const drawShelf = (y, row) => [
    drawBox([8, y, 8], [w - 16, 30, d - 16], {
      top: hasTubs
        ? renderGrid([20, 20, w - 56, d - 56], [Math.round(w / 40), 0], DARK_STEEL, 9)
        : renderWell([20, 20, w - 56, d - 56], 12),
    }),
    hasTubs && row < shelfCount - 1 && drawStorageTubs(w, y + 30, row),
  ];
  return [
    hasCastors && drawCastors({ w, d }, baseHeight),
    translateShapes([0, baseHeight, 0], drawFrame({ w, h: height, d }, shelfHeights, drawShelf)),
  ];
}

export function drawWallCupboard({ w, h, d, brand }) {
  const [doorWidth, doorHeight] = [w / 2 - 20, h - 50];
  const renderPull = (x) => renderRect([x, doorHeight * 0.3, 26, doorHeight * 0.4], IRON, 12);
  return [
    drawBox([0, 0, 0], [w, h, d]),
    drawBox([22, 25, -8], [doorWidth, doorHeight, 8], {
      front: [renderPull(36), renderBadge(brand, [110, 50], 150)],
    }),
    drawBox([w / 2 - 4, 25, -22], [doorWidth, doorHeight, 20], { front: renderPull(doorWidth - 62) }),
  ];
}

export function drawCanopy({ w, h, d, brand }) {
  const filters = divideRange(Math.round(w / 480), 40, w - 40).map((x) => {
    const area = [x - 210, h * 0.2, 420, h * 0.42];
    return [
      renderRect(area, IRON),
      renderGrid(area, [8, 0], getGradient('front', STEEL), 26),
      renderFrame(area, DARK_STEEL, 26),
    ];
  });
  return [
    drawBox([0, 0, d * 0.16], [w, h * 0.7, d * 0.84], { front: filters }),
    drawBox([0, h * 0.7, 0], [w, h * 0.3, d], { front: renderBadge(brand, [220, h * 0.15], 300) }),
    drawCylinder([w / 2, h, d * 0.6], 220, 380),
    drawCylinder([w / 2, h + 380, d * 0.6], 236, 30, { isOpen: true }),
  ];
}
