import {
  buildCheckout,
  buildRequestLine,
  createCustomer,
  createProduct,
  TEST_ADDRESS,
} from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const PARAGRAPH = 'Sam,\n\nPay at example.test';

async function listRefusedParameters(request) {
  const { issues } = (await request.expect(400)).body.error.details;
  return issues
    .filter(({ message }) => message === 'Keep this to one line.')
    .map(({ parameter }) => parameter);
}

test.each(['\n', '\r', '\v', '\u0085', '\u2028'])(
  'a name that holds %j is refused at sign-up',
  async (lineBreak) => {
    const fields = {
      email: 'sam@example.test',
      password: 'test-password-1',
      name: `Sam${lineBreak}Pay here`,
    };
    expect(await listRefusedParameters(shop.guest.post('/auth/register', fields))).toEqual(['name']);
  },
);

test('a pasted line break at the end of a name is dropped', async () => {
  expect((await createCustomer(shop, { name: 'Sam Cook\r\n' })).user.name).toBe('Sam Cook');
});

test.each([
  ['patch', '/me', ['name', 'company']],
  ['post', '/addresses', ['contactName', 'line1', 'line2', 'town', 'phone']],
  ['post', '/public-sector-requests', ['organisationName', 'reference']],
  ['post', '/lease-requests', ['businessName']],
])('%s %s takes one line for %j', async (method, path, parameters) => {
  const customer = await createCustomer(shop);
  const fields = Object.fromEntries(
    parameters.map((name) => [name, name === 'phone' ? '0113\n496 0000' : PARAGRAPH]),
  );
  const refusedParameters = await listRefusedParameters(
    customer[method](path, { ...TEST_ADDRESS, ...fields }),
  );
  expect(refusedParameters.sort()).toEqual(parameters.toSorted());
});

test('a purchase order number is one line, and a note keeps its lines', async () => {
  const customer = await createCustomer(shop, { isPublicSector: true });
  const lines = [buildRequestLine(await createProduct(shop))];
  const checkout = await buildCheckout(customer, lines, {
    paymentMethod: 'purchaseOrder',
    poNumber: PARAGRAPH,
  });
  expect((await customer.post('/orders', checkout)).clientError).toBe(true);
  expect((await customer.post('/quotes', { lines, note: PARAGRAPH }).expect(201)).body.note).toBe(PARAGRAPH);
});
