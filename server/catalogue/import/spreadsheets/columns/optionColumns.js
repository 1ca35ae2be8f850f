import { DRAWING_PARTS } from '@hobandhatch/domain/catalogue/drawing/drawingParts.js';
import * as types from '../cells/cellTypes.js';
import { parsePriceDelta } from '../cells/numberCells.js';
import { createKeywordParser, parseText, splitList } from '../cells/textCells.js';
import { defineColumn } from './definitions.js';
import { SUPPLY_COLUMNS } from './productColumns.js';

const { createKeywordType, createListType, createOptionalType, createSignedType } = types;

const OPTION_KIND = createKeywordType([
  ['select', 'Pick one', 'select', 'choose one'],
  ['addon', 'Tick any', 'add-on'],
  ['text', 'Text'],
  ['number', 'Number'],
]);
const RULE_FIELD = createKeywordType([
  ['requiresAnyOf', 'Needs one of', 'needs', 'requires'],
  ['excludes', 'Not with', 'excludes'],
]);
const FLAG = createOptionalType(types.BOOLEAN);
const OPTIONAL_LINE = createOptionalType(types.LINE);
const PRICE_DELTA = createOptionalType({ ...types.POUNDS, parseCell: parsePriceDelta });
const parseDrawingPart = createKeywordParser(DRAWING_PARTS.map((part) => [part, part]));
const DRAWING_PART_LIST = createListType((cell) =>
  splitList(parseText(cell), /[,;|\n]/).map(parseDrawingPart),
);

export const SET_COLUMN = defineColumn('setName', types.LINE, 'Set', 'Option set', 'Set or SKU', 'SKU');
export const SET_ID_COLUMN = defineColumn('setId', types.ID, 'Set ID');
export const ID_COLUMN = defineColumn('id', types.ID, 'ID');
export const QUESTION_COLUMN = defineColumn('name', types.LINE, 'Question', 'Option');
export const KIND_COLUMN = defineColumn('kind', OPTION_KIND, 'Type');
export const LABEL_COLUMN = defineColumn('label', { ...types.LINE, width: 36 }, 'Choice');
export const LINK_COLUMN = defineColumn('productSku', createOptionalType(types.CODE), 'Adds SKU');
export const PRICE_DELTA_COLUMN = defineColumn(
  'priceDeltaPence',
  PRICE_DELTA,
  'Extra price',
  'Extra price ex VAT',
);

const MAIN_QUESTION_COLUMNS = [QUESTION_COLUMN, KIND_COLUMN, defineColumn('isRequired', FLAG, 'Required')];
const QUESTION_COLUMNS = [
  ...MAIN_QUESTION_COLUMNS,
  defineColumn('helpText', types.PARAGRAPHS, 'Help text'),
  defineColumn('stepTitle', OPTIONAL_LINE, 'Step title'),
];

export const CHOICE_COLUMNS = [
  LABEL_COLUMN,
  LINK_COLUMN,
  defineColumn('productQty', types.WHOLE_NUMBER, 'Adds quantity', 'Adds qty', 'Quantity'),
  PRICE_DELTA_COLUMN,
  defineColumn('isDefault', FLAG, 'Default'),
  defineColumn('description', types.PARAGRAPHS, 'Description'),
  defineColumn('imageUrl', types.REFERENCE, 'Image'),
  defineColumn('skuSuffix', createOptionalType(types.CODE), 'SKU suffix'),
  defineColumn('isDeliveryOnly', FLAG, 'Delivery only'),
  ...SUPPLY_COLUMNS,
  defineColumn('powerKwDelta', createSignedType('kW'), 'Extra power kW'),
  defineColumn('gasKwDelta', createSignedType('kW'), 'Extra gas kW'),
  defineColumn('widthDeltaMm', createSignedType('mm'), 'Extra width mm'),
  defineColumn('drawingParts', DRAWING_PART_LIST, 'Drawing parts'),
  defineColumn('drawingColor', types.REFERENCE, 'Drawing colour'),
];

const DIMENSION = createKeywordType([
  ['w', 'Width', 'w'],
  ['d', 'Depth', 'd'],
  ['h', 'Height', 'h'],
]);

/** The columns that describe a question of each kind. */
export const COLUMNS_BY_KIND = {
  select: QUESTION_COLUMNS,
  addon: QUESTION_COLUMNS,
  text: [
    ...QUESTION_COLUMNS,
    PRICE_DELTA_COLUMN,
    defineColumn('maxLength', types.WHOLE_NUMBER, 'Max length'),
  ],
  number: [
    ...QUESTION_COLUMNS,
    defineColumn('min', createSignedType('units'), 'Min', 'Minimum'),
    defineColumn('max', createSignedType('units'), 'Max', 'Maximum'),
    defineColumn('step', createSignedType('units'), 'Step'),
    defineColumn('unit', types.REFERENCE, 'Unit'),
    defineColumn('pricePerStepPence', PRICE_DELTA, 'Price per step'),
    defineColumn('dimension', createOptionalType(DIMENSION), 'Dimension'),
  ],
};

export const OPTION_VALUE_COLUMNS = [
  ...new Set([...MAIN_QUESTION_COLUMNS, ...CHOICE_COLUMNS, ...Object.values(COLUMNS_BY_KIND).flat()]),
];
export const OPTION_COLUMNS = [SET_COLUMN, ...OPTION_VALUE_COLUMNS, ID_COLUMN, SET_ID_COLUMN];

export const WHEN_COLUMN = defineColumn('when', { ...types.LINE, width: 40 }, 'When');
export const RULE_COLUMN = defineColumn('ruleField', RULE_FIELD, 'Rule');
export const RULE_CHOICES_COLUMN = defineColumn('choiceNames', types.PARAGRAPHS, 'Choices');
export const MESSAGE_COLUMN = defineColumn('constraintMessage', types.PARAGRAPHS, 'Message');
export const RULE_COLUMNS = [
  SET_COLUMN,
  WHEN_COLUMN,
  RULE_COLUMN,
  RULE_CHOICES_COLUMN,
  MESSAGE_COLUMN,
  SET_ID_COLUMN,
];

/** The fields of a choice that list other choices. */
export const RULE_FIELDS = ['requiresAnyOf', 'excludes'];
