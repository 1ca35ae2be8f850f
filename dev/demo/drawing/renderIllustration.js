import { mapChannels, renderGradients } from './colors.js';
import { renderCircle, renderRect, renderStroke } from './decals.js';
import { addVectors, divideRange, formatPoint, getBounds, projectPoint } from './geometry.js';
import { drawDecal, joinMarkup, mergeShapes } from './solids.js';
import { renderText } from './text.js';

const IMAGE_SIZE = 800;
const EDGE_WIDTH = 1.3;
const DIMENSION_COLOR = '#5B12A8';
const TINT_CHANNELS = [104, 74, 160];

/** Stacks translucent rectangles under the model, which rasterises much faster than a blur filter. */
function drawShadow(points) {
  const { min, max } = getBounds(points);
  const height = max[1] - min[1];
  const footprint = getBounds(points.filter(([, y]) => y <= min[1] + height * 0.22));
  const [width, , depth] = footprint.max.map((coordinate, axis) => coordinate - footprint.min[axis]);
  const blur = Math.max(width, height, depth) * 0.06;
  const layers = divideRange(12, -Math.min(blur, width / 3, depth / 3), blur).map((spread) =>
    renderRect(
      [-spread, -spread, width + 2 * spread, depth + 2 * spread],
      '#2A1F45',
      blur * 2 + spread,
      0.022,
    ),
  );
  const corners = [footprint.min, footprint.max].map(([x, , z]) => [x, min[1], z]);
  return { ...drawDecal('top', [footprint.min[0], min[1], footprint.max[2]], layers), points: corners };
}

/** Scales `shapes` to fit `area`, [x, y, width, height], and centres them in it. */
function fitShapes(shapes, [x, y, width, height]) {
  const { markup, points } = mergeShapes(shapes);
  const { min, max } = getBounds(points.map(projectPoint));
  const scale = Math.min(width / (max[0] - min[0]), height / (max[1] - min[1]));
  const offset = [x + (width - (min[0] + max[0]) * scale) / 2, y + (height - (min[1] + max[1]) * scale) / 2];
  return `<g transform="translate(${offset}) scale(${scale})" stroke-width="${EDGE_WIDTH / scale}" stroke-linejoin="round" stroke-linecap="round">${markup}</g>`;
}

function renderSvg(shapes, margin) {
  const size = IMAGE_SIZE - 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="0 0 ${IMAGE_SIZE} ${IMAGE_SIZE}">${fitShapes(shapes, [margin, margin, size, size])}</svg>`;
}

/** Returns a square SVG document of `shapes` with a floor shadow on a transparent background. */
export function renderIllustration(shapes) {
  const { markup, points } = mergeShapes(shapes);
  return renderSvg([drawShadow(points), { markup: renderGradients(markup) + markup, points }], 72);
}

function drawDimension(start, extent, offset, unit) {
  const ends = [start, addVectors(start, extent)];
  const lineEnds = ends.map((point) => addVectors(point, offset));
  const [x, y] = projectPoint(lineEnds[0].map((coordinate, axis) => coordinate + extent[axis] / 2));
  const formatLine = (points) => `M${points.map(formatPoint).join('L')}`;
  const markup = [
    ends.map((point, index) =>
      renderStroke(formatLine([point, lineEnds[index]]), DIMENSION_COLOR, unit * 0.16),
    ),
    renderStroke(formatLine(lineEnds), DIMENSION_COLOR, unit * 0.45),
    lineEnds.map((point) => renderCircle(projectPoint(point), unit, DIMENSION_COLOR)),
    renderRect([x - 13 * unit, y - 3.8 * unit, 26 * unit, 7.6 * unit], DIMENSION_COLOR, 3.8 * unit),
    renderText(`${Math.hypot(...extent)} mm`, [x, y], 4.6 * unit, '#FFFFFF'),
  ];
  return { markup: joinMarkup(markup), points: lineEnds };
}

function tintColor(color) {
  return mapChannels(color, (_, index, [red, green, blue]) => {
    const lightness = (red + green + blue) / (3 * 255);
    return TINT_CHANNELS[index] + (255 - TINT_CHANNELS[index]) * lightness;
  });
}

/** Returns a square SVG document of `shapes` in one tint, with their width, depth and height marked. */
export function renderDimensionDrawing(shapes, { w, h, d }) {
  const { markup, points } = mergeShapes(shapes);
  const { min, max } = getBounds(points.map(projectPoint));
  const unit = Math.max(max[0] - min[0], max[1] - min[1]) / 100;
  const tintedMarkup = (renderGradients(markup) + markup).replace(/#[0-9a-f]{6}\b/gi, tintColor);
  const dimensions = [
    drawDimension([0, 0, 0], [0, h, 0], [-20 * unit, 0, 0], unit),
    drawDimension([w, 0, 0], [0, 0, d], [17 * unit, 0, 0], unit),
    drawDimension([0, 0, 0], [w, 0, 0], [0, 0, -24 * unit], unit),
  ];
  return renderSvg([{ markup: tintedMarkup, points }, dimensions], 96);
}
