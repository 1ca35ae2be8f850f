import { createSearchEntryBuilder } from '../../../../server/catalogue/search/indexing/terms/searchEntries.js';

function buildEntry(categoryName, title) {
  const categories = [{ id: 'category', name: categoryName }];
  const emptyFields = { description: '', supplies: [], choiceLabels: [], models: [], stockItems: [] };
  return createSearchEntryBuilder({ categories, synonymGroups: [] })({
    ...emptyFields,
    title,
    categoryIds: ['category'],
  });
}

test.each([
  ['Tube Fired, Economy Gas Fryer', 'Fryers - Gas', '=fryer'],
  ['Hard Chrome Plate - Gas Griddle', 'Griddles & Chargrills', '=griddle'],
  ['1850W Touch Pad Control', 'Microwaves', '=microwave'],
  ['Cheftop 5 Grid', 'Ovens - Combination', '=combi'],
  ['Twin Deck Electric Oven', 'Pizza Equipment', '=pizzaoven'],
  ['Twin Ribbed Grill', 'Toasters & Panini Presses', '=contactgrill'],
  ['Saladette 2 Door Fridge', 'Fridges', '=saladette'],
  ['TQ-405 Conveyor', 'Toasters & Panini Presses', '=toaster'],
])('%j in %j is equipment of the kind %s', (title, categoryName, expectedTerm) => {
  expect(buildEntry(categoryName, title)).toMatchObject({
    isAccessory: false,
    kindTerms: expect.arrayContaining([expectedTerm]),
  });
});

test.each([
  ['Combi Vario 4 Slice Toaster', 'Toasters', '=combi'],
  ['Dishwasher Inlet Table', 'Dishwashers', '=dishwasher'],
  ['Stand - Combi Oven', 'Ovens - Combination', '=combi'],
  ['Griddle Plate', 'Griddles - Accessories', '=griddle'],
])('%j in %j is not of the kind %s', (title, categoryName, term) => {
  expect(buildEntry(categoryName, title).kindTerms).not.toContain(term);
});
