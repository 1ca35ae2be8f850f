import { isCreditOffset } from '@hobandhatch/domain/orders/creditWording.js';
import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { z } from 'zod';
import { cancelOrder } from '../../../payments/credits/cancelOrder.js';
import { creditOrder } from '../../../payments/credits/creditOrder.js';
import { removeUnits } from '../../../payments/credits/removeUnits.js';
import { cancelOrderAttempt } from '../../../payments/settlement/cancelAttempt.js';
import { amountSchema, createRequiredNoteSchema } from '../../http/schemas.js';

/** The `lineId` of a credit that is for no one line. */
export const WHOLE_ORDER = 'order';
/** With a `lineId`, it names the field for that line's units to remove. */
export const QUANTITY_FIELD_PREFIX = 'qty-';

const reasonBodySchema = z.object({ reason: createRequiredNoteSchema('Enter a reason.') });

const refundSchema = reasonBodySchema.extend({
  lineId: z
    .custom((value) => value && typeof value === 'string', 'Choose what this is for.')
    .transform((lineId) => (lineId === WHOLE_ORDER ? null : lineId)),
  amount: amountSchema,
});

const removalFieldsSchema = reasonBodySchema
  .extend({ isAlreadyCredited: z.stringbool().optional().catch(undefined) })
  .loose();

const removalSchema = removalFieldsSchema.transform(({ reason, isAlreadyCredited, ...fields }, context) => {
  const quantities = [];
  for (const [name, text] of Object.entries(fields).filter(([key]) =>
    key.startsWith(QUANTITY_FIELD_PREFIX),
  )) {
    if (!/^\s*\d{0,6}\s*$/.test(text)) {
      context.addIssue({ code: 'custom', path: [name], message: 'Enter a whole number of units.' });
    }
    if (Number(text) !== 0) quantities.push([name.slice(QUANTITY_FIELD_PREFIX.length), Number(text)]);
  }
  if (quantities.length === 0)
    context.addIssue({ code: 'custom', message: 'Enter how many units to remove.' });
  return { quantities, isAlreadyCredited, reason };
});

/** Tells staff what happened to the money. `credit` is the result of `applyCredit`. */
export function reportCredit(order, credit) {
  if (PAYMENT_METHODS[order.paymentMethod].isFinanced) return 'Settle it with the finance company.';
  if (!credit) return 'There was nothing to credit.';
  const { totalPence, refundPence } = credit;
  if (totalPence === 0) return 'The earlier credit covers it, so no more money goes back.';
  const sentences = [
    `Credit note issued for ${formatPence(totalPence)}.`,
    refundPence > 0 && `Refund of ${formatPence(refundPence)} requested.`,
    isCreditOffset(order, credit) &&
      `${formatPence(totalPence - refundPence)} was not refunded, because the provider has already taken it back.`,
    order.paidOn && 'The invoice is marked paid, so repay this amount yourself.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function reportCorrection(order, { removedLines, credit }) {
  const removalText = removedLines ? `Removed ${summarizeLines(removedLines)}. ` : '';
  return removalText + reportCredit(order, credit);
}

export const creditActions = [
  {
    name: 'removals',
    body: removalSchema,
    async apply(context, transaction, order, input) {
      const removal = { ...input, quantities: new Map(input.quantities) };
      return reportCorrection(order, await removeUnits(context, transaction, order, removal));
    },
  },
  {
    name: 'refunds',
    body: refundSchema,
    apply: async (context, transaction, order, { amount, ...input }) =>
      reportCorrection(
        order,
        await creditOrder(context, transaction, order, { ...input, amountPence: amount }),
      ),
  },
  {
    name: 'cancel',
    body: reasonBodySchema,
    prepare: cancelOrderAttempt,
    async apply(context, transaction, order, input) {
      const credit = await cancelOrder(context, transaction, order, input);
      return `Order cancelled. ${reportCredit(order, credit)}`;
    },
  },
  {
    name: 'loss',
    body: reasonBodySchema,
    async apply(context, transaction, order, input) {
      const credit = await cancelOrder(context, transaction, order, { ...input, isLost: true });
      return `Order closed as lost. ${reportCredit(order, credit)}`;
    },
  },
];
