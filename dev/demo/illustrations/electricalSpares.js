/** Spares are drawn at a nominal size, because every illustration is scaled to fill its frame. */
import {
  AMBER,
  BLUE,
  BRASS,
  COPPER,
  DARK_STEEL,
  getGradient,
  IRON,
  RED,
  STEEL,
  WHITE,
} from '../drawing/colors.js';
import {
  renderBadge,
  renderButtons,
  renderCircle,
  renderDisplay,
  renderGrid,
  renderRect,
  renderStroke,
} from '../drawing/decals.js';
import { divideRange, listCirclePoints } from '../drawing/geometry.js';
import {
  drawBox,
  drawCylinder,
  drawDecal,
  drawDisc,
  drawLathe,
  drawPrism,
  drawTube,
} from '../drawing/solids.js';

const drawTerminals = (positions, y, z) =>
  positions.map((x) => drawBox([x - 4, y, z], [8, 16, 2], { color: BRASS }));

/** Draws a sheathed element with `loopCount` hairpins on a mounting plate. */
export function drawElement({ loopCount, length = 300, color = DARK_STEEL }) {
  const width = (loopCount * 2 - 1) * 44;
  const moves = Array.from({ length: loopCount }, (_, index) => [
    { x: index === 0 ? -length : 50 - length },
    { z: -44 },
    { x: index === loopCount - 1 ? length : length - 50 },
    { z: -44 },
  ]);
  return [
    drawTube([length, 25, width], moves.flat().slice(0, -1), 11, { color, bendRadius: 26 }),
    drawBox([length, 0, -26], [6, 50, width + 52], { color: BRASS, radius: 16, roundedFace: 'side' }),
    [width, 0].map((z) => [
      drawTube([length + 12, 25, z], [{ x: 12 }], 16, { color: WHITE }),
      drawTube([length + 28, 25, z], [{ x: 22 }], 6),
    ]),
  ];
}

export function drawRingElement() {
  const drawCoil = (z, radius) => {
    const points = listCirclePoints(24, [0, 0], radius).map(([y, x]) => ({ x, y }));
    const moves = points
      .slice(1)
      .map(({ x, y }, index) => ({ x: x - points[index].x, y: y - points[index].y }));
    return drawTube([points[0].x, 110 + points[0].y, z], moves, 9, { color: '#565C66', bendRadius: 20 });
  };
  return [
    [-22, 22].map((x) => drawTube([x, 214, 0], [{ z: 85 }], 7, { color: BRASS })),
    [44, 24, 4].map((z) => drawCoil(z, 100)),
    drawBox([-48, 192, -6], [96, 40, 4], {
      radius: 8,
      front: [14, 82].map((x) => renderCircle([x, 20], 5, IRON)),
    }),
  ];
}

/** Draws a capillary thermostat. A safety limiter has a reset button in place of the spindle. */
export function drawThermostat({ brand, isLimiter }) {
  const coil = [0, 1, 2].flatMap(() => [{ x: 62 }, { y: 62 }, { x: -56, z: -5 }, { y: -62 }]);
  return [
    drawTerminals([14, 32, 50], 56, 30),
    drawBox([0, 0, 14], [64, 56, 32], { color: isLimiter ? IRON : '#E2DAC6', radius: 5 }),
    drawBox([-3, 0, 0], [70, 58, 14], {
      radius: 4,
      front: [renderBadge(brand, [35, 10], 40), [10, 60].map((x) => renderCircle([x, 31], 3, IRON))],
    }),
    drawDisc([32, 27, -5], 10, 5, { color: BRASS }),
    isLimiter ? drawDisc([32, 27, -14], 7, 9, { color: RED }) : drawDisc([32, 27, -34], 4, 29),
    drawTube([66, 20, 30], [{ x: 22 }, ...coil, { y: -18, z: -70 }, { x: -20 }], 2.6, {
      color: COPPER,
      bendRadius: 40,
    }),
    drawTube([0, 2, -55], [{ x: 92 }], 9, { color: isLimiter ? STEEL : COPPER }),
  ];
}

export function drawController({ brand }) {
  const front = [
    renderDisplay([6, 6, 50, 26], '3.0°'),
    renderButtons([64, 13], 3, [WHITE, WHITE]),
    renderBadge(brand, [69, 27], 20),
  ];
  return [
    drawBox([8, 6, 60], [68, 22, 10], { color: '#3E9B5F' }),
    drawBox([4, 3, 6], [76, 31, 56], {
      color: DARK_STEEL,
      top: [renderRect([12, 10, 52, 34], '#FFFFFF', 2), renderGrid([17, 15, 42, 24], [0, 4], IRON, 1)],
    }),
    drawBox([0, 0, 0], [84, 38, 6], { color: IRON, radius: 4, front }),
  ];
}

