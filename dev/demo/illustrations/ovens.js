import { AMBER, BLUE, CRUST, getGradient, GLASS, GREEN, IRON, RED, STEEL } from '../drawing/colors.js';
import {
  renderBadge,
  renderCircle,
  renderDisplay,
  renderFrame,
  renderRect,
  renderReflection,
  renderVents,
} from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawFeet, drawFrame, drawHandle, drawKnob } from '../drawing/parts.js';
import { drawBox, drawCylinder, drawLathe, translateShapes } from '../drawing/solids.js';
import { renderText } from '../drawing/text.js';

const FOOT_HEIGHT = 30;
const STAND_HEIGHT = 700;

/** Renders a lit oven cavity with `trayCount` trays of bread. */
export function renderOvenWindow(area, trayCount) {
  const [x, y, width, height] = area;
  const loafHeight = Math.min(40, (height / trayCount) * 0.4);
  const trays = divideRange(trayCount, y + height * 0.1, y + height * 0.98).map((trayY) => [
    divideRange(Math.floor(width / 100), x + width * 0.1, x + width * 0.9).map((loafX) =>
      renderRect(
        [loafX - 34, trayY - loafHeight, 68, loafHeight + 6],
        getGradient('top', CRUST),
        loafHeight / 2,
      ),
    ),
    renderRect([x + width * 0.06, trayY, width * 0.88, 9], getGradient('front', STEEL), 3),
  ]);
  return [
    renderRect(area, '#33200F', 16),
    renderRect(area, getGradient('glow', '#E08A26'), 0, 0.85),
    trays,
    renderReflection(area),
    renderFrame(area, GLASS, 14, 16),
  ];
}

function drawCabinet({ w, h, d, color }, front) {
  const side = renderVents([d * 0.5, h * 0.12, d * 0.38, Math.min(110, h * 0.25)], [3, 5], '#4D535D');
  return [
    drawFeet({ w, d }, FOOT_HEIGHT),
    drawBox([0, FOOT_HEIGHT, 0], [w, h - FOOT_HEIGHT, d], { color, front, side }),
  ];
}

function addStand({ w, d, hasStand }, oven) {
  if (!hasStand) return oven;
  return [
    drawFrame({ w, h: STAND_HEIGHT, d }, [130, 320, 490, STAND_HEIGHT - 30]),
    translateShapes([0, STAND_HEIGHT, 0], oven),
  ];
}

function renderTouchscreen([x, y, width]) {
  return [
    renderRect([x, y, width, width * 1.7], getGradient('front', '#1F3554'), 8),
    renderText('180°', [x + width / 2, y + width * 0.34], width * 0.36, '#FFFFFF'),
    [AMBER, BLUE, STEEL].map((color, index) => {
      const renderBar = (length, opacity) =>
        renderRect(
          [x + width * 0.12, y + width * (0.78 + index * 0.28), width * length, width * 0.14],
          color,
          width * 0.07,
          opacity,
        );
      return [renderBar(0.76, 0.25), renderBar(0.62 - index * 0.16, 1)];
    }),
  ];
}

export function drawCombiOven(parameters) {
  const { w, h, d, brand, trayCount } = parameters;
  const panelWidth = w * 0.22;
  const [doorWidth, doorHeight] = [w - panelWidth - 40, h - 150];
  const doorFront = [
    renderRect([14, 14, doorWidth - 28, doorHeight - 28], getGradient('front', GLASS), 14),
    renderOvenWindow([95, 60, doorWidth - 150, doorHeight - 120], trayCount),
  ];
  return addStand(parameters, [
    drawCabinet(parameters, [
      renderRect([16, 26, panelWidth - 10, doorHeight], getGradient('front', GLASS), 12),
      renderTouchscreen([32, 60, panelWidth - 46]),
      renderBadge(brand, [panelWidth / 2 + 14, h - 76], panelWidth * 0.9),
      renderVents([panelWidth + 50, h - 88, doorWidth - 50, 36], [5, 2]),
    ]),
    [0.2, 0.38].map((fraction) => drawCylinder([w * fraction, h, d * 0.8], 32, 50, { isOpen: true })),
    drawKnob([panelWidth / 2 + 10, h - 70 - panelWidth * 1.75, 0], panelWidth * 0.17, brand.color),
    drawBox([panelWidth + 24, 124, -28], [doorWidth, doorHeight, 28], { radius: 14, front: doorFront }),
    drawHandle([panelWidth + 84, 124 + doorHeight * 0.3, -28], { y: doorHeight * 0.4 }, 26),
  ]);
}

