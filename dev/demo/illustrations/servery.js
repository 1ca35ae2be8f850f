import { AMBER, getGradient, RED } from '../drawing/colors.js';
import { renderBadge, renderClearGlass, renderDisplay, renderRect, renderVents } from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawCastors, drawFeet } from '../drawing/parts.js';
import { drawBox, drawDecal, drawLathe, drawTube, translateShapes } from '../drawing/solids.js';
import { drawCookingTop } from './cookingTops.js';
import { drawCake, drawPie } from './food.js';

function drawGantry({ w, h, d, lampColor }) {
  const beamHeight = h - 170;
  const beam = `<path d="M-62 0h124l70 ${beamHeight}h-264Z" fill="${AMBER}" fill-opacity=".2"/>`;
  return [
    drawBox([0, 0, d / 2 - 20], [26, h - 40, 40]),
    divideRange(Math.round(w / 370), 30, w - 30).map((x) => [
      drawDecal('front', [x, beamHeight, d / 2], beam),
      drawLathe([x, beamHeight - 16, d / 2], [24, 50], 20, { color: AMBER }),
      drawLathe([x, beamHeight, d / 2], [76, 72, 62, 44, 22, 18], 100, { color: lampColor }),
      drawTube([x, h - 70, d / 2], [{ y: 30 }], 14),
    ]),
    drawBox([w - 26, 0, d / 2 - 20], [26, h - 40, 40]),
    drawBox([0, h - 40, d / 2 - 50], [w, 40, 100]),
  ];
}

export function drawHotCupboard({ w, h, d, brand, color, top = 'plain', lampColor }) {
  const doorWidth = w / 2 - 30;
  const renderPull = (x) => renderRect([x, 150, 34, 260], getGradient('concave', '#666D78'), 14);
  return [
    drawCastors({ w, d }, 120),
    drawBox([0, 120, 0], [w, 740, d], {
      front: [renderBadge(brand, [150, 66], 210), renderDisplay([w - 180, 38, 130, 58], '80°', RED)],
    }),
    drawBox([30, 150, -10], [doorWidth, 590, 10], { color, front: renderPull(40) }),
    drawBox([w / 2 - 5, 150, -24], [doorWidth, 590, 22], { color, front: renderPull(doorWidth - 74) }),
    drawBox([-8, 860, -28], [w + 16, 40, d + 28]),
    drawCookingTop(900, { top, w, d }),
    lampColor && translateShapes([0, 900, 0], drawGantry({ w, h: h - 900, d, lampColor })),
  ];
}

export function drawCarveryStation({ w, h, d, brand, lampColor }) {
  return [
    drawFeet({ w, d }, 18),
    drawBox([0, 18, 0], [w, 70, d], {
      front: [renderBadge(brand, [100, 35], 140), renderDisplay([w - 120, 16, 90, 38], '75°', RED)],
    }),
    drawCookingTop(88, { top: 'foodWells', w, d }),
    translateShapes([0, 88, 0], drawGantry({ w, h: h - 88, d, lampColor })),
  ];
}

/** Draws a glass case of pies when `isHeated`, otherwise of cakes. */
export function drawDisplayCase({ w, h, d, brand, color, shelfCount, isHeated }) {
  const baseHeight = h * (h > 1000 ? 0.32 : 0.2);
  const glassHeight = h - baseHeight;
  const baseFront = [
    renderBadge(brand, [w * 0.17, 50], w * 0.22),
    renderDisplay([w - 125, 28, 95, 44], isHeated ? '75°' : '4°', isHeated ? AMBER : undefined),
    h > 1000 && renderVents([40, baseHeight - 130, w - 80, 90], [6, 4], '#5C636E'),
  ];
  const shelves = Array.from({ length: shelfCount }, (_, row) => {
    const y = baseHeight + (row * glassHeight * 0.92) / shelfCount;
    const positions = divideRange(Math.floor(w / (isHeated ? 140 : 225)), 20, w - 20);
    return [
      drawDecal(
        'top',
        [0, y, d],
        [
          renderRect([8, 8, w - 16, d - 16], isHeated ? '#FFE2AE' : '#DDF0FA', 0, 0.55),
          renderClearGlass([8, 8, w - 16, d - 16]),
        ],
      ),
      positions.map((x, column) => (isHeated ? drawPie : drawCake)([x, y, d * 0.26], row + column)),
    ];
  });
  const drawPosts = (z) =>
    [0, w - 14].map((x) => drawBox([x, baseHeight, z], [14, glassHeight, 14], { color }));
  return [
    drawBox([0, 0, 0], [w, baseHeight, d], { color, front: baseFront }),
    drawDecal(
      'front',
      [0, h, d],
      renderRect([0, 0, w, glassHeight], isHeated ? '#F7CF8E' : '#CFE3F0', 0, 0.7),
    ),
    drawDecal('side', [0, h, 0], renderClearGlass([0, 0, d, glassHeight])),
    drawPosts(d - 14),
    shelves,
    drawDecal('side', [w, h, 0], renderClearGlass([0, 0, d, glassHeight])),
    drawDecal('front', [0, h, 0], renderClearGlass([0, 0, w, glassHeight])),
    drawPosts(0),
    drawDecal('top', [0, h, d], renderClearGlass([0, 0, w, d])),
    [d - 70, 0].map((z) => drawBox([0, h - 14, z], [w, 16, z ? 70 : 16], { color })),
  ];
}
