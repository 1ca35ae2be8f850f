import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { formatVatRate } from '@hobandhatch/domain/orders/invoices.js';
import * as types from '../cells/cellTypes.js';
import { parseBarcodes, parseCodes } from '../cells/codeCells.js';
import {
  parseCategoryPath,
  parseCategoryPaths,
  parseDocuments,
  parseReferences,
  parseSpecifications,
} from '../cells/listCells.js';
import { parsePrice, parseQuantity, parseVatRate } from '../cells/numberCells.js';
import { ELECTRICAL_SUPPLY, GAS_TYPE } from '../cells/supplyCells.js';
import { defineColumn } from './definitions.js';

const { createKeywordType, createListType, createMeasurementType, createNumberType, createOptionalType } =
  types;

const PRODUCT_TYPE = createKeywordType([
  ['product', 'Product', 'equipment'],
  ['spare', 'Spare', 'spares', 'spare part'],
]);
const POWER_TYPE = createOptionalType(
  createKeywordType(Object.entries(POWER_TYPE_LABELS).map(([value, label]) => [value, label, value])),
);
const PRICE = { ...types.POUNDS, parseCell: parsePrice, nullText: 'POA' };
const VAT_RATE = {
  ...createNumberType(parseVatRate),
  formatValue: formatVatRate,
};
const QUANTITY = createNumberType(parseQuantity);
const DAYS = types.createCountType('day');
/** A stock system writes 0 for a product without back-orders. */
const BACKORDER_DAYS = { ...DAYS, parseCell: (cell, sheet) => DAYS.parseCell(cell, sheet) || null };
const DOCUMENTS = createListType(parseDocuments, ({ title, url }) => `${title}: ${url}`);
const SPECIFICATIONS = createListType(parseSpecifications, ({ name, value }) => `${name}: ${value}`, '\n');
const createCodeListType = (parseCell) => ({ ...createListType(parseCell), numberFormat: types.TEXT_FORMAT });

const EX_VAT_PHRASES = ['ex', 'exc', 'excl', 'excluding'].map((word) => `${word} VAT`);
const PRICE_HEADINGS = EX_VAT_PHRASES.flatMap((exVat) => [
  `Price ${exVat}`,
  `Price ${exVat} GBP`,
  `Unit price ${exVat}`,
  `${exVat} price`,
]);
const SALE_PRICE_HEADINGS = EX_VAT_PHRASES.map((exVat) => `Sale price ${exVat}`);
const STOCK_SYNONYMS = ['Warehouse stock', 'Stock warehouse', 'Stock level', 'Stock quantity', 'Stock qty'];

export const SKU_COLUMN = defineColumn(
  'sku',
  types.CODE,
  'SKU',
  'SKU code',
  'Product code',
  'Stock code',
  'Item code',
);
export const FAMILY_COLUMN = defineColumn(
  'familySku',
  createOptionalType(types.CODE),
  'Family SKU',
  'Parent SKU',
);
export const CATEGORY_COLUMN = defineColumn(
  'categoryPaths',
  { parseCell: parseCategoryPaths, width: 32 },
  'Category',
  'Category name',
  'Categories',
);
export const SUBCATEGORY_COLUMN = defineColumn(
  'subcategoryPath',
  createListType(parseCategoryPath),
  'Subcategory',
);
export const OPTION_SETS_COLUMN = defineColumn(
  'optionSetNames',
  { ...types.PARAGRAPHS, width: 24 },
  'Option sets',
  'Option set',
);
export const STOCK_COLUMN = defineColumn('stock', QUANTITY, 'Stock', ...STOCK_SYNONYMS, 'On hand');
export const DELIVERY_CLASS_COLUMN = defineColumn('deliveryClass', types.DELIVERY_CLASS, 'Delivery class');

/** A choice has these as well. */
export const SUPPLY_COLUMNS = [
  defineColumn('gasType', createOptionalType(GAS_TYPE), 'Gas type'),
  defineColumn('electricalSupply', createOptionalType(ELECTRICAL_SUPPLY), 'Electrical supply'),
  defineColumn('warrantyMonths', types.createCountType('month'), 'Warranty months'),
  defineColumn('leadTimeDays', DAYS, 'Lead time days'),
];

