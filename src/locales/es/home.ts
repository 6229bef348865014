import type { home as english } from '../en/home';

export const home: typeof english = {
  dateFormat: 'dddd, D [de] MMMM',
  tiles: {
    belowMin: 'Bajo mínimo',
    nothingLow: 'Nada que reponer',
    noneOnOrder: 'Nada en camino aún',
    onOrder_one: '{{count}} ya en camino',
    onOrder_other: '{{count}} ya en camino',
    expiring: 'Lotes por caducar',
    window_one: 'En {{count}} día o menos',
    window_other: 'Próximos {{count}} días',
    openOrders: 'Pedidos abiertos',
    noOpenOrders: 'Nada en camino',
    oldestSent_one: 'Enviado {{relativeDate}}',
    oldestSent_other: 'Desde {{relativeDate}}',
    pendingNotes: 'Albaranes',
    toVerify: 'Pendientes de verificar',
    noNotes: 'Nada que verificar',
  },
  attention: {
    title: 'Requiere atención',
    allAlerts: 'Ver alertas',
  },
  incomingTransfer: {
    title: 'Traspaso por recibir',
    productCount_one: '{{count}} producto',
    productCount_other: '{{count}} productos',
  },
  firstSteps: {
    title: 'Primeros pasos',
    import: 'Importa tu hoja de cálculo',
    importHint: 'Productos, niveles y stock, desde Excel o CSV',
    add: 'Añade un producto',
    addHint: 'Escribe su nombre o escanea su envase',
  },
  shortcuts: {
    entry: 'Dar entrada',
    exit: 'Dar salida',
  },
  errors: {},
};
