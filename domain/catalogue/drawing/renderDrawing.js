/** Each function returns a tree of shapes (see elevation/shapes.js) that fills `width` by `height` points. */
import { drawHorizontalDimension, drawVerticalDimension } from './dimensionLines.js';
import { DRAWING_COLORS } from './drawingColors.js';
import { drawElevation, measureElevation } from './elevation/drawElevation.js';
import { createGroup, createPanel } from './elevation/shapes.js';

const DIMENSION_OFFSET = 10;
const OVERALL_DIMENSION_OFFSET = 38;
const OUTLINE_GAP_RATIO = 0.3;

/** The space that each level of `dimensions` needs around the elevation. */
const MARGINS = {
  none: { top: 5, right: 5, bottom: 5, left: 5 },
  modules: { top: 12, right: 12, bottom: 34, left: 12 },
  all: { top: 12, right: 52, bottom: 62, left: 12 },
};

/** Centres `drawScene(scale)`, whose origin is the left end of its floor, at the largest scale that fits. */
function fitScene({ widthMm, heightMm }, { width, height }, margins, drawScene) {
  const availableWidth = Math.max(1, width - margins.left - margins.right);
  const availableHeight = Math.max(1, height - margins.top - margins.bottom);
  const scale = Math.min(availableWidth / widthMm, availableHeight / heightMm);
  const x = margins.left + (availableWidth - widthMm * scale) / 2;
  const y = margins.top + (availableHeight + heightMm * scale) / 2;
  return createGroup({ x, y, strokeLinecap: 'round', strokeLinejoin: 'round' }, drawScene(scale));
}

/** Replaces each colour name by its value in DRAWING_COLORS. A choice's own finish is a value already. */
function applyColors({ attributes, children, ...shape }) {
  const colored = { ...attributes };
  for (const name of ['fill', 'stroke'])
    if (colored[name] in DRAWING_COLORS) colored[name] = DRAWING_COLORS[colored[name]];
  return { ...shape, attributes: colored, children: children?.map(applyColors) };
}

/** The module without an `optionId` is the product itself, whose width may not have been given yet. */
function drawModuleDimensions({ modules, isWidthKnown }, scale, activeOptionIds) {
  const measuredModules = modules.filter(({ optionId }) => optionId || isWidthKnown);
  return measuredModules.map(({ optionId, offsetMm, widthMm }) =>
    drawHorizontalDimension({
      x: offsetMm * scale,
      y: DIMENSION_OFFSET,
      length: widthMm * scale,
      text: String(widthMm),
      isActive: activeOptionIds.includes(optionId),
    }),
  );
}

function drawOverallDimensions(
  { modules, widthMm, vacantWidthMm, heightMm, isWidthKnown, isHeightKnown },
  scale,
) {
  const heightLineX = (widthMm + vacantWidthMm) * scale + DIMENSION_OFFSET;
  return [
    isWidthKnown &&
      widthMm > modules[0].widthMm &&
      drawHorizontalDimension({
        x: 0,
        y: OVERALL_DIMENSION_OFFSET,
        length: widthMm * scale,
        text: `${widthMm} mm overall`,
      }),
    isHeightKnown &&
      drawVerticalDimension({ x: heightLineX, length: heightMm * scale, text: String(heightMm) }),
  ];
}

/**
 * Draws the result of `layOutDrawing` to scale. `dimensions` is none, modules (their widths,
 * with those of `activeOptionIds` marked) or all (also the overall width and height).
 */
export function renderDrawing(drawing, { dimensions = 'none', activeOptionIds = [], ...size }) {
  const scene = fitScene(measureElevation(drawing), size, MARGINS[dimensions], (scale) => [
    drawElevation(drawing, scale),
    dimensions !== 'none' && drawModuleDimensions(drawing, scale, activeOptionIds),
    dimensions === 'all' && drawOverallDimensions(drawing, scale),
  ]);
  return applyColors(scene);
}

/** Draws the front and side of the space that an item of fixed size `{ w, d, h }` takes. */
export function renderOutline({ w, d, h }, size) {
  const sideOffsetMm = w + Math.max(w, d, h) * OUTLINE_GAP_RATIO;
  const views = [
    { offsetMm: 0, widthMm: w, text: `Front ${w}` },
    { offsetMm: sideOffsetMm, widthMm: d, text: `Side ${d}` },
  ];
  const margins = { ...MARGINS.all, bottom: MARGINS.modules.bottom };
  const scene = fitScene({ widthMm: sideOffsetMm + d, heightMm: h }, size, margins, (scale) => [
    views.map(({ offsetMm, widthMm, text }) =>
      createGroup({ x: offsetMm * scale, fill: 'steel', stroke: 'outline', strokeWidth: 0.7 }, [
        createPanel({ y: -h * scale, width: widthMm * scale, height: h * scale, rx: 2 }),
        drawHorizontalDimension({ x: 0, y: DIMENSION_OFFSET, length: widthMm * scale, text }),
      ]),
    ),
    drawVerticalDimension({
      x: (sideOffsetMm + d) * scale + DIMENSION_OFFSET,
      length: h * scale,
      text: String(h),
    }),
  ]);
  return applyColors(scene);
}

/** Returns the text alternative of a drawing. */
export function describeDrawing({ modules }) {
  return `Scale drawing, left to right: ${modules.map(({ label, widthMm }) => `${label}, ${widthMm} mm`).join('; ')}`;
}
