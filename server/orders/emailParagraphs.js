/** The paragraphs that order emails share. One that does not apply is falsy. */
import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { describeUnits, listLineDetails } from '@hobandhatch/domain/orders/orderLines.js';
import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';

function describeLine(line) {
  const heading = `${describeUnits(line)}: ${formatPence(calculateLineNet(line))} ex VAT`;
  return [heading, ...listLineDetails(line)].join('\n    ');
}

function describeTotals({ subtotal, delivery, vat, total }) {
  return Object.entries({ 'Subtotal ex VAT': subtotal, Delivery: delivery, VAT: vat, Total: total })
    .map(([label, pence]) => `${label}: ${formatPence(pence)}`)
    .join('\n');
}

export function describeSite(address) {
  return [address.name, formatAddress(address)].filter(Boolean).join(', ');
}

export function describeArrival({ estimatedArrivalDate }) {
  return estimatedArrivalDate && `We expect it to arrive on ${formatWeekdayDate(estimatedArrivalDate)}.`;
}

export function describeTracking(tracking) {
  const { carrier, url } = tracking ?? {};
  return [carrier && `Carrier: ${carrier}`, url && `Track it: ${url}`].filter(Boolean).join('\n');
}

export function describePurchase(order) {
  const { lines, totals, depot, deliveryAddress } = order;
  return [
    lines.map(describeLine).join('\n'),
    describeTotals(totals),
    depot
      ? `We'll email you when it is ready to collect from our ${depot.name} depot.`
      : `We'll deliver it to ${describeSite(deliveryAddress)}.`,
    deliveryAddress?.instructions && `Delivery instructions: ${deliveryAddress.instructions}`,
    lines.some((line) => line.backorderDays) &&
      "Some of this order is on back-order. We'll send it all together.",
    describeArrival(order),
  ];
}
