/** The import command and the upload job run in processes of their own, and must move open orders too. */
import { runScript } from '../../../support/commands.js';
import { GAS_OPTION, readStockLevel } from '../../../support/goods.js';
import { placeTestOrder } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { setUpImports, setUpUploads } from '../../catalogue/import/support.js';

const shop = setUpShop();
const { directory } = setUpImports(shop);
const { uploadFile, decideUpload } = setUpUploads(shop);

async function importByCommand(content) {
  const filePath = await directory.writeFile('variants.csv', content);
  const variables = { DATABASE_URL: shop.context.config.databaseUrl };
  expect(await runScript('catalogue:import', [filePath], variables)).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
}

test.each([
  ['the command', importByCommand],
  ['an upload', async (content) => decideUpload(await uploadFile(content), 'apply')],
])('a spreadsheet of new variants, imported by %s, moves an open order', async (name, importContent) => {
  const selections = [{ optionId: 'gas', choiceId: 'lpg' }];
  const { product } = await placeTestOrder(shop, { qty: 2, selections, product: { options: [GAS_OPTION] } });
  const { sku } = product;
  const rows = [`${sku}-N,${sku},Natural gas,1000,4`, `${sku}-P,${sku},LPG,1060,3`];
  await importContent(['SKU,Family SKU,Choice: Gas type,Price ex VAT,Stock', ...rows].join('\n'));
  expect(await readStockLevel(shop, `${sku}-P`)).toEqual({ onHand: 3, reserved: 2 });
  expect(await readStockLevel(shop, sku)).toEqual({ onHand: 0, reserved: 0 });
});
