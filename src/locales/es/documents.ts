import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  products: 'Productos',
  lineCount_one: '{{count}} línea',
  lineCount_other: '{{count}} líneas',
  addProduct: 'Añadir producto',
  scan: 'Escanear',
  quantityOf: 'Cantidad de {{name}}',
  invalidQuantity: 'Revisa la cantidad de {{name}}',
  remove: 'Quitar {{name}}',
  datePlaceholder: 'DD/MM/AAAA',
  deletedHint: 'Puede que alguien lo haya eliminado.',
  goBack: 'Volver',
};
