import { getOrderStatusLabel, ORDER_STATUS_TONES } from '@hobandhatch/domain/orders/orderStatus.js';
import { html } from 'htm/preact';
import { Pill } from '../components/content.js';

export function OrderStatusPill({ order }) {
  return html`<${Pill} tone=${ORDER_STATUS_TONES[order.status]}>${getOrderStatusLabel(order)}<//>`;
}
