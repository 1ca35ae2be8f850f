import { FULFILMENT_STATUSES, getOrderStatusLabel } from '@hobandhatch/domain/orders/orderStatus.js';
import { createTextRule } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { addressSchema } from '../../../accounts/addresses/addressSchema.js';
import { changeDeliveryAddress, changeDeliveryDate } from '../../../orders/amendments/changeDelivery.js';
import { changeTracking } from '../../../orders/amendments/changeTracking.js';
import { recordInvoicePayment } from '../../../orders/amendments/recordInvoicePayment.js';
import { advanceOrder } from '../../../orders/fulfilment/advanceOrder.js';
import { chooseVariant } from '../../../orders/goods/chooseVariant.js';
import { createOptionalRuleSchema } from '../../../platform/http/schemas.js';
import { dateSchema, noteSchema } from '../../http/schemas.js';

const MAX_CARRIER_LENGTH = 100;
const MAX_TRACKING_URL_LENGTH = 1000;

const webUrlSchema = z.httpUrl().max(MAX_TRACKING_URL_LENGTH).regex(/^\S+$/);

function validateTrackingUrl(text) {
  if (text.trim() && !webUrlSchema.safeParse(text.trim()).success) {
    return 'Paste the whole tracking link, starting with https:// or http://.';
  }
}

const trackingFields = {
  carrier: createOptionalRuleSchema(createTextRule({ maxLength: MAX_CARRIER_LENGTH })),
  trackingUrl: createOptionalRuleSchema(validateTrackingUrl),
};

function groupTrackingFields({ carrier = null, trackingUrl: url = null, ...fields }) {
  return { ...fields, tracking: carrier || url ? { carrier, url } : null };
}

const deliveryAddressSchema = addressSchema.pick({
  name: true,
  contactName: true,
  phone: true,
  line1: true,
  line2: true,
  town: true,
  postcode: true,
  instructions: true,
});

export const fulfilmentActions = [
  {
    name: 'status',
    body: z
      .object({ status: z.enum(FULFILMENT_STATUSES), note: noteSchema, ...trackingFields })
      .transform(groupTrackingFields),
    async apply(context, transaction, order, input) {
      await advanceOrder(context, transaction, order, input);
      return `The order is now ${getOrderStatusLabel({ ...order, status: input.status }).toLowerCase()}.`;
    },
  },
  {
    name: 'variant',
    body: z.object({ lineId: z.string(), variantId: z.string() }),
    async apply(context, transaction, order, input) {
      const { sku } = await chooseVariant(context, transaction, order, input);
      return `The order now has ${sku}.`;
    },
  },
  {
    name: 'tracking',
    body: z.object(trackingFields).transform(groupTrackingFields),
    async apply(context, transaction, order, input) {
      await changeTracking(context, transaction, order, input);
      return `Tracking ${input.tracking ? 'saved' : 'removed'}. The customer will get an email.`;
    },
  },
  {
    name: 'delivery-date',
    body: z.object({ deliveryDate: dateSchema }),
    async apply(context, transaction, order, input) {
      await changeDeliveryDate(context, transaction, order, input);
      return 'Delivery day changed. The customer will get an email.';
    },
  },
  {
    name: 'delivery-address',
    body: deliveryAddressSchema,
    async apply(context, transaction, order, { staffId, ...address }) {
      await changeDeliveryAddress(context, transaction, order, { address, staffId });
      return 'Delivery address changed. The customer will get an email.';
    },
  },
  {
    name: 'paid',
    body: z.object({ paidOn: dateSchema }),
    async apply(context, transaction, order, input) {
      await recordInvoicePayment(context, transaction, order, input);
      return 'Marked paid.';
    },
  },
  {
    name: 'unpaid',
    async apply(context, transaction, order, { staffId }) {
      await recordInvoicePayment(context, transaction, order, { paidOn: null, staffId });
      return 'Marked unpaid.';
    },
  },
];
