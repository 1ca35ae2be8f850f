import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, createProduct } from '../../support/factories.js';
import { GAS_OPTION } from '../../support/goods.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const EXTRAS = {
  id: 'extras',
  name: 'Extras',
  kind: 'addon',
  choices: [{ id: 'lid', label: 'Lid', priceDeltaPence: 2000 }],
};
const LID = { optionId: 'extras', choiceId: 'lid' };
const selectGas = (choiceId) => ({ optionId: 'gas', choiceId });

let customer, lpgHob, family, shared, savedItems;

const listItems = async () => (await readSuccessBody(customer.get('/wishlist'))).items;
const groupHobs = (lpgFields) =>
  createProduct(shop, {
    sku: 'HOB',
    options: [GAS_OPTION, EXTRAS],
    variants: [
      { sku: 'HB8300', choiceIds: ['natural'] },
      { sku: 'HB8301', choiceIds: ['lpg'], ...lpgFields },
    ],
  });

beforeAll(async () => {
  customer = await createCustomer(shop);
  await createProduct(shop, { sku: 'HB8300', priceExVatPence: 200_000, stock: 3, options: [EXTRAS] });
  lpgHob = await createProduct(shop, {
    sku: 'HB8301',
    priceExVatPence: 250_000,
    stock: 0,
    options: [EXTRAS],
  });
  shared = await readSuccessBody(
    customer.post('/configurations', { productId: lpgHob.id, selections: [LID] }),
  );
  for (const selections of [undefined, [LID]]) {
    shop.clock.advanceTime({ minutes: 1 });
    await customer.post('/wishlist', { productId: lpgHob.id, selections }).expect(201);
  }
  savedItems = await listItems();
});

describe('after two products are grouped into a family', () => {
  beforeEach(async () => {
    family = await groupHobs({ isDiscontinued: false });
  });

  test("a shared link opens the family with the variant's choices, at the same price", async () => {
    expect(await readSuccessBody(shop.guest.get(`/configurations/${shared.shareCode}`))).toMatchObject({
      productId: family.id,
      selections: [selectGas('lpg'), LID],
      totalExVatPence: 252_000,
      problems: [],
    });
    await shop.guest.get(`/c/${shared.shareCode}`).expect(200, /HB8301.*£2,520\.00.*LPG/);
    await shop.guest.get(`/p/${lpgHob.id}`).expect(200, /HB8301.*£2,500\.00.*LPG/);
    await shop.guest.get(`/p/${family.id}`).expect(200, /From .*£2,000\.00/);
  });

  test("wishlist items keep their variant's SKU, price and stock, and are not saved twice", async () => {
    shop.clock.advanceTime({ minutes: 1 });
    await customer
      .post('/wishlist', { productId: family.id, selections: [selectGas('lpg'), LID] })
      .expect(201);
    expect(await listItems()).toMatchObject(
      savedItems.map(({ id, line: { sku, unitExVatPence } }) => ({
        id,
        productId: family.id,
        problems: [],
        line: { sku, unitExVatPence, variantId: lpgHob.id },
        product: { stock: 0 },
      })),
    );
  });

  test('a wishlist item of one variant can be edited to another', async () => {
    const owner = await createCustomer(shop);
    const { id } = await readSuccessBody(owner.post('/wishlist', { productId: lpgHob.id }));
    const edited = await readSuccessBody(
      owner.put(`/wishlist/${id}`, { selections: [selectGas('natural')] }),
    );
    expect(edited).toMatchObject({ id, line: { sku: 'HB8300' }, product: { stock: 3 } });
  });

  test('a link to a discontinued variant is no longer available', async () => {
    await groupHobs({ isDiscontinued: true });
    for (const path of [`/c/${shared.shareCode}`, `/p/${lpgHob.id}`]) {
      await shop.guest.get(path).expect(200, /Item no longer available.*HB8301.*discontinued/);
    }
    expect(await listItems()).toMatchObject(Array(2).fill({ product: { isDiscontinued: true } }));
  });
});
