import { processInBatches } from '../../../platform/database/batches.js';
import { formatExamples, quoteValue } from '../../../platform/dataFiles/problems.js';
import { checkProduct } from './checkProduct.js';
import { createDraft, listLinkedSkus } from './createDraft.js';
import { findLinkCycle } from './findLinkCycle.js';
import { getCausePath, mapAffectedProducts } from './mapAffectedProducts.js';

/** Reports a dangling link once, at its option set, however many products use the set. */
async function checkOptionSetLinks(draft, optionSets, problems) {
  await draft.loadProducts(optionSets.flatMap(({ options }) => listLinkedSkus(options)));
  for (const { options, path } of optionSets) {
    for (const { id, productSku } of options.flatMap(({ choices }) => choices)) {
      if (!productSku || draft.getProduct(productSku)) continue;
      const link = `choice ${quoteValue(id)} links product ${quoteValue(productSku)}`;
      problems.addProblem([...path, 'options'], `${link}, which is not in the catalogue`);
    }
  }
}

function checkLinkCycles(draft, causesByProduct, problems) {
  const cycle = findLinkCycle(draft, causesByProduct.keys());
  if (!cycle) return;
  const cause = causesByProduct.get(cycle.find((product) => causesByProduct.has(product)));
  problems.addProblem(
    getCausePath(cause),
    `the links of ${formatExamples(cycle.map(({ sku }) => quoteValue(sku)))} are circular`,
  );
}

/** Reports a problem at its own field when the file has that SKU, and otherwise at the edit that caused it. */
function reportProblem({ sku, field, message }, { entry, cause }, problems) {
  if (entry && field) problems.addProblem([...entry.path, field], message);
  else
    problems.addProblem(
      getCausePath(cause),
      cause.sku === sku ? message : `in SKU ${quoteValue(sku)}, ${message}`,
    );
}

/**
 * Checks every product that `changes` affect, as it would then be.
 * Returns that `draft`, its listed `affectedProducts`, and the `affectedSkus` of those and their variants.
 */
export async function checkChanges(database, changes, { problems, onProgress, today }) {
  const { newProducts, changedProducts, newOptionSets, changedOptionSets } = changes;
  const optionSets = [...newOptionSets, ...changedOptionSets];
  const editedProducts = [...newProducts, ...changedProducts.filter(({ patch }) => patch)];
  const draft = createDraft(database, { newProducts, changedProducts, optionSets });
  const causesByProduct = await mapAffectedProducts(database, draft, { editedProducts, changedOptionSets });
  await checkOptionSetLinks(draft, optionSets, problems);
  checkLinkCycles(draft, causesByProduct, problems);
  problems.throwProblems();

  const entriesBySku = new Map(editedProducts.map(({ sku, entry }) => [sku, entry]));
  const affectedProducts = [...causesByProduct.keys()];
  const affectedSkus = [];
  await processInBatches(affectedProducts, async (products, completedCount) => {
    await onProgress({ stage: 'checkingOptions', completedCount, totalCount: affectedProducts.length });
    for (const product of products) {
      const cause = causesByProduct.get(product);
      for (const problem of checkProduct(draft, product, { entry: entriesBySku.get(product.sku), today }))
        reportProblem(problem, { entry: entriesBySku.get(problem.sku), cause }, problems);
      affectedSkus.push(product.sku, ...draft.listVariants(product).map(({ sku }) => sku));
    }
  });
  problems.throwProblems();
  return { draft, affectedProducts, affectedSkus };
}
