/** Each top fills `width` by `depth`, with its origin at the back left corner of the worktop. */
import { listCentres } from './geometry.js';
import { createEllipse, createGroup, createLine, createRect } from './shapes.js';

const RIM = 28;
const FOOD_COLORS = ['foodRed', 'foodGreen', 'foodYellow'];
const SOLID_TOP_RINGS = [
  [0.36, 'iron'],
  [0.24, 'ironLight'],
  [0.12, 'heat'],
];

function drawInset({ width, depth }, fill) {
  const size = { width: Math.max(0, width - 2 * RIM), height: depth * 0.8 };
  return createRect({ x: RIM, y: depth * 0.1, ...size, rx: 16, fill, stroke: 'none' });
}

function drawHob({ width, depth }, zoneShapes) {
  const scale = { scaleX: Math.min(1, width / 400), scaleY: depth / 300 };
  return [
    drawInset({ width, depth }, 'iron'),
    listCentres(width, 400).map((x) =>
      [0.3, 0.7].map((row) => createGroup({ x, y: depth * row, ...scale }, zoneShapes)),
    ),
  ];
}

function drawBurners(size) {
  return drawHob(size, [
    createLine('M-155 0H155M0 -52V52', 'outline', 12),
    createEllipse({ rx: 92, ry: 36, fill: 'flame', stroke: 'none' }),
    createEllipse({ rx: 62, ry: 23, fill: 'water', stroke: 'none' }),
    createEllipse({ rx: 44, ry: 15, fill: 'iron', stroke: 'none' }),
  ]);
}

function drawInduction(size) {
  return drawHob(size, [
    createEllipse({ rx: 118, ry: 42, fill: 'none', stroke: 'heat', strokeWidth: 11 }),
    createEllipse({ rx: 58, ry: 19, fill: 'none', stroke: 'steelLight', strokeWidth: 7 }),
  ]);
}

function drawSolidTop({ width, depth }) {
  const rings = SOLID_TOP_RINGS.map(([ratio, fill]) =>
    createEllipse({ rx: Math.min(width, 760) * ratio, ry: depth * ratio * 0.9, fill }),
  );
  return [
    drawInset({ width, depth }, 'ironLight'),
    createGroup({ x: width / 2, y: depth / 2, stroke: 'none' }, rings),
  ];
}

function drawGriddle({ width, depth }) {
  const egg = [
    createEllipse({ rx: 78, ry: 34, fill: 'steelHighlight' }),
    createEllipse({ rx: 28, ry: 15, fill: 'oil' }),
  ];
  return [
    drawInset({ width, depth }, 'cavity'),
    createLine(`M${RIM + 16} ${depth * 0.82}H${width - RIM - 16}`, 'iron', 20),
    listCentres(width - 100, 260).map((x) =>
      createGroup({ x: x + 50, y: depth * 0.44, stroke: 'none' }, egg),
    ),
  ];
}

function drawChargrill({ width, depth }) {
  const bars = listCentres(width - 2 * RIM, 58).map((x) => `M${x + RIM} ${depth * 0.1}v${depth * 0.8}`);
  return [
    drawInset({ width, depth }, 'heat'),
    createLine(bars.join(''), 'iron', 40, { strokeLinecap: 'butt' }),
  ];
}

function drawTank({ width, depth }, liquidColor) {
  const mesh = { fill: 'steelHighlight', fillOpacity: 0.45, stroke: 'ironLight', strokeWidth: 9 };
  const basket = [
    createRect({ x: -58, y: depth * 0.2, width: 116, height: depth * 0.45, rx: 10, ...mesh }),
    createLine(`M0 ${depth * 0.68}V${depth}`, 'iron', 24),
  ];
  return [
    drawInset({ width, depth }, liquidColor),
    listCentres(width - 80, 170).map((x) => createGroup({ x: x + 40 }, basket)),
  ];
}

function drawBainMarie({ width, depth }) {
  const centres = listCentres(width - 2 * RIM, 220);
  const pan = {
    y: depth * 0.14,
    width: Math.max(0, (width - 2 * RIM) / centres.length - 18),
    height: depth * 0.72,
    rx: 18,
  };
  return centres.map((x, index) =>
    createRect({ ...pan, x: RIM + x - pan.width / 2, fill: FOOD_COLORS[index % FOOD_COLORS.length] }),
  );
}

function drawBrattPan({ width, depth }) {
  return [
    drawInset({ width, depth }, 'steelShade'),
    createLine(`M${width * 0.15} ${depth * 0.16}H${width * 0.85}`, 'outline', 22),
    createLine(`M${width * 0.3} ${depth * 0.55}v${depth * 0.2}H${width * 0.7}v${-depth * 0.2}`, 'iron', 20),
  ];
}

const TOPS = {
  burners: drawBurners,
  induction: drawInduction,
  solidTop: drawSolidTop,
  griddle: drawGriddle,
  chargrill: drawChargrill,
  fryer: (size) => drawTank(size, 'oil'),
  pastaBoiler: (size) => drawTank(size, 'water'),
  bainMarie: drawBainMarie,
  brattPan: drawBrattPan,
};

export function drawModuleTop(kind, size) {
  return [createRect({ width: size.width, height: size.depth, fill: 'steelLight' }), TOPS[kind]?.(size)];
}
