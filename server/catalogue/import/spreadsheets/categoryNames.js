import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { normalizeName } from '../validation/normalizeName.js';
import { createCellError } from './cells.js';

const MAX_SLUG_LENGTH = 80;

/** Returns "Cooking > Fryers" for the category `id`. */
export function formatCategoryPath(id, categoriesById) {
  const { name, parentId } = categoriesById.get(id);
  return parentId ? `${formatCategoryPath(parentId, categoriesById)} > ${name}` : name;
}

function generateCategoryId(name, categoriesById) {
  const words = name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? ['category'];
  const slug = words.join('-').slice(0, MAX_SLUG_LENGTH);
  let id = slug;
  for (let suffix = 2; categoriesById.has(id); suffix += 1) id = `${slug}-${suffix}`;
  return id;
}

/** Returns `resolveCategoryId(names, onCreate)`, which finds the category at a path and creates what is missing. */
export function createCategoryResolver(storedCategories) {
  const categoriesById = new Map();
  const categoriesByName = new Map();
  const listByName = (name) => categoriesByName.get(normalizeName(name)) ?? [];
  function addCategory(category) {
    categoriesById.set(category.id, category);
    categoriesByName.set(normalizeName(category.name), [...listByName(category.name), category]);
  }
  storedCategories.forEach(addCategory);

  /** The first name of a path may also be a subcategory with a unique name, or a category id. */
  function findCategory(name, parentId) {
    const candidates = listByName(name);
    const child = candidates.find((category) => category.parentId === parentId);
    if (child || parentId) return child;
    if (candidates.length <= 1) return candidates[0] ?? categoriesById.get(name);
    const paths = candidates.map(({ id }) => quoteValue(formatCategoryPath(id, categoriesById)));
    throw createCellError(name, `is ambiguous. Write ${paths.sort().join(' or ')}`);
  }

  return (names, onCreate) =>
    names.reduce((parentId, name) => {
      let category = findCategory(name, parentId);
      if (!category) {
        category = { id: generateCategoryId(name, categoriesById), name, parentId };
        addCategory(category);
        onCreate(category);
      }
      return category.id;
    }, null);
}
