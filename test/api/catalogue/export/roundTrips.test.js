import { join } from 'node:path';
import fc from 'fast-check';
import { writeCatalogue } from '../../../../dev/demo/writeCatalogue.js';
import { exportCatalogue } from '../../../../server/catalogue/export/exportCatalogue.js';
import { EXPORT_FORMATS } from '../../../../server/catalogue/export/formats.js';
import { readCatalogue } from '../../../../server/catalogue/export/readCatalogue.js';
import { importCatalogue, importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { InvalidFileError } from '../../../../server/platform/dataFiles/problems.js';
import { setUpDirectory } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { NO_CHANGES } from '../import/support.js';
import { catalogueArbitrary } from './catalogueArbitrary.js';

const TIMEOUT_MS = 300_000;
const MEDIA_FIELDS = ['images', 'imageUrl', 'documents'];

const shop = setUpShop();
const directory = setUpDirectory();

const emptyCatalogue = () =>
  shop.context.pool.query('TRUNCATE products, categories, option_sets, media_files CASCADE');

async function exportFile(format) {
  const filePath = join(directory.path, `export.${format}`);
  await exportCatalogue(shop.context, { filePath, format, hasStock: true });
  return filePath;
}

async function expectUnchangedByExports() {
  for (const format of EXPORT_FORMATS) {
    const summary = await importCatalogueFile(shop.context, await exportFile(format));
    expect({ ...summary, format }).toMatchObject({ ...NO_CHANGES, format });
  }
}

test(
  'importing the export of a generated catalogue changes nothing',
  async () => {
    const property = fc.asyncProperty(catalogueArbitrary, async (catalogue) => {
      const refusal = await importCatalogue(shop.context, catalogue).catch((error) =>
        error instanceof InvalidFileError ? error : Promise.reject(error),
      );
      fc.pre(!(refusal instanceof InvalidFileError));
      await expectUnchangedByExports().finally(emptyCatalogue);
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 20_270_108),
      numRuns: Number(process.env.RUN_COUNT ?? 30),
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);

test(
  "the demo shop's export changes nothing, and rebuilds it in an empty database apart from its media",
  async () => {
    async function readWithoutMedia() {
      const { catalogue } = await readCatalogue(shop.context.pool, { hasStock: true });
      return JSON.parse(
        JSON.stringify(catalogue, (field, value) => (MEDIA_FIELDS.includes(field) ? undefined : value)),
      );
    }
    await importCatalogueFile(shop.context, await writeCatalogue(directory.path, shop.clock.now()));
    await expectUnchangedByExports();

    const expectedCatalogue = await readWithoutMedia();
    for (const filePath of await Promise.all(EXPORT_FORMATS.map(exportFile))) {
      await emptyCatalogue();
      const { notes } = await importCatalogueFile(shop.context, filePath);
      expect(notes).toContainEqual(expect.stringContaining('does not hold these images'));
      expect(await readWithoutMedia()).toEqual(expectedCatalogue);
      expect(JSON.stringify(await readCatalogue(shop.context.pool))).not.toContain('/media/');
    }
  },
  TIMEOUT_MS,
);
