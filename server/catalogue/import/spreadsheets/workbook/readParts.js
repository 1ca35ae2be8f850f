import { posix } from 'node:path';
import { decodeXML } from 'entities';

const BUILT_IN_DATE_FORMAT_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
];
/** Matches quoted text, an escaped or padding character, and a colour, currency or locale in brackets. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[[^\][]*]/g;
const ESCAPED_CHARACTER_PATTERN = /_x([\dA-Fa-f]{4})_/g;

/**
 * Calls `onItem(text, attributes)` for each `itemName` element of a part, which is a cell or a shared string.
 * `text` joins its value and rich text runs, without the formula and the phonetic guide.
 */
export function parseTextItems(parsePart, path, itemName, onItem) {
  let attributes, text, isValue, isPhonetic;
  return parsePart(path, {
    onOpenTag(name, getAttributes) {
      if (name === itemName) [attributes, text] = [getAttributes(), ''];
      else if (name === 'rPh') isPhonetic = true;
      isValue = (name === 'v' || name === 't') && !isPhonetic;
    },
    onText(value) {
      if (isValue) text += value;
    },
    onCloseTag(name) {
      isValue = false;
      if (name === itemName) onItem(text, attributes);
      else if (name === 'rPh') isPhonetic = false;
    },
  });
}

/** Returns the text of a cell, or null if it is blank. It is a copy, since a substring retains its chunk of XML. */
export function decodeText(text) {
  const decodedText = text.replace(ESCAPED_CHARACTER_PATTERN, (_, hex) => String.fromCharCode(`0x${hex}`));
  return Buffer.from(decodedText.trim()).toString() || null;
}

/** Returns, for each key of `parentNamesByName`, the attributes of the elements with that name and parent. */
async function listElements(parsePart, path, parentNamesByName) {
  const elements = new Map(Object.keys(parentNamesByName).map((name) => [name, []]));
  const openNames = [];
  await parsePart(path, {
    onOpenTag(name, getAttributes) {
      if (openNames.at(-1) === parentNamesByName[name]) elements.get(name)?.push(getAttributes());
      openNames.push(name);
    },
    onCloseTag: () => openNames.pop(),
  });
  return Object.fromEntries(elements);
}

function isDateFormat(formatId, formatCode) {
  if (formatCode === undefined)
    return BUILT_IN_DATE_FORMAT_RANGES.some(([min, max]) => min <= formatId && formatId <= max);
  const tokens = decodeXML(formatCode).replace(FORMAT_LITERAL_PATTERN, '');
  return /[dmyhs]/i.test(tokens) && !/[0#?]/.test(tokens.replace(/s\.0+/i, ''));
}

/** Returns whether each cell style, by index, shows a number as a date. */
async function listDateStyles(parsePart, path) {
  const { numFmt, xf } = await listElements(parsePart, path, { numFmt: 'numFmts', xf: 'cellXfs' });
  const codesById = new Map(numFmt.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return xf.map(({ numFmtId }) => isDateFormat(Number(numFmtId), codesById.get(numFmtId)));
}

async function listSharedStrings(parsePart, path) {
  const strings = [];
  await parseTextItems(parsePart, path, 'si', (text) => strings.push(decodeText(text)));
  return strings;
}

/** Returns the `{ name, path }` of each of the `sheets`, and what their cells refer to. */
export async function readWorkbookParts(parsePart) {
  const { Relationship } = await listElements(parsePart, '/xl/_rels/workbook.xml.rels', {
    Relationship: 'Relationships',
  });
  const parts = Relationship.map(({ Id, Type, Target }) => ({
    id: Id,
    type: posix.basename(Type),
    path: posix.resolve('/xl', decodeXML(Target)),
  }));
  const partsById = new Map(parts.map((part) => [part.id, part]));
  function readOptionalPart(type, listItems) {
    const part = parts.find((candidate) => candidate.type === type);
    return part ? listItems(parsePart, part.path) : [];
  }
  const { sheet, workbookPr } = await listElements(parsePart, '/xl/workbook.xml', {
    sheet: 'sheets',
    workbookPr: 'workbook',
  });
  return {
    sheets: sheet.flatMap((attributes) => {
      const part = partsById.get(attributes[Object.keys(attributes).find((name) => name.endsWith(':id'))]);
      return part?.type === 'worksheet' ? { name: decodeXML(attributes.name), path: part.path } : [];
    }),
    hasEpoch1904: ['1', 'true'].includes(workbookPr[0]?.date1904),
    isDateByStyle: await readOptionalPart('styles', listDateStyles),
    sharedStrings: await readOptionalPart('sharedStrings', listSharedStrings),
  };
}
