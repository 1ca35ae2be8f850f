import { AMBER, GREEN, IRON, RED } from '../drawing/colors.js';
import { renderBadge, renderButtons, renderDisplay, renderVents } from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawCastors, drawFeet, drawHandle, drawKnobRow, drawLegs } from '../drawing/parts.js';
import { drawBox, drawTube, translateShapes } from '../drawing/solids.js';
import { drawCookingTop, getCookingTopHeight } from './cookingTops.js';
import { drawPot } from './cookware.js';
import { renderOvenWindow } from './ovens.js';

const BASE_HEIGHT = 140;
const WORKTOP_HEIGHT = 880;
const FASCIA_HEIGHT = 135;

const BASES = {
  legs: drawLegs,
  castors: drawCastors,
  plinth: ({ w, d }, height) => drawBox([20, 0, 40], [w - 40, height, d - 60], { color: IRON }),
};

function drawDoors({ w, brand, color, doorCount = 1, hasWindow }) {
  const width = (w - 24) / doorCount - 10;
  const height = WORKTOP_HEIGHT - FASCIA_HEIGHT - BASE_HEIGHT - 85;
  const bottom = BASE_HEIGHT + 70;
  return divideRange(doorCount, 12, w - 12).map((x, index) => [
    drawBox([x - width / 2, bottom, -26], [width, height, 26], {
      color,
      front: [
        hasWindow && renderOvenWindow([width * 0.14, 135, width * 0.72, height - 245], 2),
        index === 0 && renderBadge(brand, [115, height - 52], 170),
      ],
    }),
    drawHandle([x - width * 0.38, bottom + height - 60, -26], { x: width * 0.76 }, 26),
  ]);
}

function drawFloorModule(parameters) {
  const { w, d, brand, top, color, knobColor = brand.color, knobCount = Math.round(w / 140) } = parameters;
  const bodyHeight = WORKTOP_HEIGHT - BASE_HEIGHT;
  const hasFlue = top !== 'tanks';
  return [
    drawBox([0, BASE_HEIGHT, 0], [w, bodyHeight - 30, d], {
      color,
      front: renderVents([30, bodyHeight - 80, w - 60, 36], [Math.round(w / 130), 2]),
      side: renderVents([d * 0.55, 70, d * 0.35, 90], [2, 5], '#4D535D'),
    }),
    drawDoors(parameters),
    drawBox([0, WORKTOP_HEIGHT - FASCIA_HEIGHT, -26], [w, FASCIA_HEIGHT - 30, 26], { color }),
    drawBox([0, WORKTOP_HEIGHT - 30, -34], [w, 30, d + 34]),
    drawKnobRow([25, WORKTOP_HEIGHT - 84, -26], w - 50, knobCount, 27, knobColor),
    hasFlue &&
      drawBox([0, WORKTOP_HEIGHT, d - 70], [w, 85, 70], {
        top: renderVents([15, 8, w - 30, 54], [Math.round(w / 150), 1]),
      }),
    drawCookingTop(WORKTOP_HEIGHT, { ...parameters, d: hasFlue ? d - 75 : d }),
  ];
}

/** Draws a floor-standing range, fryer or grill: a cooking top over an oven or cupboard. */
export function drawRange({ base = 'legs', ...parameters }) {
  return [BASES[base](parameters, BASE_HEIGHT), drawFloorModule(parameters)];
}

function drawPotRack(w, d) {
  const y = WORKTOP_HEIGHT + 620;
  return [
    [60, w / 2, w - 60].map((x) => drawTube([x, WORKTOP_HEIGHT + 85, d - 35], [{ y: 535 }], 40)),
    divideRange(5, d + 20, d - 340).map((z) => drawTube([0, y, z], [{ x: w }], 24)),
    [260, 200, 240].map((h, index) =>
      translateShapes([w * (0.1 + index * 0.3), y + 12, d - 320], drawPot({ w: 320, h })),
    ),
  ];
}

/** Draws `modules`, each the parameters of a range, side by side on one base. */
export function drawSuite({ modules, base = 'legs', hasPotRack, ...parameters }) {
  const { d } = parameters;
  const sumWidths = (list) => list.reduce((sum, module) => sum + module.w, 0);
  const w = sumWidths(modules);
  return [
    BASES[base]({ w, d }, BASE_HEIGHT),
    modules.map((module, index) =>
      translateShapes(
        [sumWidths(modules.slice(0, index)), 0, 0],
        drawFloorModule({ ...parameters, ...module }),
      ),
    ),
    hasPotRack && drawPotRack(w, d),
  ];
}

/** Draws a countertop hob, fryer, griddle, chargrill or bain-marie. */
export function drawCountertopUnit(parameters) {
  const { w, h, d, brand, top, knobCount = 1, displayText } = parameters;
  const footHeight = Math.min(30, h * 0.14);
  const height = h - footHeight - getCookingTopHeight(top);
  const badgeWidth = Math.min(150, w * 0.28);
  const indicators = displayText
    ? renderDisplay([w * 0.75, height / 2 - 17, w * 0.2, 34], displayText, RED)
    : renderButtons([w * 0.86, height / 2], 6, [GREEN, AMBER]);
  return [
    drawFeet(parameters, footHeight),
    drawBox([0, footHeight, 0], [w, height, d], {
      front: [renderBadge(brand, [badgeWidth * 0.64, height / 2], badgeWidth), indicators],
      side: renderVents([d * 0.2, height * 0.3, d * 0.6, Math.min(60, height * 0.4)], [4, 3]),
    }),
    drawKnobRow(
      [w * 0.35, footHeight + height / 2, 0],
      w * 0.44,
      knobCount,
      Math.min(26, height * 0.26),
      brand.color,
    ),
    drawCookingTop(footHeight + height, parameters),
  ];
}
