import { AMBER, BLUE, DARK_STEEL, getGradient, GREEN, ICE, IRON, RED, WHITE } from '../drawing/colors.js';
import {
  renderBadge,
  renderButtons,
  renderCircle,
  renderDisplay,
  renderGrid,
  renderRect,
  renderRing,
  renderStroke,
} from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawFeet, drawKnob } from '../drawing/parts.js';
import { drawBox, drawCylinder, drawDecal, drawLathe, drawTube } from '../drawing/solids.js';
import { drawCup } from './food.js';

const COFFEE_COLOR = '#4A2A18';
const CLEAR_COLOR = '#C5D6E0';

function drawDripTray(origin, [width, height, depth], color) {
  const area = [14, 14, width - 28, depth - 28];
  return drawBox(origin, [width, height, depth], {
    color,
    top: [renderRect(area, IRON, 6), renderGrid(area, [Math.round(width / 18), 0], '#D5DAE1', 7)],
  });
}

function drawTap([x, y, z]) {
  return [
    drawTube([x, y, z], [{ z: -62 }, { y: -48 }], 24),
    drawBox([x - 11, y + 8, z - 66], [22, 58, 14], { color: RED, radius: 8 }),
  ];
}

export function drawEspressoMachine({ w, h, d, brand, groupCount, color = brand.color }) {
  const [headBottom, headHeight] = [h * 0.6, h * 0.3];
  const groups = divideRange(groupCount, 90, w - 90);
  const gauge = [
    renderCircle([w * 0.44, 150], 28, '#FFFFFF'),
    renderRing([w * 0.44, 150], 28, DARK_STEEL, 6),
    renderStroke(`M${w * 0.44} 150l12 -15`, RED, 4),
  ];
  const fascia = [
    renderRect([22, 26, w - 44, headHeight - 46], getGradient('front', IRON), 12),
    renderBadge(brand, [w / 2, 52], 130),
    groups.map((x) => renderButtons([x - 43, headHeight - 50], 9, [ICE, ICE, ICE, WHITE])),
  ];
  const drawWand = (x, direction) =>
    drawTube([x, headBottom, 110], [{ y: -50 }, { x: direction * 40, y: -130, z: -80 }], 11);
  return [
    drawFeet({ w, d }, 35),
    drawBox([0, 35, 190], [w, headBottom - 25, d - 190], {
      color,
      front: [
        renderRect([10, 0, w - 20, headBottom - 25], getGradient('front', '#AEB5BF')),
        groupCount === 2 && gauge,
      ],
    }),
    drawDripTray([0, 35, 0], [w, 60, 190], color),
    drawWand(45, -1),
    groups.map((x) => [
      drawCup([x, 95, 95]),
      drawTube([x, 158, 95], [{ y: headBottom - 250 }], 5, { color: '#8A5429' }),
      drawLathe([x, headBottom - 105, 100], [14, 38, 40, 40, 46, 46], 105),
      drawTube([x, headBottom - 66, 55], [{ x: -20, y: -8, z: -115 }], 26, { color: IRON }),
    ]),
    drawWand(w - 40, 1),
    drawBox([0, headBottom, 70], [w, headHeight, d - 70], {
      color,
      radius: 22,
      roundedFace: 'side',
      front: fascia,
      top: renderRect([25, 30, w - 50, d - 130], getGradient('top', '#AEB5BF'), 10),
    }),
    [62, w - 62].map((x) => drawKnob([x, headBottom + headHeight * 0.5, 70], 20)),
    divideRange(groupCount * 2, 50, w - 70).map((x) =>
      drawLathe([x, h * 0.9, d * 0.5], [42, 42, 41, 40, 38, 36, 33, 29, 23], h * 0.1, { color: WHITE }),
    ),
  ];
}

