export const documents = {
  products: 'Products',
  lineCount_one: '{{count}} line',
  lineCount_other: '{{count}} lines',
  addProduct: 'Add product',
  scan: 'Scan',
  quantityOf: 'Quantity of {{name}}',
  invalidQuantity: 'Check the quantity of {{name}}',
  remove: 'Remove {{name}}',
  datePlaceholder: 'DD/MM/YYYY',
  deletedHint: 'Someone may have deleted it.',
  goBack: 'Go back',
};
