import { loadFont, REGULAR_FONT } from '../../platform/pdf/fonts.js';

const INITIAL_STYLE = {
  fill: 'none',
  fillOpacity: 1,
  stroke: 'none',
  strokeWidth: 1,
  strokeLinecap: 'butt',
  strokeLinejoin: 'miter',
};

const PATH_TRACERS = {
  rect: (pdf, { x = 0, y = 0, width, height, rx = 0 }) => pdf.roundedRect(x, y, width, height, rx),
  ellipse: (pdf, { cx = 0, cy = 0, rx, ry }) => pdf.ellipse(cx, cy, rx, ry),
  path: (pdf, { d }) => pdf.path(d),
};

function paintPath(pdf, type, attributes) {
  const { fill, fillOpacity, stroke, strokeWidth, strokeLinecap, strokeLinejoin, strokeDasharray } =
    attributes;
  const isFilled = fill !== 'none';
  const isStroked = stroke !== 'none';
  if (isFilled) pdf.fillColor(fill, fillOpacity);
  if (isStroked)
    pdf.strokeColor(stroke).lineWidth(strokeWidth).lineCap(strokeLinecap).lineJoin(strokeLinejoin);
  if (strokeDasharray) pdf.dash(strokeDasharray);
  PATH_TRACERS[type](pdf, attributes);
  if (isFilled && isStroked) pdf.fillAndStroke();
  else if (isFilled) pdf.fill();
  else pdf.stroke();
}

function paintText(pdf, text, { x, y, fill, fontSize, textAnchor }) {
  pdf.font(loadFont(REGULAR_FONT)).fontSize(fontSize).fillColor(fill);
  const left = textAnchor === 'middle' ? x - pdf.widthOfString(text) / 2 : x;
  pdf.text(text, left, y, { lineBreak: false, baseline: 'alphabetic' });
}

/** Paints a shape of `renderDrawing`. As in SVG, a shape inherits the attributes of its groups. */
export function drawShape(
  pdf,
  { type, attributes, matrix, children, text },
  inheritedAttributes = INITIAL_STYLE,
) {
  const ownAttributes = { ...inheritedAttributes, ...attributes };
  pdf.save();
  if (type === 'g') {
    pdf.transform(...matrix);
    for (const child of children) drawShape(pdf, child, ownAttributes);
  } else if (type === 'text') paintText(pdf, text, ownAttributes);
  else paintPath(pdf, type, ownAttributes);
  pdf.restore();
}
