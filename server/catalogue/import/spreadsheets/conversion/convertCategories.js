import { isExportedCell } from '../columns/definitions.js';
import { ID_COLUMN } from '../columns/optionColumns.js';
import { CATEGORY_COLUMN } from '../columns/productColumns.js';
import { formatCategoryPath } from '../columns/references.js';
import { CATEGORY_PATH_COLUMN, CATEGORY_SHEET } from '../columns/sheetKinds.js';
import {
  addCellProblem,
  catchCellError,
  getCell,
  getHeading,
  readCell,
  readRequiredCell,
} from '../tables/rows.js';
import { createCategoryTree } from './createCategoryTree.js';
import { recordOrigin } from './createConversion.js';

/** Returns `{ row, id?, names? }`. A stored category whose path is as the export writes it has no `names`. */
function readCategoryRow({ categoriesById }, row) {
  const id = readCell(row, ID_COLUMN);
  const stored = categoriesById.has(id) ? { path: formatCategoryPath(id, categoriesById) } : undefined;
  if (isExportedCell(getCell(row, CATEGORY_PATH_COLUMN), CATEGORY_PATH_COLUMN, stored)) return { row, id };
  const names = readRequiredCell(row, CATEGORY_PATH_COLUMN);
  return names ? { row, id, names } : [];
}

/** Returns the id of a row's category. A row with an ID gives that category its name and parent. */
function locateCategory({ tree, resolvePath }, { row, id, names }) {
  if (!id) return resolvePath(names, row, CATEGORY_PATH_COLUMN);
  if (names) {
    const parentId = resolvePath(names.slice(0, -1), row, CATEGORY_PATH_COLUMN);
    tree.setCategory({ id, name: names.at(-1), parentId });
  }
  return id;
}

function convertCategoryRows(conversion, rows, { tree, resolvePath }) {
  const entries = rows.flatMap((row) => readCategoryRow(conversion, row));
  const getDepth = ({ names = [] }) => names.length;
  for (const entry of entries.toSorted((left, right) => getDepth(left) - getDepth(right)))
    entry.id = locateCategory({ tree, resolvePath }, entry);
  return entries
    .filter(({ id }) => id)
    .map(({ row, id }) => {
      const { name, parentId } = tree.getCategory(id);
      const values = CATEGORY_SHEET.valueColumns
        .map((definition) => [definition.field, readCell(row, definition)])
        .filter(([, value]) => value !== undefined);
      return recordOrigin(conversion, { id, name, parentId, ...Object.fromEntries(values) }, row);
    });
}

/** Returns `{ listing, names, index }` for each path in the Category cell. Subcategory continues the first. */
function listPaths(listing) {
  const { row, categoryPaths = [], subcategoryPath = [] } = listing;
  if (subcategoryPath.length > 0 && categoryPaths.length === 0)
    addCellProblem(row, CATEGORY_COLUMN, 'is required in a row with a subcategory');
  return categoryPaths.map((names, index) => ({
    listing,
    index,
    names: index === 0 ? [...names, ...subcategoryPath] : names,
  }));
}

function assignCategories(listings, resolvePath) {
  // Longer paths go first, so that a bare subcategory name resolves the same way in any row order.
  const paths = listings.flatMap(listPaths).sort((left, right) => right.names.length - left.names.length);
  const idsByProduct = new Map(paths.map(({ listing }) => [listing.product, []]));
  for (const { listing, names, index } of paths)
    idsByProduct.get(listing.product)[index] = resolvePath(names, listing.row, CATEGORY_COLUMN);
  for (const [product, ids] of idsByProduct) {
    const [categoryId, ...additionalCategoryIds] = new Set(ids.filter(Boolean));
    Object.assign(product, { categoryId, additionalCategoryIds });
  }
}

/** Adds the categories in the `rows` of Categories sheets and the new ones in `listings`, and gives products theirs. */
export function convertCategories(conversion, rows, listings) {
  const tree = createCategoryTree(conversion.categoriesById.values());
  const impliedCategories = [];
  const resolvePath = (names, row, definition) =>
    catchCellError(row, definition, () =>
      tree.resolveCategoryId(names, (category) =>
        impliedCategories.push(recordOrigin(conversion, category, row, getHeading(row, definition))),
      ),
    );
  const listedCategories = convertCategoryRows(conversion, rows, { tree, resolvePath });
  assignCategories(listings, resolvePath);
  const listedIds = new Set(listedCategories.map(({ id }) => id));
  conversion.input.categories = [
    ...listedCategories,
    ...impliedCategories.filter(({ id }) => !listedIds.has(id)),
  ];
}
