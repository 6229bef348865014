import type { suppliers as english } from '../en/suppliers';

export const suppliers: typeof english = {
  title: 'Proveedores',
  sharedHint: 'Para todos tus centros',
  search: 'Nombre, NIF o correo',
  add: 'Añadir proveedor',
  addEmail: 'Añadir correo',
  new: 'Nuevo proveedor',
  edit: 'Editar proveedor',
  editNamed: 'Editar {{name}}',
  saved: 'Se ha guardado {{name}}',
  offline: 'Se necesita conexión para cambiar proveedores',
  call: 'Llamar a {{name}}',
  write: 'Escribir a {{name}}',
  noApp: 'Ninguna aplicación de este teléfono puede abrir {{address}}',
  noEmail: 'Sin correo',
  taxIdValue: 'NIF {{taxId}}',
  empty: {
    title: 'Aún no hay proveedores',
    message:
      'Añade las empresas a las que compras para enviarles pedidos y registrar sus entregas.',
    staffMessage: 'Pide a un responsable que añada tus proveedores.',
  },
  fields: {
    name: 'Nombre',
    taxId: 'NIF',
    email: 'Correo',
    emailHint: 'Los pedidos se envían a esta dirección.',
    phone: 'Teléfono',
  },
  select: {
    label: 'Proveedor',
    placeholder: 'Elige un proveedor',
    none: 'Sin proveedor',
    required: 'Elige antes un proveedor',
    loadFailed: 'No se han podido cargar los proveedores',
  },
  delete: {
    action: 'Eliminar proveedor',
    title: '¿Eliminar {{name}}?',
    message:
      'Desaparecerá de todos tus centros y dejará de ser el proveedor habitual de sus productos.',
    done: 'Se ha eliminado {{name}}',
  },
  errors: {
    supplier_in_use: '{{name}} tiene pedidos o albaranes, así que no se puede eliminar',
    supplier_not_found: 'Este proveedor ya no existe',
  },
};
