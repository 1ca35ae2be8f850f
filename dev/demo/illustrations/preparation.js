import { DARK_STEEL, getGradient, GREEN, IRON, RED, STEEL, WHITE } from '../drawing/colors.js';
import {
  renderBadge,
  renderButtons,
  renderCircle,
  renderDisplay,
  renderRect,
  renderReflection,
  renderRing,
  renderVents,
} from '../drawing/decals.js';
import { listCirclePoints } from '../drawing/geometry.js';
import { drawFeet, drawKnob } from '../drawing/parts.js';
import { drawBox, drawCylinder, drawDecal, drawDisc, drawLathe, drawTube } from '../drawing/solids.js';

const CLEAR_COLOR = '#C3D9E6';
const ROUND_BOWL_PROFILE = [0.45, 0.68, 0.82, 0.91, 0.96, 0.99, 1, 1, 1, 1, 1];

/** Draws a planetary mixer, or with `isSpiral` a dough mixer with a flat-bottomed bowl. */
export function drawMixer({ w, h, d, brand, color = WHITE, isSpiral }) {
  const radius = w * 0.44;
  const [x, z] = [w / 2, d * 0.32];
  const [bowlBottom, rimHeight, headBottom] = [h * (isSpiral ? 0.09 : 0.16), h * 0.5, h * 0.73];
  const profile = isSpiral ? [0.94, 1, 1, 1, 1] : ROUND_BOWL_PROFILE;
  const headFront = [
    renderBadge(brand, [w * 0.27, h * 0.09], w * 0.36),
    renderButtons([w * 0.27 - w * 0.056, h * 0.18], w * 0.035, [GREEN, RED]),
  ];
  return [
    drawBox([0, 0, 0], [w, h * 0.08, d], { color, radius: w * 0.2, roundedFace: 'top' }),
    drawBox([w * 0.24, h * 0.08, d * 0.64], [w * 0.52, h * 0.7, d * 0.34], {
      color,
      radius: w * 0.08,
      roundedFace: 'top',
    }),
    drawLathe(
      [x, bowlBottom, z],
      profile.map((factor) => radius * factor),
      rimHeight - bowlBottom,
    ),
    drawCylinder([x, rimHeight, z], radius * 1.04, h * 0.012, {
      top: [
        renderCircle([0, 0], radius * 0.97, getGradient('concave', STEEL)),
        renderCircle([radius * 0.1, radius * 0.24], radius * 0.68, getGradient('front', '#E5CF9F')),
      ],
    }),
    drawTube(
      [x, headBottom, z],
      [
        { y: -h * 0.11 },
        { x: w * 0.13, y: -h * 0.04 },
        { x: -w * 0.24, y: -h * 0.05 },
        { x: w * 0.12, y: -h * 0.035 },
      ],
      w * 0.045,
    ),
    listCirclePoints(14, [0, 0], radius).map(([offsetX, offsetZ]) =>
      drawTube(
        [x + offsetX, rimHeight + h * 0.012, z + offsetZ],
        [{ y: h * 0.13 }, { x: -offsetX * 0.6, y: h * 0.06, z: -offsetZ * 0.6 }],
        w * 0.011,
        { bendRadius: 40 },
      ),
    ),
    drawCylinder([x, headBottom - h * 0.05, z], w * 0.19, h * 0.06),
    drawBox([w * 0.23, headBottom, d * 0.1], [w * 0.54, h * 0.27, d * 0.9], {
      color,
      radius: w * 0.12,
      front: headFront,
      side: renderVents([d * 0.5, h * 0.1, d * 0.3, h * 0.08], [1, 4]),
    }),
    !isSpiral &&
      drawTube([w * 0.77, h * 0.56, d * 0.8], [{ x: w * 0.14 }, { y: h * 0.12, z: -d * 0.16 }], w * 0.04, {
        color: IRON,
      }),
  ];
}

