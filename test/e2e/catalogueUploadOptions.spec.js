import { buildWorkbook, editCell, readWorkbook } from '../support/workbooks.js';
import { getScreen, pressButton } from './support/app.js';
import {
  approvePreview,
  openStaffSection,
  uploadCatalogue,
  waitForUploadText,
} from './support/catalogueUpload.js';
import { expect, test } from './support/fixtures.js';
import { expectRunningTotal, findProductId, getAddon, getPicker } from './support/options.js';
import { openBackOffice } from './support/staff.js';

const APPLIANCE_ROWS = Array.from({ length: 40 }, (_, index) => `QX${101 + index}`).flatMap((sku) => [
  [`${sku}-N`, sku, 'Natural gas', 1000, 7, `Quillon gas range ${sku}`, 'Cooking > Ranges', 'Hose kit'],
  [`${sku}-P`, sku, 'LPG', 1100, 0],
]);
const SHEETS = {
  Products: [
    ['SKU', 'Family SKU', 'Choice: Gas type', 'Price ex VAT', 'Stock', 'Title', 'Category', 'Option sets'],
    ['QX-HOSE', null, null, 48.99, 60, 'Quillon gas hose', 'Spares'],
    ...APPLIANCE_ROWS,
  ],
  Options: [
    ['Set', 'Question', 'Type', 'Choice', 'Adds SKU'],
    ['Hose kit', 'Fitting', 'Tick any', 'Gas hose', 'QX-HOSE'],
  ],
};

async function downloadExport(staffPage) {
  await openStaffSection(staffPage, 'Catalogue');
  const download = staffPage.waitForEvent('download');
  await pressButton(staffPage, 'Export the catalogue');
  return readWorkbook(await (await download).path());
}

test('a workbook gives 40 appliances a gas type and one hose, whose price then changes in one cell', async ({
  page,
  shop,
}) => {
  test.slow();
  const staffPage = await openBackOffice(page, shop);
  await uploadCatalogue(staffPage, 'range.xlsx', await buildWorkbook(SHEETS));
  await approvePreview(staffPage);

  const sheets = await downloadExport(staffPage);
  editCell(sheets.Products, 'QX-HOSE', 'Price ex VAT', 54.99);
  await uploadCatalogue(staffPage, 'edited.xlsx', await buildWorkbook(sheets));
  await waitForUploadText(staffPage, 'Check the preview');
  await expect(staffPage.getByRole('table', { name: 'Changes' }).getByRole('row')).toHaveText([
    /Change/,
    /Quillon gas hose.*£48\.99.*£54\.99.*40 products/,
  ]);
  await approvePreview(staffPage);

  for (const sku of ['QX101', 'QX140']) {
    await page.goto(`/p/${await findProductId(shop, sku)}`);
    await getPicker(page, 'Gas type').selectOption('gas-type-natural-gas');
    await getAddon(page, 'Gas hose').check();
    await expectRunningTotal(page, '£1,054.99');
    await expect(
      getScreen(page)
        .getByText(/in stock/i)
        .first(),
    ).toBeVisible();
    await expect(getScreen(page).getByRole('button', { name: 'Add to basket' })).toBeEnabled();

    await getPicker(page, 'Gas type').selectOption('gas-type-lpg');
    await expectRunningTotal(page, '£1,154.99');
    await expect(
      getScreen(page)
        .getByText(/out of stock/i)
        .first(),
    ).toBeVisible();
  }
});
