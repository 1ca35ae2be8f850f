import { readSuccessBody } from './apiClient.js';

export function readBasket(customer) {
  return readSuccessBody(customer.get('/basket'));
}

/** Replaces the account's basket with `lines`, at the prices that they have now. */
export async function fillBasket(customer, lines) {
  const { version } = await readBasket(customer);
  const pricedBasket = await readSuccessBody(customer.post('/basket/price', { lines }));
  return readSuccessBody(customer.put('/basket', { version, lines: pricedBasket.lines }));
}

export async function listBasketQuantities(customer) {
  const { lines } = await readBasket(customer);
  return lines.map((line) => line.qty);
}
