import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { routes } from '../../../server/features.js';
import { staffRoutes } from '../../../server/staff/createStaffRouter.js';
import { createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';
import { GUEST_ROUTES } from './guestRoutes.js';
import {
  buildValidFields,
  createAccountResources,
  OWNED_PARAMETERS,
  UNKNOWN_ID_STATUSES,
} from './ownershipCases.js';

/** These name something public, or something that the caller's device generated. */
const UNOWNED_PARAMETERS = ['productId', 'depotId', 'voiceId', 'editIds', 'idempotencyKey'];

const shop = setUpShop();
let staff, product, owner;

beforeAll(async () => {
  staff = await createStaffClient(shop);
  product = await createProduct(shop, { stock: 10_000 });
  owner = await createAccountResources({ shop, staff, product });
});

const getRouteName = ({ method, path }) => `${method} ${path}`;
const listNamedRoutes = (table) => table.map((route) => [getRouteName(route), route]);
const buildPath = (route, params = {}) =>
  route.path.replace(/:(\w+)/g, (match, name) => params[name] ?? randomUUID());

function listOwnedParameters(route) {
  const pathNames = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  // A transformed schema keeps its object under `in`.
  const fieldNames = [route.query, route.body]
    .filter(Boolean)
    .flatMap((schema) => Object.keys((schema.in ?? schema).shape));
  return [
    ...pathNames,
    ...fieldNames.filter((name) => /(Id|Key)s?$/.test(name) && !UNOWNED_PARAMETERS.includes(name)),
  ];
}

/** Sends a valid request on `account`'s own resources, except that `parameter` has `value`. */
function sendRequest(account, route, parameter, value) {
  const ownId = account.ids[OWNED_PARAMETERS[getRouteName(route)].id];
  const fields = {
    ...buildValidFields(account),
    id: ownId,
    [parameter]: parameter.endsWith('s') ? [value] : value,
  };
  if (parameter === 'quoteId') delete fields.lines;
  return account.customer[route.method](
    buildPath(route, fields),
    route.method === 'get' ? { [parameter]: value } : fields,
  );
}

function readAccountData({ customer }) {
  const paths = ['/addresses', '/cards', '/forms', '/lease-requests', '/orders', '/quotes', '/wishlist'];
  return Promise.all(paths.map(async (path) => (await customer.get(path).expect(200)).body));
}

describe('API routes', () => {
  const privateRoutes = listNamedRoutes(routes).filter(([name]) => !GUEST_ROUTES.includes(name));
  test.each(privateRoutes)('%s refuses a guest', async (name, route) => {
    await shop.guest[route.method](buildPath(route)).expect(401);
  });

  const ownershipCases = listNamedRoutes(routes.filter((route) => route.access !== 'public')).flatMap(
    ([name, route]) => listOwnedParameters(route).map((parameter) => [name, parameter, route]),
  );
  test.each(ownershipCases)("%s refuses another customer's %s", async (name, parameter, route) => {
    expect(OWNED_PARAMETERS).toHaveProperty([name, parameter]);
    const resource = OWNED_PARAMETERS[name][parameter];
    const caller = await createAccountResources({ shop, staff, product });
    const expectedOwnerData = await readAccountData(owner);

    const readResponse = async (id) => {
      const { status, text = '' } = await sendRequest(caller, route, parameter, id);
      return { status, text: text.replaceAll(id, '') };
    };
    const response = await readResponse(owner.ids[resource]);
    expect(response.status).toBe(UNKNOWN_ID_STATUSES[`${name} ${parameter}`] ?? 404);
    expect(response).toEqual(await readResponse(randomUUID()));
    expect(await readAccountData(owner)).toEqual(expectedOwnerData);

    // The same request with the caller's own id shows that ownership was the only reason for the refusal.
    const ownResponse = await readResponse(caller.ids[resource]);
    expect([200, 201, 204, 409]).toContain(ownResponse.status);
  });

  test('every ownership case belongs to a route', () => {
    const declaredCases = Object.entries(OWNED_PARAMETERS).flatMap(([name, parameters]) =>
      Object.keys(parameters).map((parameter) => `${name} ${parameter}`),
    );
    expect(declaredCases.sort()).toEqual(
      ownershipCases.map(([name, parameter]) => `${name} ${parameter}`).sort(),
    );
  });

  test("no list shows another customer's resources", async () => {
    const { customer } = await createAccountResources({ shop, staff, product });
    for (const [name, route] of privateRoutes.filter(([routeName]) => /^get [^:]+$/.test(routeName))) {
      const { text } = await customer.get(route.path).expect(200);
      expect([name, Object.values(owner.ids).filter((id) => text.includes(id))]).toEqual([name, []]);
    }
  });
});

describe('staff routes', () => {
  const privateRoutes = listNamedRoutes(staffRoutes.filter((route) => route.path !== '/sign-in'));
  test.each(privateRoutes)('%s refuses a guest and a customer', async (name, route) => {
    const { token } = owner.customer;
    for (const headers of [{}, { Authorization: `Bearer ${token}`, Cookie: `staff_session=${token}` }]) {
      const client = supertest(shop.url);
      const request = client[route.method](`/staff${buildPath(route)}`).set(headers);
      await (route.method === 'get'
        ? request.expect(303).expect('Location', /^\/staff\/sign-in/)
        : request.expect(401));
    }
  });

  const formRoutes = listNamedRoutes(staffRoutes.filter((route) => route.method !== 'get'));
  test.each(formRoutes)('%s refuses a cross-site form post', async (name, route) => {
    const path = `/staff${buildPath(route)}`;
    const postForm = (fields) =>
      route.bodyParser
        ? staff.postMultipart(path, fields).attach('file', Buffer.from('sku'), 'test.csv')
        : staff.post(path, fields);
    for (const headers of [
      { Origin: 'https://other.example' },
      { Origin: 'null' },
      { 'Sec-Fetch-Site': 'cross-site' },
    ]) {
      await staff
        .post(path)
        .set(headers)
        .expect(403, /sent from another site/);
    }
    if (route.path !== '/sign-in') await postForm({ csrfToken: '' }).expect(403, /form had expired/);
  });
});
