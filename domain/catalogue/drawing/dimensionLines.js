/** Dimension lines are in points, so that their text keeps its size at any scale. */
import { createGroup, createLine, createRect, createText } from './elevation/shapes.js';

const FONT_SIZE = 12;
const MIN_LABELLED_LENGTH = 25;

function createLabel(text, attributes) {
  return createText(text, { fontSize: FONT_SIZE, fill: 'dimension', stroke: 'none', ...attributes });
}

/** Runs right from `x`, `y`, with `text` below it. */
export function drawHorizontalDimension({ x, y, length, text, isActive = false }) {
  const color = isActive ? 'brand' : 'dimension';
  const label = {
    x: length / 2,
    y: 16,
    textAnchor: 'middle',
    fill: color,
    fontWeight: isActive ? 'bold' : 'normal',
  };
  return createGroup({ x, y }, [
    createLine(`M0 -3v6m0 -3H${length}m0 -3v6`, color, 1),
    isActive && createRect({ y: -1.5, width: length, height: 3, fill: color, stroke: 'none' }),
    length >= MIN_LABELLED_LENGTH && createLabel(text, label),
  ]);
}

/** Runs up from the floor at `x`, with `text` on its right. */
export function drawVerticalDimension({ x, length, text }) {
  return createGroup({ x }, [
    createLine(`M-3 0h6m-3 0V${-length}m-3 0h6`, 'dimension', 1),
    createLabel(text, { x: 6, y: FONT_SIZE / 3 - length / 2 }),
  ]);
}
