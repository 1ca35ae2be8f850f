import { setLineQuantity } from '../catalogue/basketPricing.js';
import { listSelectionLines } from '../catalogue/options/selectionLines.js';
import { toUkTime } from '../platform/ukTime.js';

/** Returns what the customer receives: `lines` without the units that staff removed. */
export function listRemainingLines(lines) {
  // An order that release 1.0.0 cached on a device has no `remainingQty`.
  return lines
    .map((line) => ({ remainingQty: line.qty, ...line }))
    .filter((line) => line.remainingQty > 0)
    .map((line) => setLineQuantity(line, line.remainingQty));
}

/** Returns the text for a line or one of its components: "2 × Gas hose (HOSE-1)". */
export function describeUnits({ qty, title, sku }) {
  return `${qty} × ${title} (${sku})`;
}

/** Returns a line's choices and then its components, as one text each. */
export function listLineDetails({ selections = [], components = [] }) {
  return [
    ...listSelectionLines(selections).map(({ optionName, label }) => `${optionName}: ${label}`),
    ...components.map((component) => `Includes ${describeUnits(component)}`),
  ];
}

/** Returns the time at which `order`, which has its `events`, was delivered or collected, or undefined. */
export function findCompletionTime({ events }) {
  return events.find(({ status }) => status === 'completed')?.createdAt;
}

/** Returns the last UK date of the line's warranty, which starts at `completedAt`, or null without either. */
export function calculateWarrantyEnd({ warrantyMonths }, completedAt) {
  if (!warrantyMonths || !completedAt) return null;
  return toUkTime(completedAt).plus({ months: warrantyMonths }).toISODate();
}
