import { getOverheadHeight } from '@hobandhatch/domain/catalogue/drawing/elevation/drawFittings.js';
import { renderDrawing, renderOutline } from '@hobandhatch/domain/catalogue/drawing/renderDrawing.js';
import { listSelectionLines } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { AXES } from '@hobandhatch/domain/catalogue/options/specification.js';
import { listSpecificationRows } from '@hobandhatch/domain/catalogue/options/specificationRows.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { CONTENT_LEFT, CONTENT_WIDTH, drawRule } from '../../platform/pdf/layout.js';
import { drawColumns, drawDetails, drawNotes, drawTitle, SECTION_GAP } from '../../platform/pdf/sections.js';
import { drawFittedTable } from './drawFittedTable.js';
import { drawShape } from './drawShape.js';

const DRAWING_HEIGHT = 230;
// Brings the drawing's text, which is sized for a screen, to the size of the body text.
const DRAWING_SCALE = 0.78;

function renderLineDrawing({ drawing, specification }) {
  const frame = {
    width: CONTENT_WIDTH / DRAWING_SCALE,
    height: DRAWING_HEIGHT / DRAWING_SCALE,
  };
  if (drawing) return renderDrawing(drawing, { ...frame, dimensions: 'all' });
  const dimensionsMm = specification?.dimensionsMm;
  return AXES.every((axis) => dimensionsMm?.[axis]) ? renderOutline(dimensionsMm, frame) : null;
}

function drawLineDrawing(pdf, line) {
  const shape = renderLineDrawing(line);
  if (!shape) return;
  const top = pdf.y;
  pdf.save().translate(CONTENT_LEFT, top).scale(DRAWING_SCALE);
  drawShape(pdf, shape);
  pdf.restore();
  pdf.y = top + DRAWING_HEIGHT;
}

function drawSpecification(pdf, specification) {
  const rows = listSpecificationRows({ ...specification, warrantyMonths: null });
  if (rows.length === 0)
    return drawColumns(pdf, [[['body', 'Size and loads are not recorded. See the maker’s spec sheet.']]]);
  drawDetails(pdf, Object.fromEntries(rows.map(({ name, value }) => [name, value])));
}

function listNotes({ line, problems }) {
  const usesGas = line.specification?.gasType || line.specification?.gasKw;
  const advice = [
    getOverheadHeight(line.drawing?.fittings ?? []) > 0 &&
      'The height is to the worktop, and fittings stand above it.',
    'Check the manual for clearances and connections.',
    usesGas && 'Gas must be connected by a Gas Safe registered engineer.',
  ];
  return [
    problems.length > 0 && `Not ready to order, so these figures may change. ${problems[0].message}`,
    advice.filter(Boolean).join(' '),
  ];
}

function listTableEntries({ selections, components = [] }) {
  return [
    ...listSelectionLines(selections).map(({ optionName, label }) => ({ name: optionName, value: label })),
    ...components.map(({ qty, title, sku }) => ({
      name: 'Supplied with',
      value: `${qty} × ${title} (${sku})`,
    })),
  ];
}

/** The template of a fitter's sheet, which is always one page and shows no price. */
export function drawDocument(pdf, content) {
  const { line } = content;
  drawTitle(pdf, { title: content.title, number: content.reference });
  drawRule(pdf, 12);
  drawColumns(pdf, [
    [
      ['heading', line.title],
      [
        'caption',
        `${line.sku} · ${content.qty ? `Quantity ${content.qty}` : 'Per unit'} · ${formatDate(content.issuedAt)}`,
      ],
    ],
  ]);
  drawLineDrawing(pdf, line);
  drawRule(pdf, 10);
  drawSpecification(pdf, line.specification);
  drawNotes(pdf, listNotes(content));
  const entries = listTableEntries(line);
  if (entries.length === 0) return;
  pdf.y += SECTION_GAP * 0.75;
  drawColumns(pdf, [
    [['label', line.drawing?.modules.length > 1 ? 'Choices (modules run left to right)' : 'Choices']],
  ]);
  pdf.y += 4;
  drawFittedTable(pdf, entries);
}
