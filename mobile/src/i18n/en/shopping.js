export default {
  'shopping.title': 'Shopping list',
  'shopping.quickAdd': 'Shopping item',
  'shopping.newItem': 'Add an item',
  'shopping.emptyTitle': 'Nothing to buy',
  'shopping.emptyMessage': 'Items that anyone adds show up here straight away.',
};
