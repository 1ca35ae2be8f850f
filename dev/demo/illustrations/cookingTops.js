/** Work surfaces that ranges, suites and countertop units share. Each covers `w` by `d` at y = 0. */
import {
  AMBER,
  BLUE,
  BRASS,
  DARK_STEEL,
  getGradient,
  GLASS,
  ICE,
  IRON,
  RED,
  STEEL,
} from '../drawing/colors.js';
import {
  renderCircle,
  renderGrid,
  renderRect,
  renderReflection,
  renderRing,
  renderWell,
} from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawBox, drawCylinder, drawDecal, drawPrism, drawTube, translateShapes } from '../drawing/solids.js';
import { drawBurger, drawFriedEgg, renderFoodPan } from './food.js';

const ZONE_PITCH = 320;
const OIL_COLOR = '#E0A526';

function listZones({ w, d }) {
  const [columnCount, rowCount] = [w, d].map((length) => Math.max(1, Math.floor(length / ZONE_PITCH + 0.3)));
  const [width, depth] = [w / columnCount, d / rowCount];
  return divideRange(rowCount, d, 0).flatMap((z) =>
    divideRange(columnCount, 0, w).map((x) => ({
      x,
      z,
      width,
      depth,
      radius: Math.min(width, depth) * 0.38,
    })),
  );
}

export function drawPanSupport({ w: width, d: depth }) {
  const drawBar = (x, z, barWidth, barDepth) =>
    drawBox([x, 22, z], [barWidth, 18, barDepth], { color: IRON });
  const [left, near] = [-width / 2, -depth / 2];
  return [
    drawBar(left, -near - 12, width, 12),
    drawBar(left, near, 12, depth),
    drawBar(-6, depth * 0.16, 12, depth * 0.32),
    drawBar(left + 12, -6, width * 0.3, 12),
    drawBar(width * 0.16, -6, width * 0.32, 12),
    drawBar(-6, near, 12, depth * 0.32),
    drawBox([-left - 12, 0, near], [12, 40, depth], { color: IRON }),
    drawBox([left, 0, near], [width, 40, 12], { color: IRON }),
  ];
}

function drawBurners(size) {
  return listZones(size).map(({ x, z, width, depth }) =>
    translateShapes(
      [x, 0, z],
      [
        drawDecal(
          'top',
          [0, 14, 0],
          [renderCircle([0, 0], 125, getGradient('glow', BLUE)), renderRing([0, 0], 68, ICE, 14)],
        ),
        drawCylinder([0, 8, 0], 56, 18, { color: BRASS }),
        drawCylinder([0, 26, 0], 46, 8, { color: IRON }),
        drawPanSupport({ w: width - 14, d: depth - 14 }),
      ],
    ),
  );
}

function drawInduction({ w, d }) {
  const zones = listZones({ w, d }).map(({ x, z, radius }, index) => {
    const centre = [x - 12, d - z - 12];
    const isActive = index % 3 === 0;
    return [
      isActive && renderCircle(centre, radius * 1.1, getGradient('glow', RED)),
      [1, 0.55].map((factor) => renderRing(centre, radius * factor, isActive ? '#FF8A6B' : STEEL, 6)),
    ];
  });
  return drawBox([12, 0, 12], [w - 24, 6, d - 24], {
    color: GLASS,
    top: [zones, renderReflection([0, 0, w - 24, d - 24])],
  });
}

function drawHotplates(size) {
  return listZones(size).map(({ x, z, radius }) => [
    drawCylinder([x, 0, z], radius + 10, 6),
    drawCylinder([x, 6, z], radius, 16, {
      color: IRON,
      top: [renderRing([0, 0], radius * 0.68, GLASS, 5), renderCircle([0, 0], radius * 0.24, RED)],
    }),
  ]);
}

function drawSolidTop({ w, d }) {
  const centre = [w / 2 - 15, d / 2 - 15];
  const rings = [70, 140, 210].map((radius) => renderRing(centre, radius, GLASS, 9));
  return drawBox([15, 0, 15], [w - 30, 28, d - 30], {
    color: IRON,
    top: [renderCircle(centre, 250, getGradient('glow', '#E2552B')), rings],
  });
}

function drawSplashGuard({ w, d }, contents) {
  const outline = [
    [10, 0],
    [d, 0],
    [d, 95],
    [d * 0.4, 95],
    [10, 30],
  ];
  return [
    drawBox([0, 0, d - 6], [w, 95, 6]),
    drawPrism('side', outline, [0, 6]),
    contents,
    drawPrism('side', outline, [w - 6, w]),
  ];
}

