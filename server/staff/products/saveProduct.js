import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { importSource } from '../../catalogue/import/importCatalogue.js';
import { parseDate } from '../../catalogue/import/spreadsheets/cells/dateCells.js';
import {
  parsePence,
  parsePrice,
  parseWholeNumber,
} from '../../catalogue/import/spreadsheets/cells/numberCells.js';
import { CellError } from '../../catalogue/import/spreadsheets/cells/textCells.js';
import { createProblemList, InvalidFileError } from '../../platform/dataFiles/problems.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { getFieldLabel, getStockFieldName, readProductForm } from './formFields.js';

const SALE_FIELD_NAMES = { priceExVatPence: 'salePrice', startsOn: 'saleFrom', endsOn: 'saleTo' };

/** Returns the name of the form field that sets the value at `path` of the catalogue. */
function getFieldName(path) {
  const [field, key] = path.slice(path[2] === 'variants' ? 4 : 2);
  if (field === 'sale') return SALE_FIELD_NAMES[key] ?? 'salePrice';
  if (field === 'depotStock') return getStockFieldName(key);
  return field === 'title' || field === 'stock' ? field : 'price';
}

function parseField({ texts, problems }, name, parseCell) {
  try {
    if (texts[name] === '') throw new CellError('is required');
    return parseCell(texts[name], {});
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    problems.addLocatedProblem(name, error.message);
  }
}

/** Emptying the sale price ends the sale. Dates that are typed without one are a mistake. */
function parseSale(form) {
  const { texts, isEdited } = form;
  if (!texts.salePrice && !['saleFrom', 'saleTo'].some((name) => texts[name] && isEdited(name))) return null;
  return {
    priceExVatPence: parseField(form, 'salePrice', parsePence),
    ...(texts.saleFrom && { startsOn: parseField(form, 'saleFrom', parseDate) }),
    ...(texts.saleTo && { endsOn: parseField(form, 'saleTo', parseDate) }),
  };
}

/** Returns the edited fields as a product or variant in the JSON format. */
function parseItem(form, { product, locations }) {
  const { texts, isEdited } = form;
  const counts = locations
    .filter(({ id }) => isEdited(getStockFieldName(id)))
    .map(({ id }) => [id, parseField(form, getStockFieldName(id), parseWholeNumber)]);
  const { [WAREHOUSE_ID]: stock, ...depotStock } = Object.fromEntries(counts);
  return {
    sku: product.sku,
    stock,
    depotStock,
    ...(isEdited('title') && { title: product.family ? texts.title || null : texts.title }),
    ...(isEdited('price') && { priceExVatPence: parseField(form, 'price', parsePrice) }),
    ...(Object.values(SALE_FIELD_NAMES).some(isEdited) && { sale: parseSale(form) }),
  };
}

function wrapInFamily(item, { family }) {
  if (!family) return item;
  return { sku: family.sku, variants: family.variants.map(({ sku }) => (sku === item.sku ? item : { sku })) };
}

function buildInput({ values, ...stored }, postedValues) {
  const texts = Object.fromEntries(
    Object.keys(values).map((name) => [name, postedValues[name]?.trim() ?? values[name]]),
  );
  const problems = createProblemList(getFieldName);
  const item = parseItem({ texts, problems, isEdited: (name) => texts[name] !== values[name] }, stored);
  problems.throwProblems();
  return { input: { products: [wrapInFamily(item, stored.product)] }, problems };
}

function describeIssue({ location, message }, form) {
  const cause = message.replace('the sale price ', '').replace('startsOn', 'the first day');
  return { parameter: location, message: `${getFieldLabel(location, form)} ${cause}.` };
}

/** Imports the text in `postedValues` into a product. Returns whether anything changed. */
export async function saveProduct(context, { productId, postedValues, expectedVersion }) {
  let storedForm;
  async function readInput(transaction) {
    storedForm = await readProductForm(transaction, productId);
    return buildInput(storedForm, postedValues);
  }
  // A form that is sent twice has nothing left to change, and is not stale.
  function confirmPlan(transaction, { changedCount }) {
    if (changedCount > 0) assertVersion(expectedVersion, storedForm.values);
    return changedCount > 0;
  }
  try {
    const { changedCount } = await importSource(context, { readInput }, { confirmPlan });
    return changedCount > 0;
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    assertVersion(expectedVersion, storedForm.values);
    throw new ApiError('invalid_input', {
      issues: error.problems.map((problem) => describeIssue(problem, storedForm)),
    });
  }
}
