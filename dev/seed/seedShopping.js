import { POSITION_SPACING, SHOPPING_LIST_ID } from '@porchlight/common/lists';

const ITEMS = [
  { text: 'Milk', qty: '2 l' },
  { text: 'Bananas', qty: '6' },
  { text: 'Wholemeal bread' },
  { text: 'Dishwasher tablets' },
  { text: 'Birthday candles' },
  { text: 'Coffee beans', qty: '500 g', checked: true },
];

export async function seedShopping(backend, { users, homeSpaceId }) {
  const items = ITEMS.map((item, index) => ({
    ...item,
    listId: SHOPPING_LIST_ID,
    position: (index + 1) * POSITION_SPACING,
  }));
  await backend.createDocuments(users.adult, homeSpaceId, 'listItems', items);
}
