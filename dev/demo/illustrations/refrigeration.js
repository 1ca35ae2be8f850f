import { getGradient, ICE, IRON, STEEL, WHITE } from '../drawing/colors.js';
import {
  renderBadge,
  renderClearGlass,
  renderDisplay,
  renderFrame,
  renderRect,
  renderVents,
} from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawCastors, drawFeet, drawHandle } from '../drawing/parts.js';
import { drawBox, drawDecal, translateShapes } from '../drawing/solids.js';
import { drawCookingTop } from './cookingTops.js';
import { drawBottle } from './food.js';

function drawSolidDoor([x, y], [width, height], color) {
  return [
    drawBox([x + 5, y + 5, -10], [width - 10, height - 10, 10], { color: IRON }),
    drawBox([x, y, -48], [width, height, 38], { color }),
  ];
}

function drawDrawers([x, y], [width, height], count) {
  return divideRange(count, y, y + height).map((centre) => [
    drawSolidDoor([x, centre - height / count / 2], [width, height / count - 14]),
    drawHandle([x + width * 0.2, centre + height / count / 2 - 65, -48], { x: width * 0.6 }, 20, IRON),
  ]);
}

/** Draws an undercounter or upright cabinet with solid doors or drawers. */
export function drawColdCabinet({ w, h, d, brand, color, doorCount = 1, drawerCount, displayText = '3°' }) {
  const isUpright = h > 1200;
  const [baseHeight, headerHeight] = isUpright ? [130, 230] : [28, 90];
  const [doorWidth, doorHeight] = [w / doorCount - 10, h - baseHeight - headerHeight - 60];
  const scale = isUpright ? 1.45 : 1;
  const front = [
    renderRect([0, 0, w, 80 * scale], getGradient('front', displayText.startsWith('-') ? '#173F78' : IRON)),
    renderBadge(brand, [100 * scale, 40 * scale], 150 * scale),
    renderDisplay([w - 150 * scale, 17 * scale, 120 * scale, 46 * scale], displayText),
    isUpright && renderVents([30, 120, w - 60, 70], [doorCount * 4, 3]),
    renderVents([30, h - baseHeight - 38, w - 60, 28], [doorCount * 5, 2]),
  ];
  const doors = divideRange(doorCount, 0, w).map((x, index) => {
    const handleSide = index < doorCount - 1 ? 1 : -1;
    return [
      drawSolidDoor([x - doorWidth / 2, baseHeight + 60], [doorWidth, doorHeight], color),
      drawHandle(
        [x + handleSide * (doorWidth / 2 - 65), baseHeight + doorHeight * 0.52, -48],
        { y: doorHeight * 0.38 },
        20 * scale,
        IRON,
      ),
    ];
  });
  return [
    (isUpright ? drawCastors : drawFeet)({ w, d }, baseHeight),
    drawBox([0, baseHeight, 0], [w, h - baseHeight, d], { color, front }),
    drawerCount ? drawDrawers([5, baseHeight + 60], [doorWidth, doorHeight + 10], drawerCount) : doors,
  ];
}

/** Draws a lit cabinet of bottles. With a `doorCount` of 0 it is an open multideck. */
export function drawBottleCooler({ w, h, d, brand, color = IRON, doorCount }) {
  const [bottom, top] = [h * 0.14, h * 0.91];
  const shelfCount = Math.floor((top - bottom) / 290);
  const shelves = Array.from({ length: shelfCount }, (_, row) => {
    const y = bottom + (row * (top - bottom)) / shelfCount + 20;
    return [
      drawBox([30, y, 20], [w - 60, 14, d - 60], { color: WHITE }),
      divideRange(Math.floor(w / 88), 45, w - 55).map((x, column) =>
        drawBottle([x, y + 14, 70], row * 2 + Math.floor(column / 3)),
      ),
    ];
  });
  const doors = divideRange(doorCount, 0, w).map((x, index) => {
    const width = w / doorCount - 44;
    const area = [x - width / 2, 18, width, top - bottom - 36];
    return [
      drawDecal(
        'front',
        [0, top, 0],
        [renderClearGlass(area), renderFrame(area, getGradient('top', color), 38)],
      ),
      drawHandle([x + (index % 2 ? -width : width) / 2, h * 0.42, 0], { y: 240 }, 16),
    ];
  });
  return [
    drawBox([0, 0, 0], [w, bottom, d], {
      color,
      front: renderVents([30, bottom * 0.25, w - 60, bottom * 0.5], [Math.round(w / 150), 4], '#5C636E'),
    }),
    drawBox([0, bottom, d - 30], [w, top - bottom, 30], { color: '#C9E4F5' }),
    drawBox([0, bottom, 0], [30, top - bottom, d - 30], {
      color,
      side: renderRect([0, 0, d - 30, top - bottom], '#B4D2E6'),
    }),
    shelves,
    drawBox([w - 30, bottom, 0], [30, top - bottom, d], { color }),
    drawBox([0, top, 0], [w, h - top, d], {
      color,
      front: renderBadge(brand, [w / 2, (h - top) / 2], h * 0.19),
    }),
    drawDecal('side', [w, h, 0], renderRect([0, 0, d, h], getGradient('side', color))),
    doors,
  ];
}