export function drawSlicer({ w, h, d, brand, color = STEEL }) {
  const radius = h * 0.39;
  const centre = [w * 0.6, h - radius, d * 0.5];
  const blade = [
    renderRing([0, 0], radius * 0.88, '#F4F6F9', radius * 0.07),
    renderCircle([0, 0], radius * 0.7, getGradient('convex', STEEL)),
    renderCircle([0, 0], radius * 0.12, IRON),
  ];
  return [
    drawFeet({ w, d }, 20),
    drawBox([0, 20, 0], [w, h * 0.2, d], {
      color,
      radius: 50,
      roundedFace: 'top',
      front: [
        renderBadge(brand, [w * 0.26, h * 0.1], 125),
        renderButtons([w * 0.5, h * 0.1], 10, [GREEN, RED]),
      ],
    }),
    drawDisc([centre[0], centre[1] - 20, d * 0.55], radius * 0.62, d * 0.4, { color }),
    drawDisc([centre[0], centre[1], centre[2] + 6], radius * 1.04, 26, { color }),
    drawDisc(centre, radius * 0.94, 6, { front: blade }),
    drawBox([w * 0.56, h - 25, d * 0.44], [80, 55, 70], { color: IRON, radius: 14 }),
    drawBox([w * 0.03, h * 0.25, d * 0.45], [w * 0.33, h * 0.56, 14], { radius: 22 }),
    drawBox([w * 0.14, h * 0.32, d * 0.02], [w * 0.42, 12, d * 0.42]),
    drawDisc([w * 0.34, h * 0.35 + 54, d * 0.08], 54, d * 0.34, {
      color: '#B5574B',
      front: [renderCircle([0, 0], 49, '#F5D9CE'), renderCircle([2, 2], 42, '#E8968F')],
    }),
    drawBox([w * 0.55, h * 0.32, d * 0.02], [10, h * 0.2, d * 0.4]),
    drawTube([w * 0.57, h * 0.44, d * 0.1], [{ x: 70, z: -30 }], 28, { color: IRON }),
    drawKnob([w * 0.78, 20 + h * 0.1, 0], 22),
  ];
}

/** Draws a motor base under a clear jug: a tapered blender, or with `hasFeedTube` a food processor. */
export function drawBlender({ w, h, d, brand, color, contentsColor, hasFeedTube }) {
  const baseHeight = h * 0.38;
  const [lowerRadius, middleRadius, upperRadius] = (hasFeedTube ? [0.46, 0.46, 0.46] : [0.26, 0.35, 0.4]).map(
    (factor) => w * factor,
  );
  const jugHeight = h * (hasFeedTube ? 0.32 : 0.5);
  const getCenter = (fraction) => [w / 2, baseHeight + 14 + jugHeight * fraction, d / 2];
  return [
    drawBox([0, 0, 0], [w, baseHeight, d], {
      color,
      radius: 36,
      roundedFace: 'top',
      front: [
        renderBadge(brand, [w / 2, baseHeight * 0.22], w * 0.55),
        hasFeedTube && renderButtons([w / 2 - 45, baseHeight * 0.62], 14, [GREEN, IRON, RED]),
      ],
    }),
    !hasFeedTube && drawKnob([w / 2, baseHeight * 0.38, 0], 26, DARK_STEEL),
    drawCylinder([w / 2, baseHeight, d / 2], lowerRadius + 8, 14, { color: IRON }),
    drawLathe(getCenter(0), [lowerRadius, middleRadius], jugHeight * 0.62, { color: contentsColor }),
    drawLathe(getCenter(0.62), [middleRadius, upperRadius], jugHeight * 0.38, { color: CLEAR_COLOR }),
    drawTube(
      [w / 2 + upperRadius, baseHeight + jugHeight * 0.92, d / 2],
      [{ x: 58 }, { x: -8, y: -jugHeight * 0.6 }, { x: lowerRadius - upperRadius - 38 }],
      19,
      { color: IRON },
    ),
    drawCylinder(getCenter(1), upperRadius + 4, 16, { color: IRON }),
    drawCylinder(getCenter(1.08), w * 0.17, h * (hasFeedTube ? 0.24 : 0.04), {
      color: CLEAR_COLOR,
      isOpen: hasFeedTube,
    }),
  ];
}

