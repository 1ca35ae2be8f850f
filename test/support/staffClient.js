import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { testLogins } from '../../dev/demo/accounts.js';
import { readFields, readFormFields } from './formFields.js';

/** Returns the hidden fields of the first form in `pageHtml` that posts to `actionPath`. */
export function readHiddenFields(pageHtml, actionPath) {
  return readFields(pageHtml, actionPath, ({ type }) => type === 'hidden');
}

/**
 * Signs in to the back office and returns Supertest requests that carry the session. Paths start with /staff.
 * A post gets a new `submissionId` unless `fields` holds one; success is a 303.
 */
export async function signInStaff(url, login = testLogins.staff) {
  const agent = supertest.agent(url);
  await agent.post('/staff/sign-in').type('form').send(login).expect(303);
  const [, csrfToken] = /name="csrfToken" value="(\w+)"/.exec((await agent.get('/staff/orders')).text);
  const addHiddenFields = (fields) => ({ csrfToken, submissionId: randomUUID(), ...fields });
  const postForm = (path, fields) => agent.post(path).type('form').send(addHiddenFields(fields));
  return {
    get: (path, query = {}) => agent.get(path).query(query),
    post: postForm,
    /** Opens a page. `submit(fields)` posts its form with the version and idempotency key that it had then. */
    async openForm(pagePath, actionPath) {
      const hiddenFields = readHiddenFields((await agent.get(pagePath).expect(200)).text, actionPath);
      return { submit: (fields) => postForm(actionPath, { ...hiddenFields, ...fields }) };
    },
    /** Posts the form of `pageHtml` as a browser would, with `changes` to its values. */
    submitForm: (pageHtml, actionPath, changes) =>
      postForm(actionPath, { ...readFormFields(pageHtml, actionPath), ...changes }),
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
