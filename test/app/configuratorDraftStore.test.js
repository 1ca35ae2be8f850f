import { findConfiguratorDraft, saveConfiguratorDraft } from '../../app/stores/configuratorDraftStore.js';
import { restoreSession, useSessionStore } from '../../app/stores/sessionStore.js';

const DRAFT = {
  productId: 'suite',
  selections: [{ optionId: 'tag', value: 'BAR 2' }],
  stepIndex: 1,
  furthestIndex: 2,
};

const signIn = (id) => useSessionStore.setState({ user: { id, name: id }, endReason: null });
const endSession = (endReason) => useSessionStore.setState({ user: null, endReason });

beforeAll(() => restoreSession());
afterEach(() => endSession('signedOut'));

test("a guest's draft survives sign-in", () => {
  saveConfiguratorDraft(DRAFT);
  signIn('owner');
  expect(findConfiguratorDraft('suite')).toEqual(DRAFT);
});

test.each([
  ['expired', 'owner', DRAFT],
  ['expired', 'other', undefined],
  ['signedOut', 'owner', undefined],
])('after a session ends as %s, the %s account finds the draft %j', (endReason, userId, expectedDraft) => {
  signIn('owner');
  saveConfiguratorDraft(DRAFT);
  endSession(endReason);
  signIn(userId);
  expect(findConfiguratorDraft('suite')).toEqual(expectedDraft);
});
