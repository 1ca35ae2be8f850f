import { createPersistedStore } from './createPersistedStore.js';

const MAX_STORED_OFFER_IDS = 200;

const useReadOffersStore = createPersistedStore({
  name: 'readOffers',
  initialState: { offerIds: [] },
  isValid: ({ offerIds }) => Array.isArray(offerIds),
});

export function useReadOfferIds() {
  return useReadOffersStore((state) => state.offerIds);
}

export function markOfferRead(offerId) {
  useReadOffersStore.setState(({ offerIds }) => ({
    offerIds: [...new Set([offerId, ...offerIds])].slice(0, MAX_STORED_OFFER_IDS),
  }));
}
