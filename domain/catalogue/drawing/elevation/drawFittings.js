import { LEG_HEIGHT, listCentres, WORKTOP_THICKNESS } from './geometry.js';
import { createEllipse, createGroup, createLine, createPanel, createRect } from './shapes.js';

const SHELF_HEIGHT = 430;
const POST_WIDTH = 40;
// How far each fitting rises above the back of the worktop.
const FITTING_HEIGHTS = {
  splashback: 200,
  tap: 340,
  shelf: SHELF_HEIGHT + 140,
  salamander: SHELF_HEIGHT + 220,
};

export function getOverheadHeight(fittings) {
  return Math.max(0, ...fittings.map((fitting) => FITTING_HEIGHTS[fitting] ?? 0));
}

function drawShelf(left, right) {
  return [
    [left + 20, right - 20 - POST_WIDTH].map((x) =>
      createRect({ x, y: -SHELF_HEIGHT, width: POST_WIDTH, height: SHELF_HEIGHT, fill: 'steelShade' }),
    ),
    createRect({ x: left, y: -SHELF_HEIGHT, width: right - left, height: 36, rx: 8, fill: 'steelLight' }),
  ];
}

function drawPans(width) {
  return listCentres(width, 700).map((x, index) => {
    const height = index % 2 === 0 ? 130 : 90;
    return createGroup({ x: x - 40, y: -SHELF_HEIGHT - height }, [
      createLine('M90 26h110', 'iron', 18),
      createRect({ x: -100, width: 200, height, rx: 20, fill: 'copper', stroke: 'none' }),
    ]);
  });
}

function drawSalamander(left, width) {
  return createGroup({ x: left, y: -FITTING_HEIGHTS.salamander }, [
    createPanel({ width, height: FITTING_HEIGHTS.salamander - SHELF_HEIGHT, rx: 14 }),
    createRect({ x: width * 0.08, y: 50, width: width * 0.84, height: 130, rx: 12, fill: 'iron' }),
    createLine(`M${width * 0.15} 85H${width * 0.85}`, 'heat', 20),
  ]);
}

/** What stands behind and above the worktop. The origin is the worktop's back left corner. */
export function drawOverheadFittings(fittings, width) {
  const salamanderWidth = fittings.includes('salamander') ? Math.min(600, width) : 0;
  const freeWidth = width - salamanderWidth;
  const hasShelf = fittings.includes('shelf');
  return [
    fittings.includes('splashback') &&
      createPanel({ y: -FITTING_HEIGHTS.splashback, width, height: FITTING_HEIGHTS.splashback, rx: 10 }),
    (hasShelf || salamanderWidth > 0) && drawShelf(hasShelf ? 0 : freeWidth, width),
    hasShelf && freeWidth >= 400 && drawPans(freeWidth),
    salamanderWidth > 0 && drawSalamander(freeWidth, salamanderWidth),
    fittings.includes('tap') && createLine(`M${width / 2} 10V-240a85 85 0 0 0 -170 0v40`, 'cavity', 26),
  ];
}

function drawFoot(x, hasCastor) {
  return createGroup({ x }, [
    createRect({
      x: -POST_WIDTH / 2,
      y: -LEG_HEIGHT,
      width: POST_WIDTH,
      height: LEG_HEIGHT - 20,
      fill: 'steelShade',
    }),
    hasCastor
      ? createEllipse({ cy: -56, rx: 38, ry: 38, fill: 'steelLight', stroke: 'iron', strokeWidth: 36 })
      : createRect({ x: -36, y: -26, width: 72, height: 26, rx: 8, fill: 'ironLight', stroke: 'none' }),
  ]);
}

/** A leg at each end, and between them about one every 1,200 mm. */
function listLegPositions(width) {
  const inset = Math.min(70, width / 4);
  const centres = listCentres(width - 2 * inset, 1200);
  return [inset, ...centres.map((x) => inset + x + centres[0])];
}

export function drawBase(fittings, width) {
  if (!fittings.includes('plinth'))
    return listLegPositions(width).map((x) => drawFoot(x, fittings.includes('castors')));
  const plinth = { x: width * 0.01, y: -LEG_HEIGHT, width: width * 0.98, height: LEG_HEIGHT };
  return createRect({ ...plinth, fill: 'ironLight', stroke: 'none' });
}

/** The open frame of a table, `height` high. The origin is below the left end of the worktop. */
export function drawBenchFrame(fittings, { width, height }) {
  const drawerWidth = Math.min(450, width * 0.6);
  return [
    fittings.includes('undershelf') &&
      createGroup({ x: width * 0.04, y: height - 190 }, [
        createRect({ width: width * 0.92, height: 120, fill: 'steelLight' }),
        createRect({ y: 120, width: width * 0.92, height: WORKTOP_THICKNESS, fill: 'steel' }),
      ]),
    listLegPositions(width).map((x) =>
      createRect({ x: x - POST_WIDTH / 2, width: POST_WIDTH, height, fill: 'steel' }),
    ),
    fittings.includes('drawers') &&
      createGroup({ x: (width - drawerWidth) / 2 }, [
        createPanel({ width: drawerWidth, height: 150, rx: 8 }),
        createLine(`M${drawerWidth * 0.3} 70H${drawerWidth * 0.7}`, 'ironLight', 18),
      ]),
  ];
}
