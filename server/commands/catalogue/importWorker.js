import { formatCount, formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { importCatalogueFile } from '../../catalogue/import/importCatalogue.js';
import { formatProgress, formatUndoneEdit, listSummaryCounts } from '../../catalogue/import/reports.js';
import { throttleProgress } from '../../catalogue/import/throttleProgress.js';
import { readArguments, resolveFileArgument } from '../../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../../platform/commands/runDatabaseCommand.js';

const USAGE = 'npm run catalogue:import -- FILE [--preview]';
// Reading them from modules.js would load every feature.
const IMPORT_STEP_URLS = [import.meta.resolve('../../orders/goods/importStep.js')];
const PROGRESS_INTERVAL_MS = 1000;
const ROUTINE_CHANGE_LINE_COUNT = 200;

function printLines(lines) {
  if (lines.length > 0) console.log(lines.join('\n'));
}

function formatNewProduct({ sku, title, category, price, vatRate, stock, details }) {
  return [`+ ${sku}  ${title} (${category}), ${price}, stock ${stock}, VAT ${vatRate}`, ...details].join(
    '. ',
  );
}

function formatChange({ sku, title, label, before, after, isRemoval, productCount, undoneEditAt }) {
  const difference = isRemoval ? `${label} removed (was ${before})` : `${label}: ${before} → ${after}`;
  const reach = productCount === undefined ? '' : `, ${formatProductCount(productCount)} (${title})`;
  const warning = undoneEditAt ? `. ${formatUndoneEdit(undoneEditAt)}` : '';
  return `${isRemoval ? '-' : '~'} ${sku}  ${difference}${reach}${warning}`.replaceAll('\n', ' ');
}

/** A price or stock file can change every product, so its import lists only the first of its routine changes. */
function printChanges({ changes, hasTitles }, isPreview) {
  const isListed = ({ undoneEditAt, isRemoval }, index) =>
    undoneEditAt || isRemoval || index < ROUTINE_CHANGE_LINE_COUNT;
  const listedChanges = isPreview || hasTitles ? changes : changes.filter(isListed);
  printLines(listedChanges.map(formatChange));
  if (changes.length > listedChanges.length)
    console.log(`  and ${formatCount(changes.length - listedChanges.length)} more`);
}

await runDatabaseCommand(async (commandContext) => {
  const context = { ...commandContext, importStepUrls: IMPORT_STEP_URLS };
  const { argument, values } = readArguments(USAGE, { preview: { type: 'boolean' } });
  const summary = await importCatalogueFile(context, resolveFileArgument(argument), {
    isPreview: values.preview,
    onProgress: throttleProgress((progress) => console.log(formatProgress(progress)), PROGRESS_INTERVAL_MS),
  });
  if (values.preview) {
    printLines(summary.newCategories.map((path) => `+ Category ${path}`));
    printLines(summary.newProducts.map(formatNewProduct));
  }
  printChanges(summary, values.preview);
  for (const [label, count] of listSummaryCounts(summary)) console.log(`${label}: ${count}`);
  for (const note of summary.notes) console.log(`Note: ${note}`);
  console.log(values.preview ? 'Preview only. Nothing was imported.' : 'Imported.');
});
