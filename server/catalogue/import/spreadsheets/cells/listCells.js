import {
  createCellError,
  isNoValueCell,
  parseLine,
  parseParagraphs,
  parseText,
  splitList,
} from './textCells.js';

const SPEC_SHEET_TITLE_PATTERN = /\b(spec|data ?sheet)/i;

/** A path or URL may contain commas and semicolons, so they separate only after a file extension. */
export function parseReferences(cell) {
  return splitList(
    parseText(cell),
    /[|\r\n]|(?<=\.(?:jpe?g|png|webp|svg|pdf)|\/media\/[\da-f]{32})[,;]|[,;]?\s(?<!:\s+)(?=https:)/i,
  );
}

export function parseDocuments(cell) {
  return parseReferences(cell).map((entry) => {
    const [, title, url] = /^(.+?):\s*(\w+:\/\/.+|(?!\/\/)[^:]+)$/.exec(entry) ?? [];
    if (!title) throw createCellError(entry, 'needs a title, as in "User manual: manuals/fryer.pdf"');
    return { kind: SPEC_SHEET_TITLE_PATTERN.test(title) ? 'specSheet' : 'manual', title, url };
  });
}

export function parseSpecifications(cell) {
  return splitList(parseParagraphs(cell), '\n').map((line) => {
    const [, name, value] = /^(.+?):\s(.+)$/.exec(line) ?? /^(.+?):(.+)$/.exec(line) ?? [];
    if (!name) throw createCellError(line, 'needs a name, as in "Capacity: 8 litres"');
    return { name, value };
  });
}

/** Returns the names in "Cooking > Fryers". */
export function parseCategoryPath(cell) {
  const names = splitList(parseLine(cell), /[>›]/);
  if (names.length === 0 || isNoValueCell(names[0])) throw createCellError(cell, 'is not a category name');
  return names;
}

export function parseCategoryPaths(cell) {
  const paths = splitList(parseText(cell), '|');
  if (paths.length === 0) throw createCellError(cell, 'is not a category name');
  return paths.map(parseCategoryPath);
}

/** Splits a list of names at bars and line breaks, and at commas and semicolons unless `isKnownName(text)`. */
export function splitNames(text, isKnownName) {
  return splitList(text, /[|\n]/).flatMap((name) => (isKnownName(name) ? name : splitList(name, /[,;]/)));
}
