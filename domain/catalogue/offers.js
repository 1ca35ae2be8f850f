/** The Android notification channel that the app creates and the server's pushes name. */
export const OFFER_CHANNEL_ID = 'offers';

export function isOfferLive({ startsAt, endsAt }, now) {
  return startsAt <= now && now <= endsAt;
}
