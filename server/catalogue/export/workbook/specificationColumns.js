import { isNoValueCell, normalizeLabel } from '../../import/spreadsheets/cells/textCells.js';

const MAX_SPECIFICATION_COLUMNS = 60;

/** Returns whether a heading and a cell read back as exactly this specification. */
function fitsColumn({ name, value }) {
  const isPlainText = (text) => text === text.replace(/\s+/g, ' ').normalize();
  return isPlainText(name) && isPlainText(value) && !value.startsWith('#') && !isNoValueCell(value);
}

function listCommonestNames(specificationLists) {
  const countsByName = new Map();
  for (const { name } of specificationLists.flat()) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  const namesByKey = new Map();
  for (const [name] of [...countsByName].sort((left, right) => right[1] - left[1])) {
    if (!namesByKey.has(normalizeLabel(name))) namesByKey.set(normalizeLabel(name), name);
  }
  return [...namesByKey.values()].slice(0, MAX_SPECIFICATION_COLUMNS);
}

/** Returns the names that get a "Spec:" column, each after the one that it follows where it is first seen. */
export function listSpecificationNames(specificationLists) {
  const pendingNames = new Set(listCommonestNames(specificationLists));
  const names = [];
  for (const specifications of specificationLists) {
    if (!specifications.some(({ name }) => pendingNames.has(name))) continue;
    let nextIndex = 0;
    for (const { name } of specifications) {
      if (pendingNames.delete(name)) names.splice(nextIndex, 0, name);
      nextIndex = Math.max(nextIndex, names.indexOf(name) + 1);
    }
  }
  return names;
}

/** Returns whether the columns with `names` hold all of `specifications`, in their order. */
export function fitsSpecificationColumns(specifications, names) {
  const indexes = specifications.map(({ name }) => names.indexOf(name));
  return specifications.every(
    (item, index) => fitsColumn(item) && indexes[index] > (indexes[index - 1] ?? -1),
  );
}
