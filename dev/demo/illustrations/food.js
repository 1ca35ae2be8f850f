/** Food and tableware that show an appliance's use and scale. */
import { AMBER, CRUST, getGradient, RED, shadeColor, WHITE } from '../drawing/colors.js';
import { renderCircle, renderGrid, renderWell } from '../drawing/decals.js';
import { addVectors, divideRange, listCirclePoints } from '../drawing/geometry.js';
import { drawCylinder, drawLathe, drawTube } from '../drawing/solids.js';

const DISH_COLORS = ['#C8492B', '#EBC04F', '#5C9E3F', '#8A4B2A', '#EE8A2E', '#EFE2BD'];
const BOTTLE_COLORS = ['#2F8A4A', '#8A4A1C', '#E0A526', '#B9303F', '#4FA6D6'];
const CAKE_COLORS = ['#5B3524', '#E895AC', '#EBCB6B', '#9CC27A'];

export function drawBurger(base) {
  return drawLathe(base, [54, 60, 55], 22, {
    color: '#7A4326',
    top: renderGrid([-38, -34, 76, 68], [4, 0], '#3D2012', 7),
  });
}

export function drawFriedEgg(base) {
  return [
    drawCylinder(base, 62, 4, { color: '#EDE9DF' }),
    drawLathe(addVectors(base, [4, 4, 0]), [25, 21, 10], 14, { color: AMBER }),
  ];
}

export function drawBottle(base, colorIndex) {
  const color = BOTTLE_COLORS[colorIndex % BOTTLE_COLORS.length];
  return [
    drawCylinder(base, 31, 35, { color }),
    drawCylinder(addVectors(base, [0, 35, 0]), 31, 60, { color: '#E9E1CC' }),
    drawLathe(addVectors(base, [0, 95, 0]), [31, 30, 15, 12, 13], 125, { color }),
  ];
}

export function drawCake(base, colorIndex) {
  const color = CAKE_COLORS[colorIndex % CAKE_COLORS.length];
  const berries = listCirclePoints(8, [0, 0], 60).map((point) => renderCircle(point, 12, RED));
  return [
    drawCylinder(base, 102, 5, { color: WHITE }),
    [color, '#F0E6D2', color].map((layerColor, index) =>
      drawCylinder(addVectors(base, [0, 5 + index * 24, 0]), 86, 24, {
        color: layerColor,
        top: index === 2 && berries,
      }),
    ),
  ];
}

export function drawPie(base) {
  return [
    drawLathe(base, [44, 58], 28),
    drawLathe(addVectors(base, [0, 28, 0]), [61, 55, 40, 16], 26, { color: CRUST }),
  ];
}

export function drawCup(base, color = WHITE) {
  return [
    drawTube(addVectors(base, [34, 48, 0]), [{ x: 26 }, { y: -28 }, { x: -32 }], 8, { color }),
    drawLathe(base, [22, 33, 38, 40], 60, {
      color,
      top: renderCircle([0, 0], 34, getGradient('concave', '#A9703F')),
    }),
  ];
}

/** Renders a filled gastronorm pan in a top face. */
export function renderFoodPan(area, colorIndex) {
  const [x, y, width, height] = area;
  const color = DISH_COLORS[colorIndex % DISH_COLORS.length];
  const pieces = divideRange(Math.floor(height / 42), y + 42, y + height - 12).map((pieceY, row) =>
    divideRange(Math.floor(width / 38), x + 24, x + width - 12).map((pieceX, column) => {
      const jitter = Math.sin(row * 7 + column * 13);
      return renderCircle(
        [pieceX + jitter * 6, pieceY - jitter * 6],
        13,
        shadeColor(color, jitter > 0 ? 1.2 : 0.82),
      );
    }),
  );
  return [renderWell(area, 13, color), pieces];
}
