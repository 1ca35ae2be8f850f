/** A script for `setUpShopProcess`: the demo shop, and a customer with one record of every kind. */
import { once } from 'node:events';
import { createAccountResources } from '../../api/platform/access/ownershipCases.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { fillBasket } from '../../support/baskets.js';
import { createDemoTemplate } from '../../support/demoDatabase.js';
import { createProduct, RANGE_OPTIONS } from '../../support/factories.js';
import { LPG_WITH_CASTORS } from '../../support/orders.js';
import { createStaffClient } from '../../support/staffClient.js';
import { startTestShop } from '../../support/testShop.js';

const dropTemplate = await createDemoTemplate();
const shop = await startTestShop();
await dropTemplate();

const findFirstId = async (path, query) => (await readSuccessBody(shop.guest.get(path, query))).items[0].id;

try {
  const product = await createProduct(shop, { title: 'Test fryer', depotStock: { leeds: 5 } });
  const range = await createProduct(shop, { title: 'Test range', options: RANGE_OPTIONS });
  const { customer, lines, ids } = await createAccountResources({
    shop,
    staff: await createStaffClient(shop),
    product,
  });
  await fillBasket(customer, lines);
  const { shareCode } = await readSuccessBody(
    customer.post('/configurations', { productId: range.id, selections: LPG_WITH_CASTORS }),
  );
  process.send({
    url: shop.url,
    session: { token: customer.token, user: customer.user },
    ids: {
      ...ids,
      shareCode,
      offer: await findFirstId('/offers'),
      gasRange: await findFirstId('/products', { q: 'ASH-R6G' }),
      suite: await findFirstId('/products', { q: 'ASH-S900' }),
    },
  });
  await once(process, 'disconnect');
} finally {
  await shop.stop();
}
