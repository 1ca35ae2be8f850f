import { BLUE, getGradient, GLASS, GREEN, ICE, IRON, STEEL, WHITE } from '../drawing/colors.js';
import {
  renderBadge,
  renderButtons,
  renderDisplay,
  renderGrid,
  renderRect,
  renderRing,
  renderVents,
} from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawFeet, drawFrame, drawHandle, drawLegs } from '../drawing/parts.js';
import {
  drawBox,
  drawCylinder,
  drawDecal,
  drawDisc,
  drawLathe,
  drawTube,
  translateShapes,
} from '../drawing/solids.js';

function drawRack(origin, size, load) {
  const renderSlots = () => renderVents([12, 14, size - 24, 56], [7, 2], '#173F78');
  const plates = divideRange(6, size - 20, 30).map((z) =>
    divideRange(2, 10, size - 10).map((x) =>
      drawDisc([x, size * 0.27, z], size * 0.22, 8, {
        color: WHITE,
        front: renderRing([0, 0], size * 0.14, STEEL, 3),
      }),
    ),
  );
  const glasses = divideRange(4, size - 10, 10).map((z) =>
    divideRange(4, 10, size - 10).map((x) =>
      drawLathe([x, 30, z], [size * 0.1, size * 0.1, size * 0.07], 150, { color: '#BBDCEC' }),
    ),
  );
  return translateShapes(origin, [
    drawBox([0, 0, 0], [size, 84, size], {
      color: BLUE,
      top: renderRect([12, 12, size - 24, size - 24], '#173F78'),
    }),
    load === 'glasses' ? glasses : plates,
    drawBox([size - 10, 0, 0], [10, 84, size], { color: BLUE, side: renderSlots() }),
    drawBox([0, 0, 0], [size, 84, 10], { color: BLUE, front: renderSlots() }),
  ]);
}

function renderControls(w, brand) {
  return [
    renderRect([0, 0, w, 92], getGradient('front', IRON)),
    renderBadge(brand, [90, 46], 140),
    renderDisplay([w / 2 - 45, 22, 100, 48], '82°'),
    renderButtons([w - 125, 46], 13, [WHITE, ICE, GREEN]),
  ];
}

function renderWashChamber(area) {
  return [
    renderRect(area, getGradient('concave', '#5F6B7A'), 10),
    renderRect(area, getGradient('glow', ICE), 0, 0.6),
  ];
}

/** Draws a front-loading washer. With a `load` of "glasses" or "plates", its door is open. */
export function drawFrontLoader({ w, h, d, brand, load, hasStand }) {
  const sillHeight = h * 0.32;
  const doorHeight = h - sillHeight - 104;
  const front = [
    renderControls(w, brand),
    renderWashChamber([26, 112, w - 52, doorHeight - 14]),
    renderVents([30, h - 100, w - 60, 40], [4, 2]),
  ];
  const door = load
    ? [
        drawBox([6, sillHeight - 30, -doorHeight], [w - 12, 30, doorHeight]),
        drawRack([45, sillHeight, 70 - w], w - 90, load),
      ]
    : [
        drawBox([6, sillHeight, -24], [w - 12, doorHeight, 24]),
        drawHandle([w * 0.18, h - 165, -24], { x: w * 0.64 }),
      ];
  const washer = [drawFeet({ w, d }, 26), drawBox([0, 26, 0], [w, h - 26, d], { front }), door];
  return hasStand ? [drawFrame({ w, h: 420, d }, [90, 390]), translateShapes([0, 420, 0], washer)] : washer;
}

function drawTabling(x, d, load) {
  return translateShapes(
    [x, 0, 0],
    [
      drawFrame({ w: 650, h: 810, d }, [180]),
      drawBox([0, 810, 0], [650, 50, d]),
      drawBox([0, 860, d - 20], [650, 120, 20]),
      drawRack([75, 860, 80], 500, load),
    ],
  );
}

export function drawHoodWasher({ w, h, d, brand, isOpen, hasTabling }) {
  const hoodBottom = isOpen ? 1290 : 865;
  const hoodHeight = h - 865;
  return [
    hasTabling && drawTabling(-655, d, 'plates'),
    drawLegs({ w, d }, 150),
    drawBox([0, 150, 0], [w, 710, d], {
      front: [renderGrid([0, 0, w, 240], [0, 1], '#8A919C', 4), renderVents([40, 600, w - 80, 60], [4, 3])],
    }),
    drawBox([30, 860, d - 110], [w - 60, hoodHeight, 110]),
    isOpen && drawRack([(w - 500) / 2, 860, 50], 500, 'plates'),
    drawBox([0, hoodBottom, 0], [w, hoodHeight, d - 80], { front: renderControls(w, brand) }),
    drawTube([-14, hoodBottom + 150, 0], [{ y: -30, z: -110 }, { x: w + 34 }, { y: 190, z: d - 60 }], 30, {
      color: brand.color,
    }),
    hasTabling && drawTabling(w + 5, d, 'glasses'),
  ];
}

export function drawConveyorWasher({ w, h, d, brand }) {
  const doorWidth = w / 2 - 50;
  const curtain = [
    renderRect([90, h - 1300, d - 180, 440], GLASS, 10),
    renderGrid([100, h - 1265, d - 200, 380], [8, 0], brand.color, 52),
  ];
  return [
    drawTabling(-655, d, 'plates'),
    drawLegs({ w, d }, 150),
    drawBox([0, 150, 0], [w, h - 150, d], {
      front: [renderControls(w, brand), renderVents([40, h - 300, w - 80, 80], [7, 3])],
      side: curtain,
    }),
    drawCylinder([w / 2, h, d / 2], 130, 90, { isOpen: true }),
    divideRange(2, 25, w - 25).map((x) => [
      drawBox([x - doorWidth / 2, 760, -24], [doorWidth, h - 890, 24]),
      drawHandle([x - doorWidth * 0.3, 860, -24], { x: doorWidth * 0.6 }, 30, brand.color),
    ]),
    drawTabling(w + 5, d, 'plates'),
  ];
}

/** Draws a water softener or filter cartridge with its head and hoses. */
export function drawWaterVessel({ w, h, brand, color }) {
  const radius = w / 2;
  return [
    drawTube([radius, h * 0.92, radius], [{ x: -w * 0.9 }, { y: -h * 0.5 }], 18, {
      color: BLUE,
      bendRadius: 70,
    }),
    drawCylinder([radius, 0, radius], radius + 4, h * 0.08, { color: IRON }),
    drawCylinder([radius, h * 0.08, radius], radius, h * 0.68, { color }),
    drawLathe(
      [radius, h * 0.76, radius],
      [1, 0.96, 0.86, 0.7, 0.45].map((factor) => radius * factor),
      h * 0.1,
      { color },
    ),
    drawCylinder([radius, h * 0.86, radius], radius * 0.5, h * 0.14, { color: brand.color }),
    drawTube([radius * 1.5, h * 0.92, radius], [{ x: w * 0.6 }, { y: -h * 0.5 }], 18, { bendRadius: 70 }),
    drawDecal('front', [radius * 1.42, h * 0.5, radius * 0.1], renderBadge(brand, [0, 0], w * 0.76)),
  ];
}
