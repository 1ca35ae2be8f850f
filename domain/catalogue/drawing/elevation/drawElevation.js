import { drawBase, drawBenchFrame, drawOverheadFittings, getOverheadHeight } from './drawFittings.js';
import { drawModuleFront } from './drawModuleFront.js';
import { drawModuleTop } from './drawModuleTop.js';
import { DEPTH_RATIO, LEG_HEIGHT, WORKTOP_THICKNESS } from './geometry.js';
import { createEllipse, createGroup, createLine, createPath, createRect } from './shapes.js';

const MIN_END_PANEL_WIDTH = 24;

function drawModule(module, { heightMm, depthMm, fittings, finishColor }) {
  const depth = depthMm * DEPTH_RATIO;
  const size = { width: module.widthMm, height: Math.max(0, heightMm - LEG_HEIGHT - WORKTOP_THICKNESS) };
  return createGroup({ x: module.offsetMm, y: -heightMm - depth }, [
    drawModuleTop(module.top, { width: module.widthMm, depth }),
    createGroup({ y: depth + WORKTOP_THICKNESS, fill: finishColor ?? 'steel' }, [
      module.front === 'bench' ? drawBenchFrame(fittings, size) : drawModuleFront(module, size),
    ]),
    {
      ...createRect({ y: depth, width: module.widthMm, height: WORKTOP_THICKNESS, fill: 'steelShade' }),
      name: 'drawn-module',
    },
  ]);
}

function drawEndPanels({ widthMm, endPanelWidthMm, fittings }, backEdge) {
  const isFitted = fittings.includes('endPanels');
  const width = Math.max(endPanelWidthMm, isFitted ? MIN_END_PANEL_WIDTH : 0);
  const panel = {
    y: backEdge,
    width,
    height: Math.max(0, -backEdge - LEG_HEIGHT),
    fill: isFitted ? 'brand' : 'steelShade',
  };
  return width > 0 && [0, widthMm - width].map((x) => createRect({ ...panel, x }));
}

function drawVacancy({ widthMm, vacantWidthMm, heightMm }, pointMm) {
  const gap = 4 * pointMm;
  const arm = 5 * pointMm;
  return createGroup(
    { x: widthMm + gap, y: -heightMm, fill: 'none', stroke: 'brand', strokeWidth: 1.5 * pointMm },
    [
      createRect({ width: vacantWidthMm, height: heightMm, rx: 6 * pointMm, strokeDasharray: [gap, gap] }),
      createPath(`M${vacantWidthMm / 2 - arm} ${heightMm / 2}h${2 * arm}m${-arm} ${-arm}v${2 * arm}`),
    ],
  );
}

/** Returns the size in millimetres of all that `drawElevation` draws. */
export function measureElevation({ widthMm, vacantWidthMm, heightMm, depthMm, fittings }) {
  return {
    widthMm: widthMm + vacantWidthMm,
    heightMm: heightMm + depthMm * DEPTH_RATIO + getOverheadHeight(fittings),
  };
}

/** Draws a `layOutDrawing` result at `scale` points per millimetre. The origin is the left end of the floor. */
export function drawElevation(drawing, scale) {
  const { modules, widthMm, heightMm, depthMm, fittings } = drawing;
  const backEdge = -heightMm - depthMm * DEPTH_RATIO;
  const shadow = { fill: 'floorShadow', fillOpacity: 0.12, stroke: 'none' };
  return createGroup({ scaleX: scale, fill: 'steel', stroke: 'outline', strokeWidth: 0.7 / scale }, [
    createEllipse({ cx: widthMm / 2, cy: -10, rx: widthMm / 2 + 90, ry: 45, ...shadow }),
    drawBase(fittings, widthMm),
    createGroup({ y: backEdge }, drawOverheadFittings(fittings, widthMm)),
    modules.map((module) => drawModule(module, drawing)),
    drawEndPanels(drawing, backEdge),
    fittings.includes('handrail') &&
      createLine(`M-15 ${WORKTOP_THICKNESS / 2 - heightMm}H${widthMm + 15}`, 'copper', 30),
    drawing.vacantWidthMm > 0 && drawVacancy(drawing, 1 / scale),
  ]);
}
