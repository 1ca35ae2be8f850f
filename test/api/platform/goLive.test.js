/** Follows docs/deployment.md on the production entry, from an empty database to the first invoice. */
import supertest from 'supertest';
import { testLogins } from '../../../dev/demo/accounts.js';
import { dropDatabase, prepareDatabase } from '../../../dev/server/databases.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { setUpDirectory } from '../../support/catalogueFiles.js';
import { runScript } from '../../support/commands.js';
import { buildRequestLine, createCustomer, createOrder } from '../../support/factories.js';
import { readPdfText } from '../../support/pdf.js';
import { startProductionServer } from '../../support/productionServer.js';
import { advanceOrder, signInStaff } from '../../support/staffClient.js';
import { generateDatabaseUrl } from '../../support/testDatabases.js';
import { buildWorkbook } from '../../support/workbooks.js';

const TEST_TIMEOUT_MS = 180_000;
const STAFF_EMAIL = 'manager@example.test';
const RANGE = [
  ['Trade price list'],
  ['SKU', 'Title', 'Category', 'Brand', 'Price ex VAT', 'Stock', 'Barcodes'],
  ['FRY-1', 'Twin fryer', 'Cooking > Fryers', 'Testwell', '£1,299.00', 4, 2_000_000_000_015],
  ['SUITE-1', 'Island suite', 'Cooking', 'Testwell', 'POA', 0, null],
];

const environment = { DATABASE_URL: generateDatabaseUrl(), PORT: '0' };
const directory = setUpDirectory();
let shop;

afterAll(async () => {
  await shop?.stop();
  await dropDatabase(environment.DATABASE_URL);
});

async function runCommand(script, ...commandArguments) {
  const { stdout, ...result } = await runScript(script, commandArguments, environment);
  expect(result).toEqual({ exitCode: 0, stderr: '' });
  return stdout;
}

async function expectRefusal(script, filePath, expectedMessage) {
  expect(await runScript(script, [filePath], environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
}

async function expectNoDemoData({ url, guest }) {
  await guest.post('/auth/login', testLogins.customer).expect(401);
  await guest.post('/auth/login', testLogins.publicSector).expect(401);
  await supertest(url).post('/staff/sign-in').type('form').send(testLogins.staff).expect(401);
  for (const path of ['/products', '/categories', '/depots', '/offers', '/payment-methods']) {
    expect((await readSuccessBody(guest.get(path))).items).toEqual([]);
  }
}

async function loadRetailerData({ guest }) {
  const workbookPath = await directory.writeFile('range.xlsx', await buildWorkbook({ Range: RANGE }));
  expect(await runCommand('catalogue:import', workbookPath, '--preview')).toContain('+ FRY-1  Twin fryer');
  // This is what the script receives from `npm run catalogue:import FILE --preview`.
  const npmVariables = { ...environment, npm_config_preview: 'true' };
  const { stderr } = await runScript('catalogue:import', [workbookPath], npmVariables);
  expect(stderr).toContain('npm did not pass --preview');
  expect((await readSuccessBody(guest.get('/products'))).items).toEqual([]);
  expect(await runCommand('catalogue:import', workbookPath)).toMatch(/Saving products.*New products: 2/s);

  const stockPath = await directory.writeFile('stock.csv', 'SKU,Stock Leeds\nFRY-1,2\n');
  await expectRefusal('catalogue:import', stockPath, 'row 1, column "Stock Leeds": unknown depot');
  await expectRefusal(
    'settings:import',
    await directory.writeFile('settings.json', '{}'),
    'seller: is required',
  );
  await runCommand('settings:import', 'docs/settings.example.json');
  await runCommand('catalogue:import', stockPath);
}

async function createPublicSectorBuyer(staff) {
  const buyer = await createCustomer(shop);
  const request = await readSuccessBody(
    buyer.post('/public-sector-requests', { organisationName: 'Test School', reference: '100000' }),
  );
  await staff.post(`/staff/public-sector/${request.id}/status`, { status: 'approved' }).expect(303);
  return buyer;
}

test(
  'a retailer goes live on its own data and invoices a purchase order',
  async () => {
    await prepareDatabase(environment.DATABASE_URL, () => runCommand('migrate'));
    shop = await startProductionServer(environment);
    await expectNoDemoData(shop);
    const [password] = (await runCommand('staff:create', STAFF_EMAIL, '--name', 'Test Manager')).match(
      /\S+(?=\s*$)/,
    );
    const staff = await signInStaff(shop.url, { email: STAFF_EMAIL, password });
    await loadRetailerData(shop);

    const { items } = await readSuccessBody(shop.guest.get('/products', { sort: 'priceAsc' }));
    expect(items).toMatchObject([
      { sku: 'FRY-1', priceExVatPence: 129_900 },
      { sku: 'SUITE-1', priceExVatPence: null },
    ]);
    const buyer = await createPublicSectorBuyer(staff);
    const order = await createOrder(buyer, [buildRequestLine(items[0], 2)], {
      fulfilment: 'collect',
      depotId: 'leeds',
      paymentMethod: 'purchaseOrder',
      poNumber: 'PO-4471',
    });
    expect(order.status).toBe('pending');
    await advanceOrder(staff, order, ['processing', 'readyToCollect', 'completed']);

    const { status, invoices } = await readSuccessBody(buyer.get(`/orders/${order.id}`));
    expect(status).toBe('completed');
    const invoiceText = await readPdfText(buyer.get(`/invoices/${invoices[0].id}/pdf`));
    for (const expectedText of [
      'Example Catering Supplies Ltd',
      'GB123456789',
      'PO-4471',
      'Twin fryer',
      '£3,117.60',
      'Pay within 30 days',
    ]) {
      expect(invoiceText).toContain(expectedText);
    }
  },
  TEST_TIMEOUT_MS,
);
