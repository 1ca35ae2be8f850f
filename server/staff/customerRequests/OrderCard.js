import { html } from 'htm/preact';
import { Address, Card, DetailList } from '../components/content.js';

/** Links to the `order` of a request and shows where it goes, followed by any further `details`. */
export function OrderCard({ order, details }) {
  const { id, number, deliveryAddress, depot } = order;
  const orderDetails = {
    Number: html`<a href="/staff/orders/${id}">${number}</a>`,
    [depot ? 'Collection from' : 'Delivery to']: html`<${Address} address=${depot ?? deliveryAddress} />`,
    ...details,
  };
  return html`<${Card} title="Order"><${DetailList} details=${orderDetails} /><//>`;
}
