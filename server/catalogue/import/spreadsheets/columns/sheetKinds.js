/** A kind of sheet is recognised by its header, which must have its `requiredColumns`. */
import * as types from '../cells/cellTypes.js';
import { parseTimestamp } from '../cells/dateCells.js';
import { parseCategoryPath } from '../cells/listCells.js';
import { defineColumn } from './definitions.js';
import {
  ID_COLUMN,
  OPTION_COLUMNS,
  QUESTION_COLUMN,
  RULE_CHOICES_COLUMN,
  RULE_COLUMN,
  RULE_COLUMNS,
  SET_COLUMN,
  WHEN_COLUMN,
} from './optionColumns.js';
import { DELIVERY_CLASS_COLUMN, PRODUCT_COLUMNS, SKU_COLUMN } from './productColumns.js';

export const PRODUCT_SHEET = { name: 'Products', columns: PRODUCT_COLUMNS, requiredColumns: [SKU_COLUMN] };
export const OPTION_SHEET = {
  name: 'Options',
  columns: OPTION_COLUMNS,
  requiredColumns: [SET_COLUMN, QUESTION_COLUMN],
};
export const RULE_SHEET = {
  name: 'Rules',
  columns: RULE_COLUMNS,
  requiredColumns: [SET_COLUMN, WHEN_COLUMN, RULE_COLUMN, RULE_CHOICES_COLUMN],
};

export const CATEGORY_PATH_COLUMN = defineColumn(
  'path',
  { parseCell: parseCategoryPath, width: 48 },
  'Category',
);
const CATEGORY_VALUE_COLUMNS = [DELIVERY_CLASS_COLUMN, defineColumn('imageUrl', types.REFERENCE, 'Image')];
export const CATEGORY_SHEET = {
  name: 'Categories',
  columns: [CATEGORY_PATH_COLUMN, ...CATEGORY_VALUE_COLUMNS, ID_COLUMN],
  requiredColumns: [CATEGORY_PATH_COLUMN],
  valueColumns: CATEGORY_VALUE_COLUMNS,
};

/** A sheet with one row for each item in the list `field` of a product. */
function defineListSheet({ name, field, idPrefix }, requiredColumns, optionalColumns) {
  const valueColumns = [...requiredColumns, ...optionalColumns];
  const columns = [SKU_COLUMN, ...valueColumns, ID_COLUMN];
  return { name, field, idPrefix, columns, requiredColumns: [SKU_COLUMN, ...requiredColumns], valueColumns };
}

export const LIST_SHEETS = [
  defineListSheet(
    { name: 'FAQs', field: 'faqItems', idPrefix: 'faq' },
    [
      defineColumn('question', { ...types.LINE, width: 48 }, 'Question'),
      defineColumn('answer', types.PARAGRAPHS, 'Answer'),
    ],
    [defineColumn('topic', types.createOptionalType(types.LINE), 'Topic')],
  ),
  defineListSheet(
    { name: 'Reviews', field: 'reviews', idPrefix: 'review' },
    [
      defineColumn('authorDisplay', types.LINE, 'Author'),
      defineColumn('rating', types.WHOLE_NUMBER, 'Rating'),
    ],
    [
      defineColumn('body', types.PARAGRAPHS, 'Review'),
      defineColumn(
        'createdAt',
        types.createOptionalType({ parseCell: parseTimestamp, isDate: true, width: 26 }),
        'Date',
      ),
    ],
  ),
];

export const SHEET_KINDS = [PRODUCT_SHEET, OPTION_SHEET, RULE_SHEET, CATEGORY_SHEET, ...LIST_SHEETS];

const FIELD_LABELS = {
  categoryId: 'Category',
  additionalCategoryIds: 'Other categories',
  dimensionsMm: 'Dimensions',
  options: 'Options',
  optionSetIds: 'Option sets',
  choiceIds: 'Choice',
  choices: 'Choice',
  reviews: 'Reviews',
  faqItems: 'FAQs',
  requiresAnyOf: 'Needs one of',
  excludes: 'Not with',
};
const ALL_COLUMNS = SHEET_KINDS.flatMap(({ columns }) => columns);

/** Returns the name that staff know a field by, or undefined when it has none. */
export function getFieldLabel(field) {
  return (
    FIELD_LABELS[field] ??
    ALL_COLUMNS.find((column) => [column.field, column.key].includes(field))?.headings[0]
  );
}
