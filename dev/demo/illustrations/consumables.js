import { BRASS, DARK_STEEL, WHITE } from '../drawing/colors.js';
import { renderBadge, renderRect } from '../drawing/decals.js';
import { drawBox, drawCylinder, drawTube } from '../drawing/solids.js';
import { renderText } from '../drawing/text.js';

const HOSE_YELLOW = '#E3B61C';

function renderLabel({ w, brand, color, label }, faceHeight) {
  return [
    renderRect([w * 0.1, faceHeight * 0.2, w * 0.8, faceHeight * 0.64], '#FFFFFF', 8),
    renderBadge(brand, [w / 2, faceHeight * 0.37], w * 0.56),
    renderRect([w * 0.1, faceHeight * 0.54, w * 0.8, faceHeight * 0.22], color),
    renderText(label, [w / 2, faceHeight * 0.65], w * 0.1, '#FFFFFF'),
  ];
}

export function drawJerrycan(parameters) {
  const { w, h, d, color } = parameters;
  const bodyHeight = h * 0.84;
  return [
    drawBox([0, 0, 0], [w, bodyHeight, d], {
      color: WHITE,
      radius: 18,
      front: renderLabel(parameters, bodyHeight),
    }),
    drawCylinder([w * 0.22, bodyHeight, d / 2], 24, h * 0.1, { color }),
    drawTube([w * 0.46, bodyHeight, d / 2], [{ y: h * 0.13 }, { x: w * 0.4 }, { y: -h * 0.13 }], 18, {
      color: WHITE,
    }),
  ];
}

export function drawTub(parameters) {
  const { w, h, d, color } = parameters;
  const bodyHeight = h - 20;
  return [
    drawBox([0, 0, 0], [w, bodyHeight, d], { color: WHITE, front: renderLabel(parameters, bodyHeight) }),
    drawBox([-8, bodyHeight, -8], [w + 16, 20, d + 16], { color, radius: 16, roundedFace: 'top' }),
  ];
}

export function drawGasHose() {
  const loop = [
    { y: -170 },
    { x: 330 },
    { y: 290 },
    { x: -270, z: -30 },
    { y: -290 },
    { x: 380, z: -30 },
    { y: 150 },
  ];
  const drawCoupling = ([x, y, z]) => [
    drawCylinder([x, y, z], 20, 46, { color: DARK_STEEL }),
    drawCylinder([x, y + 46, z], 26, 34, { color: BRASS }),
    drawCylinder([x, y + 80, z], 16, 26, { color: BRASS }),
  ];
  return [
    drawTube([0, 170, 60], loop, 30, { color: HOSE_YELLOW, bendRadius: 130 }),
    drawCoupling([0, 160, 60]),
    drawCoupling([440, 140, 0]),
  ];
}
