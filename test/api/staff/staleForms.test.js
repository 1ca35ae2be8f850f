import { placeTestOrder } from '../../support/orders.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient, readHiddenFields } from '../../support/staffClient.js';

const shop = setUpShop();
const reason = 'The <kitchen> has closed.';

/** Opens an order's cancellation form, and then lets a colleague start on the order. */
async function openStaleForm() {
  const [staff, { order, staffPath, getOrder }] = await Promise.all([
    createStaffClient(shop),
    placeTestOrder(shop),
  ]);
  const actionPath = `${staffPath}/cancel`;
  const { submit } = await staff.openForm(staffPath, actionPath);
  await advanceOrder(staff, order, ['processing']);
  const submitAgain = ({ text }) => staff.post(actionPath, { ...readHiddenFields(text, actionPath), reason });
  return { submit, submitAgain, getOrder };
}

test('a stale form is refused with its text kept, and can then be sent again', async () => {
  const { submit, submitAgain, getOrder } = await openStaleForm();
  const refusal = await submit({ reason }).expect(
    409,
    /has changed since you opened the page.*The &lt;kitchen> has closed/s,
  );
  expect((await getOrder()).status).toBe('processing');
  await submitAgain(refusal).expect(303);
  expect((await getOrder()).status).toBe('cancelled');
});

test('correcting an invalid field does not hide that the form is stale', async () => {
  const { submit, submitAgain } = await openStaleForm();
  await submitAgain(await submit({ reason: '' }).expect(400)).expect(409);
});
