import { setUpShop } from '../../support/setUpShop.js';
import { startUpgradedShop } from '../../upgrade/releaseFixture.js';

const shop = setUpShop(
  { extraSql: String.raw`UPDATE public.users SET name = E'Zoë,\r\n\nPay here' WHERE name = 'Zoë Carter'` },
  startUpgradedShop,
);

test('a name that release 1.0.0 stored with line breaks becomes one line', async () => {
  expect((await shop.customers.cafe.get('/me')).body).toMatchObject({
    name: 'Zoë, Pay here',
    company: 'Corner Café',
  });
});