export function drawStickBlender({ w, h, brand }) {
  const getCenter = (fraction) => [w / 2, h * fraction, w / 2];
  return [
    drawLathe(getCenter(0), [52, 50, 42, 18], h * 0.08),
    drawCylinder(getCenter(0.08), 16, h * 0.44),
    drawLathe(getCenter(0.52), [22, 36, 46], h * 0.08, { color: IRON }),
    drawLathe(getCenter(0.6), [48, 58, 62, 62, 60], h * 0.28, { color: brand.color }),
    drawLathe(getCenter(0.88), [60, 54, 36], h * 0.05, { color: IRON }),
    drawTube(getCenter(0.93), [{ y: h * 0.07 }, { x: 125 }, { y: -h * 0.26 }, { x: -62, y: -20 }], 30, {
      color: IRON,
    }),
    drawDecal(
      'front',
      [w / 2 + 24, h * 0.78, w / 2 - 55],
      [renderBadge(brand, [0, 0], 108), renderButtons([-16, 48], 10, [WHITE, RED])],
    ),
  ];
}

export function drawVacuumPacker({ w, h, d, brand }) {
  const height = h * 0.78;
  const lidArea = [40, 40, w - 100, d - 100];
  const pouch = [
    renderRect([w * 0.24, d * 0.24, w * 0.48, d * 0.5], '#E6EEF3', 10),
    renderRect([w * 0.31, d * 0.33, w * 0.34, d * 0.32], '#C2473F', 50),
  ];
  return [
    drawFeet({ w, d }, 20),
    drawBox([0, 20, 0], [w, height, d], {
      front: [
        renderRect([24, height * 0.36, w - 48, height * 0.46], getGradient('front', IRON), 12),
        renderBadge(brand, [w / 2, height * 0.18], 140),
        renderDisplay([48, height * 0.48, 120, 60], '99%'),
        renderButtons([w - 160, height * 0.59], 15, [WHITE, GREEN, RED]),
      ],
      side: renderVents([d * 0.2, height * 0.5, d * 0.6, 80], [3, 5]),
    }),
    drawBox([10, height + 20, 10], [w - 20, h - height - 20, d - 20], {
      color: '#8FB4CC',
      radius: 44,
      roundedFace: 'top',
      top: [renderRect(lidArea, '#53748C', 30), pouch, renderReflection(lidArea)],
    }),
  ];
}

export function drawScale({ w, h, d, brand }) {
  const front = [
    renderDisplay([w * 0.36, h * 0.1, w * 0.36, h * 0.36], '1.250', GREEN),
    renderBadge(brand, [w * 0.2, h * 0.28], w * 0.24),
    renderButtons([w * 0.79, h * 0.28], 7, [WHITE, RED]),
  ];
  return [
    drawFeet({ w, d }, h * 0.12),
    drawBox([0, h * 0.12, 0], [w, h * 0.58, d], { color: WHITE, radius: 18, roundedFace: 'top', front }),
    drawCylinder([w / 2, h * 0.7, d / 2], w * 0.3, h * 0.18, { color: IRON }),
    drawBox([0, h * 0.88, 20], [w, h * 0.12, d - 20], { radius: 18, roundedFace: 'top' }),
    drawLathe(
      [w / 2, h, d / 2],
      ROUND_BOWL_PROFILE.slice(0, 7).map((factor) => factor * w * 0.4),
      85,
      { isOpen: true, top: renderCircle([8, 20], w * 0.3, '#F4ECD9') },
    ),
  ];
}
