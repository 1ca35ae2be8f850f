/**
 * A shape is `{ type, attributes }`, with the name and camel-case attributes of an SVG element. A `g` has `children`
 * and a transform `matrix`, and a `text` has its `text`. A fill or stroke is the name of a colour in the palette.
 */

export const createRect = (attributes) => ({ type: 'rect', attributes });
export const createEllipse = (attributes) => ({ type: 'ellipse', attributes });
export const createPath = (d, attributes) => ({ type: 'path', attributes: { d, ...attributes } });
export const createText = (text, attributes) => ({ type: 'text', text, attributes });

/** Moves the origin of `children` to `x`, `y` and scales them. They may be nested arrays, and falsy ones are skipped. */
export function createGroup({ x = 0, y = 0, scaleX = 1, scaleY = scaleX, ...attributes }, children) {
  return {
    type: 'g',
    attributes,
    matrix: [scaleX, 0, 0, scaleY, x, y],
    children: children.flat(Infinity).filter(Boolean),
  };
}

/** A plate with a diagonal sheen, in the fill of its group. */
export function createPanel({ x = 0, y = 0, width, height, rx = 0 }) {
  const sheen = `M${x + width * 0.35} ${y}h${width * 0.3}l${-width * 0.25} ${height}h${-width * 0.3}z`;
  return [
    createRect({ x, y, width, height, rx, stroke: 'none' }),
    createPath(sheen, { fill: 'steelHighlight', fillOpacity: 0.2, stroke: 'none' }),
    createRect({ x, y, width, height, rx, fill: 'none' }),
  ];
}

export function createLine(d, stroke, strokeWidth, attributes) {
  return createPath(d, { fill: 'none', stroke, strokeWidth, ...attributes });
}
