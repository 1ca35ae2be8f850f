import { DARK_STEEL, getGradient, IRON, STEEL } from '../drawing/colors.js';
import { renderCircle, renderRing, renderWell } from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawBox, drawCylinder, drawLathe, drawTube } from '../drawing/solids.js';

export function drawPot({ w, h }) {
  const radius = w / 2;
  const drawGrip = (x, direction) =>
    drawTube([x, h * 0.8, radius - 50], [{ x: direction * 48 }, { z: 100 }, { x: -direction * 48 }], 13);
  return [
    drawGrip(6, -1),
    drawCylinder([radius, 0, radius], radius, h),
    drawCylinder([radius, h, radius], radius + 3, 3, { color: IRON }),
    drawCylinder([radius, h + 3, radius], radius + 7, 8, {
      top: renderRing([0, 0], radius * 0.86, DARK_STEEL, 2),
    }),
    drawTube([radius - 45, h + 14, radius], [{ y: 38 }, { x: 90 }, { y: -38 }], 12),
    drawGrip(w - 6, 1),
  ];
}

export function drawFryingPan({ w, h }) {
  const radius = w / 2;
  return [
    drawTube(
      [w - 12, h * 0.8, radius + 30],
      [
        { x: 50, y: 26, z: 20 },
        { x: 130, y: 20, z: 70 },
      ],
      22,
    ),
    drawLathe([radius, 0, radius], [radius * 0.8, radius * 0.93, radius], h, {
      top: [
        renderCircle([0, 0], radius - 5, getGradient('concave', '#3C4048')),
        renderCircle([12, 28], radius * 0.74, getGradient('top', IRON)),
      ],
    }),
  ];
}

export function drawGastronormPan({ w, h, d, isPerforated }) {
  const renderHoles = ([x, y, width, height]) =>
    isPerforated &&
    divideRange(Math.round(height / 24), y, y + height).map((holeY) =>
      divideRange(Math.round(width / 24), x, x + width).map((holeX) =>
        renderCircle([holeX, holeY], 4, '#4D535D'),
      ),
    );
  return [
    drawBox([16, 0, 16], [w - 32, h - 4, d - 32], {
      radius: 26,
      roundedFace: 'top',
      front: renderHoles([30, 20, w - 92, h - 34]),
    }),
    drawBox([0, h - 4, 0], [w, 4, d], {
      radius: 20,
      roundedFace: 'top',
      top: [
        renderWell([20, 20, w - 40, d - 40], h, STEEL),
        renderHoles([h * 1.3 + 20, h * 2.4 + 25, w - h * 1.3 - 50, Math.max(0, d - h * 2.4 - 55)]),
      ],
    }),
  ];
}
