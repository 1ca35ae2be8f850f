/** Each front fills `width` by `height`, with its origin at the top left. */
import { listCentres } from './geometry.js';
import { createEllipse, createGroup, createLine, createPanel, createRect } from './shapes.js';

const FRAME = 26;
const FASCIA_HEIGHT = 150;

function drawHandle(path) {
  return [createLine(path, 'ironLight', 26), createLine(path, 'steelLight', 12)];
}

function drawOven({ width, height }) {
  const racks = [0.5, 0.66].map((ratio) => `M${width * 0.22} ${height * ratio}H${width * 0.78}`);
  return [
    createPanel({ width, height, rx: 14 }),
    drawHandle(`M${width * 0.1} ${height * 0.15}H${width * 0.9}`),
    createRect({
      x: width * 0.16,
      y: height * 0.32,
      width: width * 0.68,
      height: height * 0.5,
      rx: 24,
      fill: 'iron',
    }),
    createLine(racks.join(''), 'accent', 10),
  ];
}

function drawDrawers({ width, height }) {
  return [0, height / 2].map((y) => [
    createPanel({ y, width, height: height / 2, rx: 14 }),
    drawHandle(`M${width * 0.3} ${y + height * 0.14}H${width * 0.7}`),
  ]);
}

function drawDoors({ width, height }) {
  const centres = listCentres(width, 400);
  const doorWidth = width / centres.length;
  return centres.map((x, index) => [
    createPanel({ x: x - doorWidth / 2, width: doorWidth, height, rx: 14 }),
    drawHandle(`M${x + doorWidth * (index % 2 === 0 ? 0.34 : -0.34)} ${height * 0.14}v${height * 0.3}`),
  ]);
}

function drawOpenCupboard({ width, height }) {
  return [
    createRect({ width, height, rx: 10, fill: 'steelShade' }),
    createRect({ width, height: height * 0.14, rx: 10, fill: 'cavity', fillOpacity: 0.45, stroke: 'none' }),
    createRect({ y: height * 0.82, width, height: height * 0.18, fill: 'steelLight' }),
  ];
}

const FRONTS = { oven: drawOven, drawers: drawDrawers, doors: drawDoors, open: drawOpenCupboard };

function drawFascia(width, hasControls) {
  const knob = [
    createEllipse({ rx: 38, ry: 38, fill: 'brand', stroke: 'none' }),
    createLine('M0 -4V-26', 'steelHighlight', 10),
  ];
  return [
    createRect({ width, height: FASCIA_HEIGHT, fill: 'steelLight' }),
    hasControls && listCentres(width, 190).map((x) => createGroup({ x, y: FASCIA_HEIGHT / 2 }, knob)),
  ];
}

export function drawModuleFront({ front, hasControls }, { width, height }) {
  const innerSize = { width: width - 2 * FRAME, height: height - FASCIA_HEIGHT - 2 * FRAME };
  const hasRoom = innerSize.width > 0 && innerSize.height > 0;
  return [
    createPanel({ width, height }),
    hasRoom && drawFascia(width, hasControls),
    hasRoom && createGroup({ x: FRAME, y: FASCIA_HEIGHT + FRAME }, [FRONTS[front]?.(innerSize)]),
  ];
}
