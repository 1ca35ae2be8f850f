import { AMBER, CRUST, DARK_STEEL, getGradient, GLASS, GREEN, IRON } from '../drawing/colors.js';
import { renderBadge, renderButtons, renderGrid, renderRect, renderVents } from '../drawing/decals.js';
import { divideRange } from '../drawing/geometry.js';
import { drawFeet, drawHandle, drawKnob, drawKnobRow } from '../drawing/parts.js';
import { drawBox, drawPrism, drawTube } from '../drawing/solids.js';

const HEAT_COLOR = '#FF5A1F';

function drawToast(origin, size, roundedFace) {
  const face = renderRect([9, 9, size[0] - 18, Math.max(size[1], size[2]) - 18], '#F0C987', 16);
  return drawBox(origin, size, { color: CRUST, radius: 22, roundedFace, [roundedFace]: face });
}

export function drawSalamander({ w, h, d, brand, hasSides }) {
  const hoodBottom = h * 0.68;
  const drawWall = (x) => hasSides && drawBox([x, 80, 0], [36, hoodBottom - 80, d]);
  return [
    drawFeet({ w, d }, 25),
    drawBox([0, 25, 0], [w, 55, d]),
    drawBox([0, 80, d * 0.75], [w, h - 80, d * 0.25], {
      front: renderRect([0, h * 0.2, w, h * 0.65], getGradient('glow', HEAT_COLOR)),
    }),
    drawWall(0),
    drawBox([45, 80, 10], [w - 90, 22, d * 0.7], {
      color: IRON,
      top: [
        renderRect([0, 0, w - 90, d * 0.7], getGradient('glow', HEAT_COLOR)),
        renderGrid([0, 5, w - 90, d * 0.7 - 10], [20, 0], '#D5DAE1', 5),
      ],
    }),
    divideRange(3, 70, w - 70).map((x) => drawToast([x - 55, 102, 50], [110, 14, 120], 'top')),
    drawWall(w - 36),
    drawTube([50, hoodBottom - 8, 14], [{ x: w - 100 }], 14, { color: HEAT_COLOR }),
    drawBox([0, hoodBottom, 0], [w, h * (hasSides ? 0.32 : 0.24), d * (hasSides ? 1 : 0.75)], {
      front: renderBadge(brand, [95, h * 0.09], 130),
      top: renderVents([40, 40, w - 80, d * 0.3], [5, 4]),
    }),
    hasSides
      ? drawKnobRow([w * 0.6, h * 0.84, 0], w * 0.36, 2, 26, brand.color)
      : [
          drawHandle([w * 0.15, hoodBottom + 30, 0], { x: w * 0.7 }, 22, IRON),
          drawKnobRow([w * 0.7, 52, 0], w * 0.26, 2, 17, brand.color),
        ],
  ];
}

export function drawContactGrill({ w, h, d, brand, lidCount = 1 }) {
  const lidWidth = (w - 30) / lidCount - 24;
  const buildLidOutline = (offset, thickness) => [
    [130, h + 70 + offset],
    [d - 30, 135 + offset],
    [d - 30, 135 + offset + thickness],
    [130, h + 70 + offset + thickness],
  ];
  return [
    drawFeet({ w, d }, 18),
    drawBox([0, 18, 0], [w, 82, d], {
      front: [renderBadge(brand, [68, 41], 100), renderButtons([w - 48, 41], 6, [GREEN, AMBER])],
    }),
    drawKnobRow([w * 0.36, 58, 0], w * 0.44, lidCount, 21, brand.color),
    drawBox([15, 100, 15], [w - 30, 18, d - 60], {
      color: IRON,
      top: renderGrid([6, 8, w - 42, d - 76], [Math.round(w / 20), 0], DARK_STEEL, 5),
    }),
    divideRange(lidCount, 15, w - 15).map((x) => {
      const range = [x - lidWidth / 2, x + lidWidth / 2];
      const marks = renderGrid([20, 14, lidWidth * 0.76 - 40, 62], [7, 0], '#7A4326', 7);
      return [
        [CRUST, '#6FAE45', CRUST].map((color, index) =>
          drawBox([x - lidWidth * 0.38, 118 + index * 12, 35], [lidWidth * 0.76, 12, 90], {
            color,
            radius: 40,
            roundedFace: 'top',
            top: marks,
          }),
        ),
        drawBox([range[0], 100, d - 45], [lidWidth, 85, 45]),
        drawPrism('side', buildLidOutline(16, 48), range),
        drawPrism('side', buildLidOutline(0, 16), range, IRON),
        divideRange(11, ...range).map((ribX) =>
          drawTube([ribX, h + 62, 140], [{ y: 85 - h, z: d - 188 }], 6, { color: '#565C66' }),
        ),
        drawTube(
          [range[0] - 4, h + 106, 135],
          [{ y: 62, z: -85 }, { x: lidWidth + 8 }, { y: -140, z: 195 }],
          11,
        ),
        drawTube([range[0] + 35, h + 168, 50], [{ x: lidWidth - 70 }], 28, { color: IRON }),
      ];
    }),
  ];
}

export function drawConveyorToaster({ w, h, d, brand }) {
  const opening = [28, h * 0.27, w - 56, h * 0.24];
  return [
    drawFeet({ w, d }, 20),
    drawBox([0, 20, 0], [w, 22, d]),
    drawBox([0, 42, 120], [w, h - 42, d - 120], {
      front: [
        renderBadge(brand, [w / 2, 48], 110),
        renderRect(opening, GLASS, 8),
        renderRect(opening, getGradient('glow', HEAT_COLOR)),
        renderRect([28, h * 0.64, w - 56, h * 0.25], GLASS, 8),
      ],
      side: renderVents([40, 50, d - 200, 130], [3, 7]),
    }),
    [0.16, 0.84].map((fraction) => drawKnob([w * fraction, h - 48, 120], 21, brand.color)),
    divideRange(2, 40, w - 40).map((x) => drawToast([x - 55, 42, 12], [110, 14, 110], 'top')),
    divideRange(14, 30, w - 30).map((x) => drawTube([x, h * 0.5, 120], [{ z: -120 }], 5)),
    drawTube([36, h * 0.5, 0], [{ x: w - 72 }], 7),
    divideRange(2, 40, w - 40).map((x) => drawToast([x - 55, h * 0.51, 15], [110, 14, 110], 'top')),
  ];
}

export function drawSlotToaster({ w, h, d, brand, slotCount }) {
  const slots = divideRange(slotCount, 50, w - 50);
  return [
    drawFeet({ w, d }, 14),
    drawBox([0, 14, 0], [26, h - 14, d], { color: brand.color, radius: 44, roundedFace: 'side' }),
    drawBox([26, 14, 0], [w - 52, h - 14, d], {
      radius: 44,
      roundedFace: 'side',
      top: slots.map((x) => renderRect([x - 41, 40, 30, d - 80], GLASS, 8)),
      front: [renderBadge(brand, [80, h * 0.62], 100), renderVents([24, 52, w - 100, 36], [slotCount, 3])],
    }),
    slots.slice(0, 3).map((x) =>
      drawPrism(
        'side',
        [
          [52, h],
          [d - 52, h],
          [d - 48, h + 42],
          [d - 72, h + 58],
          [72, h + 58],
          [48, h + 42],
        ],
        [x - 7, x + 7],
        '#F2B866',
      ),
    ),
    drawBox([w - 26, 14, 0], [26, h - 14, d], { color: brand.color, radius: 44, roundedFace: 'side' }),
    drawKnobRow([w * 0.52, h * 0.38, 0], w * 0.36, 2, 20),
  ];
}
