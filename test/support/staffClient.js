import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { testLogins } from '../../dev/demo/accounts.js';

/**
 * Signs in to the back office and returns Supertest requests that carry the session. Paths start with /staff.
 * A post gets a new `submissionId` unless `fields` holds one; success is a 303.
 */
export async function signInStaff(url, login = testLogins.staff) {
  const agent = supertest.agent(url);
  await agent.post('/staff/sign-in').type('form').send(login).expect(303);
  const [, csrfToken] = /name="csrfToken" value="(\w+)"/.exec((await agent.get('/staff/orders')).text);
  const addHiddenFields = (fields) => ({ csrfToken, submissionId: randomUUID(), ...fields });
  return {
    get: (path, query = {}) => agent.get(path).query(query),
    post: (path, fields) => agent.post(path).type('form').send(addHiddenFields(fields)),
    /** Add files with `.attach(name, buffer, fileName)`. */
    postMultipart: (path, fields) => agent.post(path).field(addHiddenFields(fields)),
  };
}

/** Like `signInStaff`, with a session that outlasts any move of the shop's test clock. */
export async function createStaffClient(shop, login) {
  const staff = await signInStaff(shop.url, login);
  await shop.context.pool.query(`UPDATE staff_sessions SET expires_at = 'infinity'`);
  return staff;
}

/** Moves `order` through each of `statuses` from its back-office page. */
export async function advanceOrder(staff, order, statuses) {
  for (const status of statuses) await staff.post(`/staff/orders/${order.id}/status`, { status }).expect(303);
}
