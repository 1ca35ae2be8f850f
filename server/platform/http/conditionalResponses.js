import { hash } from 'node:crypto';

/**
 * Sets the ETag, and sends a 304 when the request names it. Returns whether it did. Express's `request.fresh`
 * would ignore the condition beside "Cache-Control: no-cache", which `fetch` adds to every conditional request.
 */
export function sendIfNotModified(response, entityTag) {
  response.setHeader('ETag', entityTag);
  const isNotModified = Boolean(response.req.headers['if-none-match']?.includes(entityTag));
  if (isNotModified) response.status(304).end();
  return isNotModified;
}

/** Sends `value` as JSON, which a Buffer already is. With `isConditional` it has an ETag, and may become a 304. */
export function sendJson(response, value, { isConditional }) {
  const body = Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value));
  if (isConditional && sendIfNotModified(response, `"${hash('sha1', body, 'base64url')}"`)) return;
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
}
