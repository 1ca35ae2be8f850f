import { PARAGRAPHS } from '../cells/cellTypes.js';
import { normalizeLabel } from '../cells/textCells.js';
import { SPECIFICATION_PREFIX } from '../columns/productColumns.js';
import { catchCellError, listPrefixedCells } from '../tables/rows.js';

function mergeDimensions(dimensions, storedDimensions) {
  const mergedDimensions = { ...storedDimensions, ...dimensions };
  return ['w', 'd', 'h'].every((key) => mergedDimensions[key] === null) ? null : mergedDimensions;
}

/** A new sale price does not take the dates of a sale that has ended, which would leave it without effect. */
function mergeSale(sale, storedSale, today) {
  const keptSale = sale.priceExVatPence && storedSale?.endsOn < today ? {} : { ...storedSale };
  for (const [key, value] of Object.entries(sale)) {
    if (value !== null) keptSale[key] = value;
    else if (keptSale[key]) delete keptSale[key];
  }
  return sale.priceExVatPence === null || Object.keys(keptSale).length === 0 ? null : keptSale;
}

/** A cell does not show the kind of a document, so one that is already stored keeps its own. */
function mergeDocuments(documents, storedDocuments = []) {
  return documents.map((document) => ({
    ...document,
    kind: (storedDocuments.find(({ url }) => url === document.url) ?? document).kind,
  }));
}

/** Each "Spec:" cell sets or clears one specification. The others keep their values and their order. */
function mergeSpecifications(row, cells, baseSpecifications = []) {
  const specifications = [...baseSpecifications];
  for (const { heading, name, cell } of cells) {
    const value = catchCellError(row, heading, () => PARAGRAPHS.parseCell(cell));
    const index = baseSpecifications.findIndex((item) => normalizeLabel(item.name) === normalizeLabel(name));
    if (index < 0) specifications.push({ name, value });
    else specifications[index] = { ...specifications[index], value };
  }
  return specifications.filter(({ value }) => value);
}

/** Completes, in place, each of `fields` that several cells make up, because an empty cell changes nothing. */
export function mergeCompositeFields(fields, { row, stored = {}, today }) {
  fields.dimensionsMm &&= mergeDimensions(fields.dimensionsMm, stored.dimensionsMm);
  fields.sale &&= mergeSale(fields.sale, stored.sale, today);
  fields.documents &&= mergeDocuments(fields.documents, stored.documents);
  const cells = listPrefixedCells(row, SPECIFICATION_PREFIX);
  if (cells.length > 0)
    fields.specifications = mergeSpecifications(row, cells, fields.specifications ?? stored.specifications);
}