function drawGriddle({ w, d, plateColor = '#464A53', isHalfRibbed }) {
  const ribs = isHalfRibbed && renderGrid([w / 2, 15, w / 2 - 20, d - 100], [12, 0], GLASS, 12);
  const foodPositions = divideRange(Math.round(w / 230), 20, w - 60);
  return drawSplashGuard({ w, d }, [
    drawDecal('top', [0, 0, 50], renderRect([30, 8, w - 60, 30], IRON, 12)),
    drawBox([6, 0, 56], [w - 12, 20, d - 62], { color: plateColor, top: ribs }),
    foodPositions.map((x, index) =>
      [0.62, 0.3].map((depth) =>
        (index < foodPositions.length / 2 ? drawFriedEgg : drawBurger)([x, 20, d * depth]),
      ),
    ),
  ]);
}

function drawChargrill({ w, d }) {
  const area = [0, 0, w - 12, d - 20];
  return drawSplashGuard({ w, d }, [
    drawBox([6, 0, 14], [w - 12, 22, d - 20], {
      color: IRON,
      top: [renderRect(area, '#B5321B'), renderRect(area, getGradient('glow', AMBER))],
    }),
    divideRange(Math.round(w / 42), 8, w - 8).map((x) =>
      drawBox([x - 10, 22, 14], [20, 9, d - 22], { color: IRON }),
    ),
    divideRange(Math.round(w / 300), 40, w - 80).map((x, index) =>
      drawBurger([x, 31, d * (0.35 + (index % 2) * 0.2)]),
    ),
  ]);
}

export function drawFryerBasket({ w, h, d, handleColor }) {
  const renderMesh = (width, height) =>
    renderGrid([0, 0, width, height], [Math.round(width / 13), Math.round(height / 13)], '#E8ECF1', 3);
  return [
    drawBox([0, 0, 0], [w, h, d], {
      color: DARK_STEEL,
      top: [
        renderWell([0, 0, w, d], h, DARK_STEEL),
        renderGrid([0, 0, w, d], [Math.round(w / 13), Math.round(d / 30)], STEEL, 2),
      ],
      front: renderMesh(w, h),
      side: renderMesh(d, h),
    }),
    drawTube([w / 2, h, 0], [{ x: -w / 2 }, { z: d }, { x: w }, { z: -d }, { x: -w / 2 }], 8),
    [-12, 12].map((offset) =>
      drawTube([w / 2 + offset, h * 0.5, 0], [{ y: h * 0.5 + 25 }, { y: 16, z: -90 }], 6),
    ),
    drawTube([w / 2, h + 40, -85], [{ y: 20, z: -115 }], 32, { color: handleColor }),
  ];
}

function drawTanks({ w, d, brand, tankCount = 1, basketCount = 2 }) {
  const tankWidth = (w - 30) / tankCount - 20;
  const basket = { w: (w - 60) / basketCount - 34, h: 75, d: d * 0.52, handleColor: brand.color };
  const wells = divideRange(tankCount, 15, w - 15).map((x) =>
    renderWell([x - tankWidth / 2, 70, tankWidth, d - 95], 14, OIL_COLOR),
  );
  return [
    drawDecal('top', [0, 0, d], wells),
    drawBox([0, 0, d - 55], [w, 150, 55], { top: renderRect([20, 14, w - 40, 28], IRON, 6) }),
    divideRange(basketCount, 25, w - 25).map((x) =>
      translateShapes([x - basket.w / 2, 0, d * 0.26], drawFryerBasket(basket)),
    ),
  ];
}

function drawFoodWells({ w, d, panColumnCount = Math.round(w / 350), panRowCount = 1 }) {
  const [width, depth] = [(w - 40) / panColumnCount - 14, (d - 40) / panRowCount - 14];
  const areas = divideRange(panRowCount, 20, d - 20).flatMap((y) =>
    divideRange(panColumnCount, 20, w - 20).map((x) => [x - width / 2, y - depth / 2, width, depth]),
  );
  return drawDecal('top', [0, 0, d], areas.map(renderFoodPan));
}

const COOKING_TOPS = {
  burners: { draw: drawBurners, height: 40 },
  induction: { draw: drawInduction, height: 6 },
  hotplates: { draw: drawHotplates, height: 22 },
  solid: { draw: drawSolidTop, height: 28 },
  griddle: { draw: drawGriddle, height: 95 },
  chargrill: { draw: drawChargrill, height: 95 },
  tanks: { draw: drawTanks, height: 150 },
  foodWells: { draw: drawFoodWells, height: 0 },
  plain: { draw: () => [], height: 0 },
};

export function getCookingTopHeight(top) {
  return COOKING_TOPS[top].height;
}

/** Draws the surface named by `parameters.top` at height `y`. */
export function drawCookingTop(y, parameters) {
  return translateShapes([0, y, 0], COOKING_TOPS[parameters.top].draw(parameters));
}
