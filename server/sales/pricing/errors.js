import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { MAX_DELIVERY_DELAY_DAYS } from '@hobandhatch/domain/shop/delivery.js';

export const pricingErrors = {
  delivery_date_unavailable: {
    status: 422,
    message: ({ earliestArrivalDate }) =>
      earliestArrivalDate
        ? `We can’t deliver on that day. Choose a working day from ${formatWeekdayDate(earliestArrivalDate)}, up to ${MAX_DELIVERY_DELAY_DAYS} days later.`
        : 'You can’t choose a day for this delivery. We’ll agree one with you.',
  },
};
