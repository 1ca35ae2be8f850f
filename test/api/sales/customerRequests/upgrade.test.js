import { readSuccessBody } from '../../../support/apiClient.js';
import { postQuotePrices } from '../../../support/customerRequests.js';
import { GAS_OPTION, importProducts } from '../../../support/goods.js';
import { readPdfText } from '../../../support/pdf.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';
import { records, startUpgradedShop } from '../../../upgrade/releaseFixture.js';

// In release 1.0.0, a cancellation by staff left the order's quote accepted and its lease request approved.
const extraSql = `WITH cancelled AS (
    UPDATE public.orders SET status = 'cancelled' WHERE quote_id = '${records.quotes.ordered}'
      OR id = (SELECT order_id FROM public.lease_requests WHERE id = '${records.leases.approved}') RETURNING id
  )
  INSERT INTO public.status_events (resource_id, status, staff_id, created_at)
  SELECT id, 'cancelled', (SELECT id FROM public.staff_accounts LIMIT 1), '${records.capturedAt}' FROM cancelled`;

const shop = setUpShop({ extraSql }, startUpgradedShop);
const readRequest = (path) => readSuccessBody(shop.customers.hotel.get(path));

test('the upgrade ends the quote and the lease request of an order that staff had cancelled', async () => {
  const expectedStatuses = {
    [`/quotes/${records.quotes.ordered}`]: 'declined',
    [`/quotes/${records.quotes.accepted}`]: 'accepted',
    [`/lease-requests/${records.leases.approved}`]: 'withdrawn',
  };
  for (const [path, status] of Object.entries(expectedStatuses)) {
    const request = await readRequest(path);
    expect([request.status, request.events.at(-1).status]).toEqual([status, status]);
  }
});

test('a quote of release 1.0.0 is priced again after its products join a family', async () => {
  const variants = [
    { sku: 'HB6300', choiceIds: ['natural'] },
    { sku: 'HB6301', choiceIds: ['lpg'] },
  ];
  await importProducts(shop, [
    { sku: 'HB63', title: 'Brixel hob', categoryId: 'hobs', options: [GAS_OPTION], variants },
  ]);
  const staff = await createStaffClient(shop, records.staffLogin);
  const path = `/quotes/${records.quotes.priced}`;
  await staff.get(`/staff${path}`).expect(200, /HB6301/);
  await postQuotePrices(staff, await readRequest(path)).expect(303);
  expect((await readRequest(path)).lines[1]).toMatchObject({
    variantId: records.products.lpgHob,
    sku: 'HB6301',
  });
  expect(await readPdfText(shop.customers.hotel.get(`${path}/pdf`))).toContain('Gas type: LPG');
});
