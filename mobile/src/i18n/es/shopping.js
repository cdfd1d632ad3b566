export default {
  'shopping.title': 'Lista de compras',
  'shopping.quickAdd': 'Artículo de compra',
  'shopping.newItem': 'Añadir un artículo',
  'shopping.emptyTitle': 'Nada que comprar',
  'shopping.emptyMessage': 'Lo que añada cualquiera aparece aquí al momento.',
};