export const PRODUCT_COLUMNS = [
  SKU_COLUMN,
  defineColumn('title', { ...types.LINE, width: 48 }, 'Title', 'Name', 'Product name', 'Product title'),
  FAMILY_COLUMN,
  CATEGORY_COLUMN,
  SUBCATEGORY_COLUMN,
  defineColumn('brand', createOptionalType(types.LINE), 'Brand', 'Manufacturer', 'Make'),
  defineColumn('priceExVatPence', PRICE, ...PRICE_HEADINGS, 'Net price'),
  STOCK_COLUMN,
  OPTION_SETS_COLUMN,
  defineColumn(['sale', 'priceExVatPence'], createOptionalType(types.POUNDS), ...SALE_PRICE_HEADINGS),
  defineColumn(['sale', 'startsOn'], types.DATE, 'Sale from', 'Sale start', 'Sale starts'),
  defineColumn(['sale', 'endsOn'], types.DATE, 'Sale to', 'Sale end', 'Sale ends', 'Sale until'),
  defineColumn('vatRate', VAT_RATE, 'VAT rate', 'Tax rate'),
  defineColumn('barcodes', createCodeListType(parseBarcodes), 'Barcodes', 'Barcode', 'EAN', 'GTIN', 'UPC'),
  defineColumn('type', PRODUCT_TYPE, 'Type'),
  defineColumn('description', types.PARAGRAPHS, 'Description'),
  defineColumn('partNumber', createOptionalType(types.CODE), 'Part number', 'Part no', 'MPN'),
  defineColumn('compatibleWith', createCodeListType(parseCodes), 'Compatible with', 'Fits'),
  defineColumn('images', createListType(parseReferences), 'Images', 'Image', 'Image URL', 'Image URLs'),
  defineColumn('documents', DOCUMENTS, 'Documents'),
  defineColumn(['dimensionsMm', 'w'], createMeasurementType('mm'), 'Width mm'),
  defineColumn(['dimensionsMm', 'd'], createMeasurementType('mm'), 'Depth mm'),
  defineColumn(['dimensionsMm', 'h'], createMeasurementType('mm'), 'Height mm'),
  defineColumn('weightKg', createMeasurementType('kg'), 'Weight kg'),
  DELIVERY_CLASS_COLUMN,
  defineColumn('powerType', POWER_TYPE, 'Power type', 'Fuel', 'Fuel type'),
  defineColumn('powerKw', createMeasurementType('kW'), 'Power kW', 'Electric kW'),
  defineColumn('gasKw', createMeasurementType('kW'), 'Gas kW'),
  defineColumn('dutyHoursPerDay', createMeasurementType('hours'), 'Hours per day', 'Duty hours per day'),
  ...SUPPLY_COLUMNS,
  defineColumn('backorderDays', BACKORDER_DAYS, 'Back-order days'),
  defineColumn('isMadeToOrder', types.BOOLEAN, 'Made to order'),
  defineColumn('isDiscontinued', types.BOOLEAN, 'Discontinued'),
  defineColumn('configurable', types.BOOLEAN, 'Configurable'),
  defineColumn('specifications', SPECIFICATIONS, 'Specifications'),
];

/** A heading such as "Choice: Gas type" has one of these prefixes, and then any name. */
export const CHOICE_PREFIX = 'Choice';
export const SPECIFICATION_PREFIX = 'Spec';

export function createDepotColumn({ id, name }) {
  const headings = [name, id].flatMap((depot) => [`Stock ${depot}`, `Stock at ${depot}`, `${depot} stock`]);
  return defineColumn(['depotStock', id], QUANTITY, ...headings);
}

const COLUMNS_BY_ID_FIELD = {
  categoryId: CATEGORY_COLUMN,
  additionalCategoryIds: CATEGORY_COLUMN,
  optionSetIds: OPTION_SETS_COLUMN,
  variants: FAMILY_COLUMN,
};

/** Returns the first column that sets `field` of a product in the JSON format. */
export function findProductColumn(field) {
  return COLUMNS_BY_ID_FIELD[field] ?? PRODUCT_COLUMNS.find((column) => column.field === field);
}