export function drawGrinder({ w, h, d, brand, color }) {
  const getCenter = (y) => [w / 2, y, d * 0.62];
  return [
    drawBox([0, 0, d * 0.28], [w, h * 0.6, d * 0.72], {
      color,
      radius: 36,
      roundedFace: 'top',
      front: [
        renderDisplay([w * 0.22, 24, w * 0.56, 52], '18.0'),
        renderBadge(brand, [w / 2, h * 0.49], w * 0.55),
      ],
    }),
    drawDripTray([10, 0, 0], [w - 20, 22, d * 0.3], IRON),
    drawLathe([w / 2, h * 0.25, d * 0.14], [24, 36, 38], 40, { top: renderCircle([0, 0], 32, COFFEE_COLOR) }),
    drawTube([w / 2, h * 0.29, d * 0.04], [{ y: -8, z: -110 }], 24, { color: IRON }),
    drawLathe([w / 2, h * 0.37, d * 0.2], [14, 28, 28], 55),
    drawCylinder(getCenter(h * 0.6), w * 0.34, h * 0.05),
    drawLathe(getCenter(h * 0.65), [w * 0.2, w * 0.44, w * 0.48], h * 0.2, { color: COFFEE_COLOR }),
    drawLathe(getCenter(h * 0.85), [w * 0.48, w * 0.5], h * 0.12, { color: CLEAR_COLOR }),
    drawCylinder(getCenter(h * 0.97), w * 0.52, h * 0.03, { color: IRON }),
  ];
}

function drawCoffeeJug([x, y, z]) {
  return [
    drawCylinder([x, y, z], 78, 8, { color: IRON }),
    drawLathe([x, y + 8, z], [62, 76, 83, 84, 80], 75, { color: COFFEE_COLOR }),
    drawLathe([x, y + 83, z], [80, 72, 60, 48], 42, { color: CLEAR_COLOR }),
    drawLathe([x, y + 125, z], [48, 54], 28, { color: IRON, isOpen: true }),
    drawTube([x + 46, y + 138, z - 20], [{ x: 75, z: -25 }, { y: -100 }], 18, { color: IRON }),
  ];
}

export function drawFilterBrewer({ w, h, d, brand }) {
  return [
    drawBox([0, 0, 0], [w, 50, d], { color: IRON }),
    drawBox([0, 50, d * 0.58], [w, h - 140, d * 0.42]),
    drawCoffeeJug([w / 2, 50, d * 0.27]),
    drawLathe([w / 2, h - 185, d * 0.27], [44, 76, 82], 95),
    drawBox([0, h - 90, 0], [w, 90, d], {
      front: [renderBadge(brand, [66, 45], 105), renderButtons([w - 58, 45], 9, [RED, AMBER])],
    }),
    drawCoffeeJug([w / 2, h, d * 0.32]),
  ];
}

export function drawWaterBoiler({ w, h, d, brand, color, tapCount = 1 }) {
  const front = [
    renderRect([w * 0.12, 24, w * 0.76, h * 0.36], getGradient('front', IRON), 14),
    renderBadge(brand, [w / 2, 62], 130),
    renderDisplay([w / 2 - 55, 100, 110, 58], '96°'),
    renderButtons([w / 2 - 13, h * 0.34], 8, [GREEN, BLUE]),
  ];
  return [
    drawBox([0, 0, 130], [w, h, d - 130], { color, radius: 22, roundedFace: 'top', front }),
    drawDripTray([8, 0, 0], [w - 16, 36, 130], IRON),
    divideRange(tapCount, 0, w).map((x) => [drawCup([x, 36, 65]), drawTap([x, h * 0.38, 130])]),
  ];
}

/** Draws a lidded round vessel: a tea urn with `hasTap`, otherwise a soup kettle. */
export function drawUrn({ w, h, brand, color, hasTap }) {
  const radius = w / 2;
  const bulge = hasTap ? 0 : 0.2;
  const radii = divideRange(18, 0, Math.PI).map((angle) => radius * (1 - bulge + bulge * Math.sin(angle)));
  const drawGrip = (x, direction) =>
    drawTube([x, h * 0.66, radius - 45], [{ x: direction * 45 }, { z: 90 }, { x: -direction * 45 }], 16, {
      color: IRON,
    });
  return [
    drawGrip(10, -1),
    drawCylinder([radius, 0, radius], radii[0] + 4, h * 0.12, { color: IRON }),
    drawLathe([radius, h * 0.12, radius], radii, h * 0.68, { color }),
    drawLathe(
      [radius, h * 0.8, radius],
      [1.04, 1.04, 0.9, 0.66, 0.25].map((factor) => radii[0] * factor),
      h * 0.11,
    ),
    drawLathe([radius, h * 0.91, radius], [12, 14, 26, 22], h * 0.09, { color: IRON }),
    drawGrip(w - 6, 1),
    drawDecal('front', [radius * 1.25, h * 0.56, 0], renderBadge(brand, [0, 0], w * 0.44)),
    hasTap ? drawTap([radius * 1.2, h * 0.26, 4]) : drawKnob([radius * 1.25, h * 0.3, 10], 20, brand.color),
  ];
}
