import { describeDrawing, renderDrawing } from '@hobandhatch/domain/catalogue/drawing/renderDrawing.js';
import { html } from 'htm/preact';

const FRAME = { width: 380, height: 250, dimensions: 'all' };

function renderShape({ type, attributes, matrix, children, text }) {
  const transform = matrix && `matrix(${matrix.join(' ')})`;
  return html`<${type} ...${attributes} transform=${transform}>${text ?? children?.map(renderShape)}<//>`;
}

/** Renders the `drawing` of a line as an inline SVG image. */
export function renderSvg(drawing) {
  const viewBox = `0 0 ${FRAME.width} ${FRAME.height}`;
  return html`<svg class="drawing" role="img" aria-label=${describeDrawing(drawing)} viewBox=${viewBox}>
    ${renderShape(renderDrawing(drawing, FRAME))}
  </svg>`;
}
