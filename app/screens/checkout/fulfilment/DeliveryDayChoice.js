import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useState } from 'react';
import { Divider } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { ChoiceSummary } from './ChoiceSummary.js';
import { DeliveryDaySheet } from './DeliveryDaySheet.js';

function describeCharge({ chargePence, isPallet }) {
  const service = isPallet ? 'pallet delivery' : 'delivery';
  return chargePence === 0 ? `Free ${service}.` : `${formatPence(chargePence)} ex VAT for ${service}.`;
}

function describeDay({ requestedDate, earliestDate }) {
  if (requestedDate) return formatWeekdayDate(requestedDate);
  return earliestDate ? `Expected ${formatWeekdayDate(earliestDate)}` : "We'll call to agree a date";
}

/** Shows the charge of the priced `delivery`, and shows and changes the result of `useDeliveryDay`. */
export function DeliveryDayChoice({ delivery, deliveryDay }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dates, requestedDate, isUnavailable, selectDate } = deliveryDay;
  const hasDates = dates.length > 0;
  return (
    <>
      <Divider />
      <ChoiceSummary
        caption="Delivery day"
        title={describeDay(deliveryDay)}
        note={describeCharge(delivery)}
        changeLabel="Change delivery day"
        onChange={hasDates && (() => setIsSheetOpen(true))}
      >
        {isUnavailable && (
          <Text variant="captionStrong" color="warning">
            {`We can't deliver on that day. The earliest is now ${formatWeekdayDate(dates[0])}.`}
          </Text>
        )}
      </ChoiceSummary>
      {hasDates && (
        <DeliveryDaySheet
          isOpen={isSheetOpen}
          dates={dates}
          selectedDate={requestedDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
