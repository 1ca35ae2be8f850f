import { readSuccessBody } from '../../support/apiClient.js';
import { fillBasket } from '../../support/baskets.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createProduct,
  TEST_ADDRESS,
  TEST_CARDS,
} from '../../support/factories.js';
import { addCard } from '../../support/payments.js';
import { openAsCustomer, pressButton } from './app.js';
import { chooseInSheet } from './checkout.js';

const YORK_ADDRESS = { ...TEST_ADDRESS, line1: '3 Test Row', town: 'York', postcode: 'YO1 7HH' };

async function addNamedCard(customer, nickname, cardNumber) {
  const { id } = await addCard(customer, { cardNumber });
  return readSuccessBody(customer.patch(`/cards/${id}`, { nickname }));
}

/**
 * Creates the owner of two cafés. Leeds and the company card are the defaults.
 * York has the personal card, is invoiced to Leeds, and has `yorkFields`.
 */
export async function createCafeOwner(shop, yorkFields, profile) {
  const customer = await createCustomer(shop, { address: { name: 'Leeds café' }, ...profile });
  await addNamedCard(customer, 'Company card', TEST_CARDS.visa);
  const personalCard = await addNamedCard(customer, 'Personal', TEST_CARDS.mastercard);
  const york = await readSuccessBody(
    customer.post('/addresses', {
      ...YORK_ADDRESS,
      name: 'York café',
      cardId: personalCard.id,
      billingAddressId: customer.address.id,
      ...yorkFields,
    }),
  );
  const product = await createProduct(shop);
  const lines = [buildRequestLine(product)];
  return {
    customer,
    personalCard,
    york,
    product,
    async buyForSite(site) {
      const { id } = await createOrder(customer, lines, { addressId: site.id });
      return (await readSuccessBody(customer.post(`/orders/${id}/pay`, { cardId: personalCard.id }))).order;
    },
    async openWithBasket(page, path, basketLines = lines) {
      await fillBasket(customer, basketLines);
      await openAsCustomer(page, customer, path);
    },
  };
}

export async function chooseSite(page, name) {
  await pressButton(page, 'Change delivery address');
  await chooseInSheet(page, name);
}
