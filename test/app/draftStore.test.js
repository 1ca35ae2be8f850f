import { findDraft, saveDraft } from '../../app/stores/draftStore.js';
import { useSessionStore } from '../../app/stores/sessionStore.js';

const DRAFT = {
  productId: 'suite',
  selections: [{ optionId: 'tag', value: 'BAR 2' }],
  stepIndex: 1,
  furthestIndex: 2,
};

const signIn = (id) => useSessionStore.setState({ user: { id, name: id }, endReason: null });
const endSession = (endReason) => useSessionStore.setState({ user: null, endReason });

afterEach(() => endSession('signedOut'));

test("a guest's draft survives sign-in", () => {
  saveDraft(DRAFT);
  signIn('owner');
  expect(findDraft('suite')).toEqual(DRAFT);
});

test.each([
  ['expired', 'owner', DRAFT],
  ['expired', 'other', undefined],
  ['signedOut', 'owner', undefined],
])('after a session ends as %s, the %s account finds the draft %j', (endReason, userId, expectedDraft) => {
  signIn('owner');
  saveDraft(DRAFT);
  endSession(endReason);
  signIn(userId);
  expect(findDraft('suite')).toEqual(expectedDraft);
});
