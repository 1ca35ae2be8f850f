import { stringify } from 'csv-stringify/sync';
import { formatCell } from '../../import/spreadsheets/columns/definitions.js';
import { ID_COLUMN, SET_ID_COLUMN } from '../../import/spreadsheets/columns/optionColumns.js';
import {
  CHOICE_PREFIX,
  OPTION_SETS_COLUMN,
  SPECIFICATION_PREFIX,
} from '../../import/spreadsheets/columns/productColumns.js';
import { OPTION_SHEET, PRODUCT_SHEET, RULE_SHEET } from '../../import/spreadsheets/columns/sheetKinds.js';
import { getPrefixedField, listProductColumns } from './buildProductSheet.js';
import { createWorkbook } from './createWorkbook.js';

const GAS_TYPE_FIELD = getPrefixedField(CHOICE_PREFIX, 'Gas type');
const CAPACITY_FIELD = getPrefixedField(SPECIFICATION_PREFIX, 'Capacity');
const SET_NAME = 'Example gas fitting';

const PRODUCTS = [
  {
    sku: 'EXAMPLE-FRYER',
    title: 'Countertop fryer, 8 litres',
    categoryPaths: 'Cooking > Fryers',
    brand: 'Example Brand',
    priceExVatPence: 59_500,
    stock: 12,
    sale: { priceExVatPence: 54_900 },
    barcodes: ['2999999000018'],
    description: 'A single-tank fryer that runs from a 13 A plug.',
    dimensionsMm: { w: 380, d: 475, h: 335 },
    weightKg: 9.5,
    powerType: 'electric',
    powerKw: 3,
    electricalSupply: 'plug',
    warrantyMonths: 24,
    [CAPACITY_FIELD]: '8 litres',
  },
  {
    sku: 'EXAMPLE-BASKET',
    title: 'Fryer basket',
    categoryPaths: 'Spares',
    priceExVatPence: 2499,
    stock: 40,
    type: 'spare',
    compatibleWith: ['EXAMPLE-FRYER'],
    weightKg: 0.6,
  },
  {
    sku: 'EXAMPLE-HOSE',
    title: 'Gas hose, 1 m',
    categoryPaths: 'Spares',
    priceExVatPence: 4899,
    stock: 60,
    weightKg: 1.2,
  },
  {
    sku: 'EXAMPLE-RANGE-N',
    title: 'Six-burner gas range',
    familySku: 'EXAMPLE-RANGE',
    [GAS_TYPE_FIELD]: 'Natural gas',
    categoryPaths: 'Cooking > Ranges',
    brand: 'Example Brand',
    priceExVatPence: 236_500,
    stock: 3,
    optionSetNames: SET_NAME,
    weightKg: 120,
  },
  {
    sku: 'EXAMPLE-RANGE-P',
    familySku: 'EXAMPLE-RANGE',
    [GAS_TYPE_FIELD]: 'LPG',
    priceExVatPence: 242_500,
    stock: 0,
    weightKg: 120,
    backorderDays: 5,
  },
].map((product) => ({ ...product, vatRate: 0.2 }));

const OPTIONS = [
  { setName: SET_NAME, name: 'Fitting', kind: 'addon', label: 'Gas hose', productSku: 'EXAMPLE-HOSE' },
  { setName: SET_NAME, name: 'Services', kind: 'addon', label: 'Installation', priceDeltaPence: 32_500 },
  {
    setName: 'EXAMPLE-RANGE',
    name: 'Base',
    kind: 'select',
    isRequired: true,
    label: 'Legs',
    isDefault: true,
  },
  { setName: 'EXAMPLE-RANGE', name: 'Base', label: 'Castors', priceDeltaPence: 7500 },
  { setName: 'EXAMPLE-RANGE', name: 'Extras', kind: 'addon', label: 'Splashback', priceDeltaPence: 16_500 },
  { setName: 'EXAMPLE-RANGE', name: 'Asset tag', kind: 'text', priceDeltaPence: 1500, maxLength: 20 },
];

const RULES = [
  {
    setName: SET_NAME,
    when: 'Services: Installation',
    ruleField: 'requiresAnyOf',
    choiceNames: 'Fitting: Gas hose',
    constraintMessage: 'Our fitter needs a new hose.',
  },
  {
    setName: 'EXAMPLE-RANGE',
    when: 'Extras: Splashback',
    ruleField: 'excludes',
    choiceNames: 'Base: Castors',
    constraintMessage: 'The splashback is fixed to the wall.',
  },
];

const PRODUCT_COLUMNS = listProductColumns({
  choiceNames: ['Gas type'],
  specificationNames: ['Capacity'],
  depots: [],
  hasStock: true,
});

/** Returns the Products sheet alone, so it names no option set. */
export function createCsvTemplate() {
  const columns = PRODUCT_COLUMNS.filter((column) => column !== OPTION_SETS_COLUMN);
  const rows = PRODUCTS.map((product) => columns.map((column) => formatCell(column, product)));
  return stringify([columns.map(({ headings }) => headings[0]), ...rows]);
}

/** Returns a workbook with every column that staff type, and a worked example that imports as it is. */
export function createTemplate() {
  const omitIds = ({ name, columns }) => ({
    name,
    columns: columns.filter((column) => column !== ID_COLUMN && column !== SET_ID_COLUMN),
  });
  return createWorkbook([
    { name: PRODUCT_SHEET.name, columns: PRODUCT_COLUMNS, records: PRODUCTS },
    { ...omitIds(OPTION_SHEET), records: OPTIONS },
    { ...omitIds(RULE_SHEET), records: RULES },
  ]);
}
