import { quoteValue } from '../../../platform/dataFiles/problems.js';

function* checkRequiredFields(fields, stored) {
  const { sku, familySku } = fields;
  if (familySku && familySku !== stored?.familySku && !fields.choiceIds) {
    yield ['choiceIds', `is required, because SKU ${quoteValue(sku)} is not in this family yet`];
  }
  for (const field of stored || familySku ? [] : ['title', 'categoryId']) {
    if (!fields[field])
      yield [field, `is required, because SKU ${quoteValue(sku)} is not in the catalogue yet`];
  }
}

function* checkIds(fields, { categoriesById, depotIds }) {
  for (const field of ['categoryId', 'additionalCategoryIds']) {
    for (const id of [].concat(fields[field] ?? [])) {
      if (!categoriesById.has(id)) yield [field, `unknown category ${quoteValue(id)}`];
    }
  }
  for (const id of Object.keys(fields.depotStock ?? {})) {
    if (depotIds.includes(id)) continue;
    yield [
      'depotStock',
      `unknown depot ${quoteValue(id)}; the shop settings have ${depotIds.join(', ') || 'no depots'}`,
    ];
  }
}

/** Checks that each of `entries` names known categories and depots, and that a new one is complete. */
export function checkReferences(entries, { storedProducts, categoriesById, depots }, problems) {
  const shop = { categoriesById, depotIds: depots.map(({ id }) => id) };
  for (const { path, fields } of entries) {
    const entryProblems = [
      ...checkRequiredFields(fields, storedProducts.get(fields.sku)),
      ...checkIds(fields, shop),
    ];
    for (const [field, message] of entryProblems) problems.addProblem([...path, field], message);
  }
}
