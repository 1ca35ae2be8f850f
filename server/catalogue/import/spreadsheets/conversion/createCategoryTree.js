import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { normalizeName } from '../../validation/normalizeName.js';
import { createCellError } from '../cells/textCells.js';
import { formatCategoryPath } from '../columns/references.js';
import { deriveId } from './ids.js';

/** Returns the categories as the file leaves them. A category that it renames is found by its former name too. */
export function createCategoryTree(storedCategories) {
  const categoriesById = new Map();
  const idsByName = new Map();

  function setCategory(category) {
    const key = normalizeName(category.name);
    categoriesById.set(category.id, category);
    idsByName.set(key, new Set(idsByName.get(key)).add(category.id));
  }

  /** The first name of a path may also be a subcategory with a unique name, or a category id. */
  function findCategory(name, parentId) {
    const candidates = [...(idsByName.get(normalizeName(name)) ?? [])].map((id) => categoriesById.get(id));
    const children = candidates.filter((category) => category.parentId === parentId);
    if (children.length > 0 || parentId) return children.find((child) => child.name === name) ?? children[0];
    if (candidates.length <= 1) return candidates[0] ?? categoriesById.get(name);
    const paths = candidates.map(({ id }) => quoteValue(formatCategoryPath(id, categoriesById)));
    throw createCellError(name, `is ambiguous. Write ${paths.sort().join(' or ')}`);
  }

  /** Returns the id of the category at the path `names`. It creates those that are missing, and reports each. */
  function resolveCategoryId(names, onCreate) {
    return names.reduce((parentId, name) => {
      let category = findCategory(name, parentId);
      if (!category) {
        category = { id: deriveId([name], categoriesById), name, parentId };
        setCategory(category);
        onCreate(category);
      }
      return category.id;
    }, null);
  }

  for (const category of storedCategories) setCategory(category);
  return { setCategory, resolveCategoryId, getCategory: (id) => categoriesById.get(id) };
}