export function drawCircuitBoard({ color }) {
  const tracks = divideRange(9, 20, 130).map((y, index) =>
    renderStroke(`M12 ${y}h${40 + index * 9}l10 -8H188`, '#E7D48A', 0.9),
  );
  return [
    drawBox([0, 0, 0], [200, 3, 140], { color, radius: 6, roundedFace: 'top', top: tracks }),
    divideRange(4, 12, 140).map((x) => drawBox([x - 13, 3, 100], [26, 22, 28], { color: IRON })),
    drawBox([150, 3, 84], [40, 32, 44], { color: AMBER }),
    drawBox([30, 3, 44], [40, 4, 36], { color: IRON }),
    divideRange(3, 95, 165).map((x) =>
      drawCylinder([x, 3, 56], 8, 22, { color: BLUE, top: renderCircle([0, 0], 6, STEEL) }),
    ),
    divideRange(4, 10, 190).map((x) =>
      drawBox([x - 18, 3, 6], [36, 12, 12], {
        color: WHITE,
        front: renderGrid([3, 4, 30, 4], [5, 0], IRON, 3),
      }),
    ),
  ];
}

export function drawPump({ brand, color, motorLength }) {
  const bolts = listCirclePoints(6, [0, 0], 45).map((point) => renderCircle(point, 3.5, STEEL));
  return [
    drawBox([-45, 0, 40], [90, 10, motorLength - 10]),
    drawDisc([0, 56, 36], 47, motorLength, { color }),
    drawDecal('side', [47, 66, 36], renderBadge(brand, [motorLength * 0.56, 8], motorLength * 0.66)),
    drawBox([-22, 98, 60], [44, 18, 44], { color: WHITE, radius: 4 }),
    drawDisc([0, 56, 0], 55, 36, { color: IRON, front: bolts }),
    drawCylinder([-22, 102, 18], 16, 42, { color: IRON, isOpen: true }),
    drawDisc([0, 56, -40], 22, 40, { color: '#454A54', front: renderCircle([0, 0], 16, '#101216') }),
  ];
}

export function drawSolenoidValve({ color }) {
  return [
    drawBox([-46, 2, 2], [30, 32, 32], { color: BRASS, radius: 16, roundedFace: 'side' }),
    drawBox([-20, 0, 0], [48, 36, 36], { color, radius: 6 }),
    drawBox([28, 7, 7], [34, 22, 22], {
      color,
      radius: 11,
      roundedFace: 'side',
      side: renderCircle([11, 11], 7, IRON),
    }),
    drawCylinder([4, 36, 18], 12, 6),
    drawBox([-15, 42, 0], [38, 38, 36], {
      color: color === BRASS ? IRON : BLUE,
      radius: 8,
      roundedFace: 'top',
      front: renderDisplay([7, 12, 24, 10], '230V', WHITE),
    }),
    drawTerminals([-4, 12], 80, 18),
  ];
}

export function drawFanMotor({ bladeCount, color }) {
  const blades = divideRange(bladeCount, 0, 2 * Math.PI).map((angle) => {
    const outline = listCirclePoints(56, [0, 0], 1).map(([along, across]) => {
      const [radius, sweep] = [62 + along * 48, angle + (across * 2.5) / bladeCount + along * 0.25];
      return [radius * Math.cos(sweep), 115 + radius * Math.sin(sweep)];
    });
    return drawPrism('front', outline, [0, 3], color);
  });
  return [
    drawBox([-60, 0, 20], [120, 6, 90]),
    drawBox([-24, 6, 60], [48, 80, 6]),
    drawDisc([0, 115, 24], 52, 95, { color: DARK_STEEL }),
    blades,
    drawDisc([0, 115, -10], 24, 10, { color, front: renderCircle([0, 0], 8, BRASS) }),
  ];
}

export function drawLamp({ color }) {
  const radii = divideRange(26, -0.88, 1).map((position) => 30 * Math.sqrt(1 - position ** 2));
  return [
    drawLathe([0, 0, 0], [4, 10], 6, { color: IRON }),
    drawLathe([0, 6, 0], [12, 14, 12, 14, 12, 14, 12, 14], 22, { color: BRASS }),
    drawLathe([0, 28, 0], [13, 14, 17], 12, { color }),
    drawLathe([0, 40, 0], radii, 54, { color }),
    drawDecal(
      'front',
      [0, 68, 0],
      [
        renderCircle([0, 0], 26, getGradient('glow', '#FFFFFF')),
        renderStroke('M-4 28L-10 0l5 -5l5 5l5 -5l5 5L4 28', '#B8651B', 1.2),
      ],
    ),
  ];
}
