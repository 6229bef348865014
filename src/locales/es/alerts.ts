import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertas',
  kinds: {
    below_min: 'Bajo mínimo',
    expiring: 'Por caducar',
  },
  urgencies: {
    expired: 'Caducado',
    out_of_stock: 'Agotado',
    below_min: 'Bajo mínimo',
    expiring_one: 'Caduca en {{count}} día o menos',
    expiring_other: 'Caduca en {{count}} días o menos',
  },
  left: '{{quantity}} en stock',
  noneLeft: 'Sin stock',
  minimum: 'mínimo {{quantity}}',
  lot: {
    expired: 'Lote {{lot}}: caducó {{relativeDate}}',
    expiring: 'Lote {{lot}}: caduca {{relativeDate}}',
  },
  noLot: {
    expired: 'Caducó {{relativeDate}}',
    expiring: 'Caduca {{relativeDate}}',
  },
  onOrder: '{{quantity}} en camino',
  notOnOrder: 'Sin pedir',
  orderProduct: 'Añadir a pedido: {{name}}',
  discard: 'Dar de baja',
  discardProduct: 'Dar de baja {{name}}',
  empty: {
    title: 'Todo en orden',
    all_one: 'Nada está bajo mínimo ni caduca en {{count}} día o menos.',
    all_other: 'Nada está bajo mínimo ni caduca en {{count}} días o menos.',
    below_min: 'Nada está bajo mínimo.',
    expiring_one: 'Nada caduca en {{count}} día o menos.',
    expiring_other: 'Nada caduca en {{count}} días o menos.',
    viewStock: 'Ver stock',
  },
  push: {
    title: 'Notificaciones',
    channelName: 'Alertas de stock',
    promptTitle: 'Entérate antes de que se agote',
    promptMessage:
      'Recibe un aviso cuando algo escasee, vaya a caducar o esté listo para confirmar.',
    turnOn: 'Activar notificaciones',
    unknownCenter: 'Esa notificación es de un centro al que no tienes acceso.',
    statuses: {
      granted: 'Activadas para stock bajo, caducidad, entregas y retiradas',
      denied: 'Desactivadas. Toca para permitirlas en los ajustes del teléfono.',
      undetermined: 'Desactivadas. Toca para activarlas.',
      unregistered: 'No se ha podido configurar este teléfono. Toca para reintentarlo.',
      unavailable: 'No disponibles en esta versión de la aplicación',
      managersOnly: 'Se envían a responsables y administradores',
    },
  },
  errors: {},
};
