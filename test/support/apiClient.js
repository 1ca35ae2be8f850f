import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Returns Supertest requests for the API at `url`. A POST gets a new idempotency key unless one is given. */
export function createApiClient(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) => supertest(url)[method](path).set(headers);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    delete: (path, body) => createRequest('delete', path).send(body),
    post: (path, body, idempotencyKey = randomUUID()) =>
      createRequest('post', path).set('Idempotency-Key', idempotencyKey).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
  };
}

/** Returns the body of a 2xx response, and throws with the body otherwise. */
export async function readSuccessBody(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}

/** Resolves to `{ status, code, message, details }` of a refused request. */
export async function readRefusal(request) {
  const { status, body } = await request;
  return { status, ...body.error };
}
