import { processInBatches } from '../../../platform/database/batches.js';
import { formatExamples, quoteValue } from '../../../platform/dataFiles/problems.js';
import { buildSource } from './buildSource.js';
import { checkProduct } from './checkProduct.js';
import { createDraft, listLinkedSkus } from './createDraft.js';
import { listProductWrites } from './deriveFields.js';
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
 * Checks every product that `changes` affect, as it would then be, and derives its fields.
 * Returns that `draft`, the `newRows` and `patches` to write, and the `affectedSkus` to index.
 */
export async function planRows(database, changes, { problems, onProgress, today }) {
  const { newProducts, changedProducts, newOptionSets, changedOptionSets } = changes;
  const optionSets = [...newOptionSets, ...changedOptionSets];
  const editedProducts = [...newProducts, ...changedProducts.filter(({ patch }) => patch)];
  const draft = createDraft(database, { newProducts, changedProducts, optionSets });
  const causesByProduct = await mapAffectedProducts(database, draft, { editedProducts, changedOptionSets });
  await checkOptionSetLinks(draft, optionSets, problems);
  checkLinkCycles(draft, causesByProduct, problems);
  problems.throwProblems();

  const entriesBySku = new Map(editedProducts.map(({ sku, entry }) => [sku, entry]));
  const plan = { draft, newRows: [], patches: [], affectedSkus: [] };
  await processInBatches([...causesByProduct], async (batch, startIndex) => {
    await onProgress({
      stage: 'checkingOptions',
      completedCount: startIndex,
      totalCount: causesByProduct.size,
    });
    for (const [product, cause] of batch) {
      const source = buildSource(draft, product);
      const productProblems = [
        ...checkProduct(draft, product, { source, entry: entriesBySku.get(product.sku), today }),
      ];
      for (const problem of productProblems)
        reportProblem(problem, { entry: entriesBySku.get(problem.sku), cause }, problems);
      if (productProblems.length > 0) continue;
      for (const { isNew, row } of listProductWrites(draft, product, source))
        (isNew ? plan.newRows : plan.patches).push(row);
      plan.affectedSkus.push(product.sku, ...draft.listVariants(product).map(({ sku }) => sku));
    }
  });
  problems.throwProblems();
  return plan;
}