export function drawConvectionOven(parameters) {
  const { w, h, brand, trayCount, doorCount = 1 } = parameters;
  const [doorWidth, doorHeight] = [(w - 30) / doorCount - 8, h - 160];
  const doorFront = renderOvenWindow([doorWidth * 0.11, 85, doorWidth * 0.78, doorHeight - 125], trayCount);
  return addStand(parameters, [
    drawCabinet(parameters, [
      renderBadge(brand, [w * 0.17, h - 85], w * 0.22),
      renderDisplay([w * 0.52 - 50, h - 107, 100, 44], '175°', AMBER),
    ]),
    [0.74, 0.89].map((fraction) => drawKnob([w * fraction, 85, 0], 24, brand.color)),
    divideRange(doorCount, 15, w - 15).map((x) => [
      drawBox([x - doorWidth / 2, 142, -22], [doorWidth, doorHeight, 22], {
        color: doorCount > 1 ? STEEL : GLASS,
        radius: 10,
        front: doorFront,
      }),
      drawHandle([x - doorWidth * 0.38, h - 52, -22], { x: doorWidth * 0.76 }, 20),
    ]),
  ]);
}

export function drawDeckOven(parameters) {
  const { w, h, brand, deckCount } = parameters;
  const deckHeight = (h - 110) / deckCount;
  const [doorWidth, doorHeight] = [w * 0.74, deckHeight - 26];
  const windowArea = [doorWidth * 0.1, doorHeight * 0.36, doorWidth * 0.8, doorHeight * 0.48];
  const pizzas = divideRange(2, doorWidth * 0.12, doorWidth * 0.88).map((x) => [
    renderRect([x - doorWidth * 0.16, doorHeight * 0.67, doorWidth * 0.32, doorHeight * 0.1], '#F0BE6E', 12),
    renderRect([x - doorWidth * 0.135, doorHeight * 0.66, doorWidth * 0.27, doorHeight * 0.05], RED, 8),
  ]);
  return addStand(parameters, [
    drawCabinet(parameters, [
      renderRect([0, 0, w, 66], getGradient('front', IRON)),
      renderBadge(brand, [w / 2, 33], 170),
    ]),
    divideRange(deckCount, 40, h - 70).map((y) => [
      drawBox([24, y - doorHeight / 2, -24], [doorWidth, doorHeight, 24], {
        front: [renderOvenWindow(windowArea, 0), pizzas],
      }),
      drawHandle([24 + doorWidth * 0.1, y + doorHeight * 0.36, -24], { x: doorWidth * 0.8 }, 20, IRON),
      [-0.2, 0.2].map((offset) =>
        drawKnob([w * 0.89, y + deckHeight * offset, 0], Math.min(26, deckHeight * 0.12)),
      ),
    ]),
  ]);
}

export function drawDomeOven({ w, h, brand }) {
  const radius = w / 2;
  const hearthHeight = h * 0.48;
  const domeRadii = divideRange(28, 0, 1).map((fraction) => (radius - 30) * Math.sqrt(1 - fraction ** 2));
  const mouth = [
    renderRect([60, 60, 500, 300], '#2A1408', 130),
    renderCircle([310, 250], 190, getGradient('glow', '#FF7A1A')),
    renderCircle([310, 280], 90, getGradient('glow', '#FFE08A')),
  ];
  return [
    drawCylinder([radius, 0, radius], radius - 50, hearthHeight - 70, { color: IRON }),
    drawCylinder([radius, hearthHeight - 70, radius], radius, 70),
    drawLathe([radius, hearthHeight, radius], domeRadii, h * 0.38, { color: '#BD6A3C' }),
    drawCylinder([radius, h * 0.84, radius], 110, h * 0.16, { isOpen: true }),
    drawBox([radius - 310, hearthHeight - 60, -20], [620, 460, 150], {
      color: IRON,
      radius: 170,
      front: mouth,
    }),
    drawBox([radius - 360, hearthHeight - 70, -170], [720, 110, 170], {
      front: renderBadge(brand, [360, 55], 300),
    }),
  ];
}

export function drawMicrowave(parameters) {
  const { w, h, brand, control } = parameters;
  const [doorWidth, doorHeight] = [w * 0.73, h - FOOT_HEIGHT - 24];
  const [panelX, panelWidth] = [w * 0.78, w * 0.19];
  const keys = divideRange(5, 90, doorHeight).map((y) =>
    divideRange(3, panelX, panelX + panelWidth).map((x) =>
      renderRect([x - 13, y - 13, 26, 24], y > doorHeight - 40 ? brand.color : IRON, 5),
    ),
  );
  const panel =
    control === 'touchscreen'
      ? renderTouchscreen([panelX, 30, panelWidth])
      : renderDisplay([panelX, 28, panelWidth, 42], '1:30', GREEN);
  const windowArea = [28, 52, doorWidth - 85, doorHeight - 84];
  return [
    drawCabinet(parameters, [panel, control === 'keypad' && keys]),
    drawBox([10, FOOT_HEIGHT + 12, -16], [doorWidth, doorHeight, 16], {
      radius: 8,
      front: [
        renderOvenWindow(windowArea, control === 'touchscreen' ? 1 : 0),
        renderBadge(brand, [75, 24], 100),
      ],
    }),
    drawHandle([doorWidth - 14, h * 0.24, -16], { y: h * 0.6 }, 15),
    control === 'dial' &&
      [0.28, 0.56].map((fraction) => drawKnob([panelX + panelWidth / 2, h * fraction, 0], 25)),
  ];
}
