import { createPersistedStore } from './createPersistedStore.js';

const isValidDraft = (draft) => typeof draft?.body === 'string' && typeof draft.authorDisplay === 'string';

/** Unsent reviews. `drafts` maps a product id to `{ rating, body, authorDisplay }`. */
const useReviewDraftStore = createPersistedStore({
  name: 'reviewDrafts',
  initialState: { drafts: {} },
  isAccountOwned: true,
  isValid: ({ drafts }) => Boolean(drafts) && Object.values(drafts).every(isValidDraft),
});

export function getReviewDraft(productId) {
  return useReviewDraftStore.getState().drafts[productId];
}

export function saveReviewDraft(productId, draft) {
  useReviewDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [productId]: draft } }));
}

export function deleteReviewDraft(productId) {
  const { [productId]: deletedDraft, ...drafts } = useReviewDraftStore.getState().drafts;
  useReviewDraftStore.setState({ drafts });
}
