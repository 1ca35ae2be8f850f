import { findProductDraft } from '../../app/screens/product/item/productDraft.js';
import { findConfiguratorDraft, saveConfiguratorDraft } from '../../app/stores/configuratorDraftStore.js';
import { restoreSession, useSessionStore } from '../../app/stores/sessionStore.js';
import { assembleProduct } from '../../domain/catalogue/assembleProduct.js';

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

test('a draft of release 1.0.0 opens in the family that its product has joined, with that variant selected', () => {
  saveConfiguratorDraft(DRAFT);
  const options = [
    { id: 'gas', name: 'Gas type', kind: 'select', choices: [{ id: 'lpg', label: 'LPG' }] },
    { id: 'tag', name: 'Asset tag', kind: 'text' },
  ];
  const variants = [{ id: DRAFT.productId, choiceIds: ['lpg'], priceExVatPence: 100_000 }];
  expect(findProductDraft(assembleProduct({ id: 'family', options, variants }, '2027-01-08'))).toMatchObject({
    selections: [{ optionId: 'gas', choiceId: 'lpg' }, ...DRAFT.selections],
    stepIndex: 1,
    qty: 1,
  });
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
