import { quoteValue } from '../../../platform/dataFiles/problems.js';

const MAX_CATEGORY_DEPTH = 5;

function checkAncestors(category, categoriesById) {
  if (category.parentId && !categoriesById.has(category.parentId)) {
    return `unknown category ${quoteValue(category.parentId)}`;
  }
  let depth = 1;
  for (let { parentId } = category; parentId; parentId = categoriesById.get(parentId)?.parentId) {
    if (parentId === category.id) return `category ${quoteValue(category.id)} is its own ancestor (a cycle)`;
    depth += 1;
    if (depth > MAX_CATEGORY_DEPTH)
      return `categories can be nested at most ${MAX_CATEGORY_DEPTH} levels deep`;
  }
}

/** The listed categories take the file's order within the indexes that they hold; a new one adds an index. */
function listSortIndexes(categories, storedById) {
  let lastIndex = [...storedById.values()].reduce((max, { sortIndex }) => Math.max(max, sortIndex), 0);
  return categories.map(({ id }) => storedById.get(id)?.sortIndex ?? (lastIndex += 1)).sort((a, b) => a - b);
}

/** Compares `categories` with the stored ones. `categoriesById` in the result is the state after the import. */
export function planCategories(categories, storedCategories, problems) {
  const storedById = new Map(storedCategories.map((category) => [category.id, category]));
  const sortIndexes = listSortIndexes(categories, storedById);
  const mergedCategories = categories.map((category, index) => ({
    ...storedById.get(category.id),
    ...category,
    sortIndex: sortIndexes[index],
  }));
  const categoriesById = new Map([
    ...storedById,
    ...mergedCategories.map((category) => [category.id, category]),
  ]);
  mergedCategories.forEach((category, index) => {
    const message = checkAncestors(category, categoriesById);
    if (message) problems.addProblem(['categories', index, 'parentId'], message);
  });
  const listChanged = (fields) =>
    mergedCategories.filter((category) => {
      const stored = storedById.get(category.id);
      return stored && fields.some((field) => category[field] !== stored[field]);
    });
  return {
    categoriesById,
    storedCategoriesById: storedById,
    newCategories: mergedCategories.filter(({ id }) => !storedById.has(id)),
    changedCategories: listChanged(['name', 'parentId', 'imageUrl', 'deliveryClass', 'sortIndex']),
    hasCategoryPathChange: listChanged(['name', 'parentId']).length > 0,
  };
}
