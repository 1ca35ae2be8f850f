import { calculateDelivery } from '@hobandhatch/domain/shop/delivery.js';
import { describeDeliveryEstimate } from '@hobandhatch/domain/shop/describeDeliveryEstimate.js';
import { useEffect, useState } from 'react';
import { useShopQuery } from '../../../api/shop.js';

const MINUTE_MS = 60_000;

/** Returns the time, renewed on each minute, so that an open screen follows the order cut-off. */
function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timeout = setTimeout(() => setNow(new Date()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timeout);
  }, [now]);
  return now;
}

/**
 * Returns `{ label, chargePence, destination }` for delivering `lines` to the optional `postcode`, or undefined until
 * the shop's tariff is known. `chargePence` is null where delivery is by quote.
 */
export function useDeliveryEstimate(lines, postcode) {
  const now = useCurrentTime();
  const settings = useShopQuery().data?.delivery;
  if (!settings) return undefined;
  const { chargePence, zoneName } = calculateDelivery(settings, lines, postcode);
  const label =
    describeDeliveryEstimate(settings, { lines, postcode, now }) ?? 'Delivery is arranged by quote';
  return { label, chargePence, destination: postcode ?? zoneName };
}
