import { writeFile } from 'node:fs/promises';
import { BATCH_SIZE } from '../../platform/database/batches.js';
import { readCatalogue } from './readCatalogue.js';
import { createCatalogueWorkbook } from './workbook/createCatalogueWorkbook.js';

/** Yields the text in parts, with one item on each line, so that two exports can be compared line by line. */
function* serializeCatalogue(catalogue) {
  for (const [listIndex, [listName, items]] of Object.entries(catalogue).entries()) {
    yield `${listIndex > 0 ? ',' : '{'}\n  "${listName}": [`;
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const lines = items
        .slice(startIndex, startIndex + BATCH_SIZE)
        .map((item) => `\n    ${JSON.stringify(item)}`);
      yield (startIndex > 0 ? ',' : '') + lines.join();
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

/** Writes the whole catalogue to `filePath` in one of EXPORT_FORMATS. Returns the number of SKUs. */
export async function exportCatalogue({ pool }, { filePath, format, hasStock }) {
  const { catalogue, depots } = await readCatalogue(pool, { hasStock });
  const skuCount = catalogue.products.reduce((sum, { variants = [] }) => sum + 1 + variants.length, 0);
  const content =
    format === 'json'
      ? serializeCatalogue(catalogue)
      : createCatalogueWorkbook(catalogue, { depots, hasStock });
  await writeFile(filePath, content);
  return skuCount;
}
