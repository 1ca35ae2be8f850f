import { importCatalogueFile } from '../catalogue/import/importCatalogue.js';
import {
  countFieldChanges,
  formatCount,
  formatProgress,
  listSummaryCounts,
  throttleProgress,
} from '../catalogue/import/reports.js';
import { readArguments, resolveFileArgument } from '../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../platform/commands/runDatabaseCommand.js';

const USAGE = 'npm run catalogue:import -- FILE [--preview]';
const PROGRESS_INTERVAL_MS = 1000;

function printList(lines, totalCount) {
  for (const line of lines) console.log(line);
  if (totalCount > lines.length) console.log(`  and ${formatCount(totalCount - lines.length)} more`);
}

function printDifferences(summary) {
  printList(
    summary.newCategories.map((path) => `+ Category ${path}`),
    summary.newCategoryCount,
  );
  printList(
    summary.newProducts.map(
      ({ sku, title, category, price, stock }) =>
        `+ ${sku}  ${title} (${category}), ${price}, stock ${stock}`,
    ),
    summary.newCount,
  );
  printList(
    summary.changes.map(({ sku, label, before, after }) => `~ ${sku}  ${label}: ${before} → ${after}`),
    countFieldChanges(summary),
  );
}

await runDatabaseCommand(async (context) => {
  const { argument, values } = readArguments(USAGE, { preview: { type: 'boolean' } });
  const summary = await importCatalogueFile(context, resolveFileArgument(argument), {
    isPreview: values.preview,
    onProgress: throttleProgress((progress) => console.log(formatProgress(progress)), PROGRESS_INTERVAL_MS),
  });
  if (values.preview) printDifferences(summary);
  for (const [label, count] of listSummaryCounts(summary)) console.log(`${label}: ${count}`);
  for (const note of summary.notes) console.log(`Note: ${note}`);
  console.log(values.preview ? 'Preview only. Nothing was imported.' : 'Imported.');
});