export function drawColdCounter({ w, d, brand, doorCount, drawerSectionCount = 0, hasToppingWell }) {
  const [baseHeight, bodyHeight, plantWidth] = [120, 690, 340];
  const doorWidth = (w - plantWidth) / doorCount - 14;
  const plantFront = [
    renderBadge(brand, [w - plantWidth / 2, 70], 220),
    renderDisplay([w - plantWidth / 2 - 70, 130, 140, 64], '3°'),
    renderVents([w - plantWidth + 30, 250, plantWidth - 60, 400], [1, 11]),
  ];
  return [
    drawCastors({ w, d }, baseHeight),
    drawBox([0, baseHeight, 0], [w, bodyHeight, d], { front: plantFront }),
    divideRange(doorCount, 10, w - plantWidth).map((x, index) =>
      drawDrawers(
        [x - doorWidth / 2, baseHeight + 20],
        [doorWidth, bodyHeight - 25],
        index < drawerSectionCount ? 2 : 1,
      ),
    ),
    drawBox([-5, 810, -50], [w + 10, 40, d + 50], { color: hasToppingWell ? '#4A4D57' : STEEL }),
    hasToppingWell &&
      translateShapes(
        [0, 850, d - 340],
        [
          drawBox([0, 0, 0], [w, 200, 340]),
          drawCookingTop(200, { top: 'foodWells', w, d: 340, panColumnCount: 7 }),
        ],
      ),
  ];
}

export function drawChestFreezer({ w, h, d, brand }) {
  const front = [
    renderBadge(brand, [160, 110], 220),
    renderDisplay([w - 210, h - 290, 150, 56], '-20°'),
    renderVents([w - 330, h - 210, 280, 70], [2, 4]),
  ];
  return [
    drawFeet({ w, d }, 30),
    drawBox([0, 30, 0], [w, h - 105, d], { color: WHITE, front }),
    drawBox([8, h - 75, 8], [w - 16, 16, d - 16], { color: IRON }),
    drawBox([-4, h - 59, -8], [w + 8, 59, d + 8]),
    drawHandle([w * 0.38, h - 32, -8], { x: w * 0.24 }, 24, IRON),
  ];
}

export function drawIceMachine({ w, h, d, brand, color }) {
  const binHeight = h * 0.52;
  const cubes = [130, 85, 40].map((z, row) =>
    divideRange(Math.floor(w / 58), 30, w - 30).map((x, column) =>
      drawBox(
        [x - 20, binHeight - 8 + (2 - row) * 20 + Math.sin(column * 5 + row) * 9, z - 18],
        [40, 38, 38],
        { color: '#B5DDF2', radius: 7 },
      ),
    ),
  );
  return [
    drawFeet({ w, d }, 28),
    drawBox([0, 28, 0], [w, binHeight - 28, d], {
      color,
      front: renderVents([35, binHeight * 0.35, w - 70, binHeight * 0.45], [2, 8]),
      top: renderRect([18, d - 160, w - 36, 146], '#5E93B5', 8),
    }),
    drawBox([0, binHeight, 160], [w, h - binHeight, d - 160], {
      color,
      front: [
        renderBadge(brand, [95, 50], 140),
        renderDisplay([w - 115, 30, 90, 40], 'ICE'),
        renderRect([20, h * 0.22, w - 40, h * 0.26], '#1C3247', 10),
        renderRect([20, h * 0.22, w - 40, h * 0.26], getGradient('glow', ICE), 0, 0.6),
      ],
      side: renderVents([60, 60, d - 280, 120], [2, 6]),
    }),
    cubes,
    drawBox([14, h * 0.77, 90], [w - 28, 20, 70], { color: IRON }),
  ];
}
