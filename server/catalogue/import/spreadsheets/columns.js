import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import {
  allowNoValue,
  createKeywordParser,
  parseCategoryPath,
  parseDocuments,
  parseLine,
  parseParagraphs,
  parseReferences,
} from './cells.js';
import { parseBarcodes, parseCode, parseCodes } from './codeCells.js';
import {
  createMeasurementParser,
  parsePrice,
  parseQuantity,
  parseVatRate,
  parseWholeNumber,
} from './numberCells.js';

const parseBoolean = createKeywordParser([
  [true, 'Yes', 'y', 'true', '1'],
  [false, 'No', 'n', 'false', '0'],
]);
const parseType = createKeywordParser([
  ['product', 'Product', 'equipment'],
  ['spare', 'Spare', 'spares', 'spare part'],
]);
const parsePowerType = createKeywordParser(
  Object.entries(POWER_TYPE_LABELS).map(([value, label]) => [value, label, value]),
);

/** `path` is a product field, or `[field, key]` for one entry of an object. The first heading is the documented one. */
function defineColumn(path, parseCell, headings) {
  const [field, key] = [path].flat();
  return { field, key, parseCell, headings };
}

function defineNumberColumn(path, parseCell, headings) {
  return { ...defineColumn(path, parseCell, headings), isNumeric: true };
}

function defineMeasurementColumn(path, unit, headings) {
  return defineNumberColumn(path, allowNoValue(createMeasurementParser(unit)), headings);
}

const PRICE_HEADINGS = ['ex', 'exc', 'excl', 'excluding'].flatMap((word) => [
  `Price ${word} VAT`,
  `Price ${word} VAT GBP`,
  `Unit price ${word} VAT`,
  `${word} VAT price`,
]);

export const COLUMNS = [
  defineColumn('sku', parseCode, ['SKU', 'SKU code', 'Product code', 'Stock code', 'Item code']),
  defineColumn('title', parseLine, ['Title', 'Name', 'Product name', 'Product title']),
  defineColumn('categoryPath', parseCategoryPath, ['Category', 'Category name']),
  defineColumn('subcategoryPath', allowNoValue(parseCategoryPath, []), ['Subcategory']),
  defineColumn('brand', allowNoValue(parseLine), ['Brand', 'Manufacturer', 'Make']),
  defineNumberColumn('priceExVatPence', parsePrice, [...PRICE_HEADINGS, 'Net price']),
  defineNumberColumn('vatRate', parseVatRate, ['VAT rate', 'Tax rate']),
  defineNumberColumn('stock', parseQuantity, [
    'Stock',
    'Warehouse stock',
    'Stock warehouse',
    'Stock level',
    'Stock quantity',
    'Stock qty',
    'On hand',
  ]),
  defineColumn('barcodes', allowNoValue(parseBarcodes, []), ['Barcodes', 'Barcode', 'EAN', 'GTIN', 'UPC']),
  defineColumn('type', parseType, ['Type']),
  defineColumn('description', allowNoValue(parseParagraphs), ['Description']),
  defineColumn('partNumber', allowNoValue(parseCode), ['Part number', 'Part no', 'MPN']),
  defineColumn('compatibleWith', allowNoValue(parseCodes, []), ['Compatible with', 'Fits']),
  defineColumn('images', allowNoValue(parseReferences, []), ['Images', 'Image', 'Image URL', 'Image URLs']),
  defineColumn('documents', allowNoValue(parseDocuments, []), ['Documents']),
  defineMeasurementColumn(['dimensionsMm', 'w'], 'mm', ['Width mm']),
  defineMeasurementColumn(['dimensionsMm', 'd'], 'mm', ['Depth mm']),
  defineMeasurementColumn(['dimensionsMm', 'h'], 'mm', ['Height mm']),
  defineMeasurementColumn('weightKg', 'kg', ['Weight kg']),
  defineColumn('powerType', allowNoValue(parsePowerType), ['Power type', 'Fuel', 'Fuel type']),
  defineMeasurementColumn('powerKw', 'kW', ['Power kW', 'Electric kW']),
  defineMeasurementColumn('gasKw', 'kW', ['Gas kW']),
  defineMeasurementColumn('dutyHoursPerDay', 'hours', ['Hours per day', 'Duty hours per day']),
  defineNumberColumn('leadTimeDays', allowNoValue(parseWholeNumber), ['Lead time days']),
  defineColumn('isMadeToOrder', parseBoolean, ['Made to order']),
  defineColumn('isDiscontinued', parseBoolean, ['Discontinued']),
];

export function createDepotColumn({ id, name }) {
  const headings = [name, id].flatMap((depot) => [`Stock ${depot}`, `Stock at ${depot}`, `${depot} stock`]);
  return defineNumberColumn(['depotStock', id], parseQuantity, headings);
}

const FIELD_LABELS = {
  categoryId: 'Category',
  dimensionsMm: 'Dimensions',
  options: 'Options',
  configurable: 'Configurable',
  reviews: 'Reviews',
  faqItems: 'Questions',
  familySku: 'Family SKU',
  choiceIds: 'Choices',
  optionSetIds: 'Option sets',
  additionalCategoryIds: 'Other categories',
  specifications: 'Specifications',
  sale: 'Sale price ex VAT',
  backorderDays: 'Back-order days',
  deliveryClass: 'Delivery class',
  gasType: 'Gas type',
  electricalSupply: 'Electrical supply',
  warrantyMonths: 'Warranty months',
};

/** Returns the name that staff know a product field by. */
export function getFieldLabel(field) {
  return FIELD_LABELS[field] ?? COLUMNS.find((column) => column.field === field).headings[0];
}
