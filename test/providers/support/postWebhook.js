/** Posts a mock's `{ headers, rawBody }` to the shop's webhook route for `method`. */
export function postWebhook(shop, method, { headers, rawBody }) {
  return shop.guest.post(`/webhooks/${method}`).set(headers).send(rawBody.toString());
}
