import { POSITION_SPACING, SHOPPING_LIST_ID } from '@porchlight/common/lists';

const ITEMS = [
  { text: 'Milk', qty: '2 l' },
  { text: 'Bananas', qty: '6' },
  { text: 'Wholemeal bread' },
  { text: 'Dishwasher tablets' },
  { text: 'Birthday candles' },
  { text: 'Coffee beans', qty: '500 g', checked: true },
  { text: 'Orange juice', checked: true },
];

/** Creates `items` in their order. Resolves to their ids. */
export function createListItems(backend, author, { spaceId, listId = SHOPPING_LIST_ID }, items) {
  const documents = items.map((item, index) => ({ ...item, listId, position: (index + 1) * POSITION_SPACING }));
  return backend.createDocuments(author, spaceId, 'listItems', documents);
}

export async function seedShopping(backend, { users, homeSpaceId }) {
  await createListItems(backend, users.adult, { spaceId: homeSpaceId }, ITEMS);
}
