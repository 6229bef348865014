import type { session as english } from '../en/session';

export const session: typeof english = {
  signIn: {
    tagline: 'El material de tu clínica, bajo control',
    email: 'Correo electrónico',
    password: 'Contraseña',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    submit: 'Iniciar sesión',
    accessNote: 'Pide acceso a tu organización',
    sessionExpired: 'Tu sesión ha caducado. Inicia sesión de nuevo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Se borrarán los datos guardados en este teléfono.',
    offlineMessage:
      'Se borrarán los datos guardados en este teléfono y necesitarás conexión para volver a entrar.',
  },
  roles: { admin: 'Administrador', manager: 'Responsable', staff: 'Personal' },
  centers: {
    title: 'Elige un centro',
    change: '{{name}}, cambiar de centro',
    active: 'centro actual',
    noneTitle: 'Aún no tienes centro',
    noneMessage:
      'Tu cuenta no pertenece a ningún centro. Pide a tu organización que te añada a uno.',
    checkAgain: 'Volver a comprobar',
    types: {
      clinic: 'Clínica',
      medical_center: 'Centro médico',
      aesthetic_center: 'Centro de estética',
    },
  },
  tabs: {
    HomeTab: 'Inicio',
    StockTab: 'Stock',
    ScanTab: 'Escanear',
    OrdersTab: 'Pedidos',
    DeliveryNotesTab: 'Albaranes',
    MoreTab: 'Más',
  },
  header: {
    alerts: 'Alertas',
    alertCount_one: 'Alertas, {{count}} aviso',
    alertCount_other: 'Alertas, {{count}} avisos',
  },
  menu: {
    groups: {
      purchasing: 'Compras',
      stock: 'Control de stock',
      spreadsheets: 'Hojas de cálculo',
      account: 'Cuenta',
    },
    DeliveryNotes: {
      title: 'Albaranes',
      description: 'Verifica lo que ha llegado',
    },
    Orders: { title: 'Pedidos', description: 'Consulta lo que está en camino' },
    Suppliers: { title: 'Proveedores', description: 'A quién compras y cómo contactar' },
    StockCounts: { title: 'Recuentos', description: 'Cuenta el almacén y corrige diferencias' },
    Movements: { title: 'Movimientos', description: 'Todas las entradas, salidas y ajustes' },
    Transfers: { title: 'Traspasos', description: 'Stock que se mueve entre centros' },
    LotTrace: { title: 'Trazabilidad de lotes', description: 'Averigua adónde ha ido un lote' },
    ImportProducts: { title: 'Importar productos', description: 'Desde un archivo Excel o CSV' },
    ExportRecords: { title: 'Exportar', description: 'Stock y movimientos en archivos Excel' },
    Centers: { title: 'Centros', description: 'Nombres, direcciones y zonas horarias' },
    Settings: { title: 'Ajustes', description: 'Perfil, idioma, notificaciones y contraseña' },
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'No se ha podido mostrar esta pantalla. Todo lo que guardaste está a salvo.',
    restart: 'Volver al inicio',
  },
  errors: {
    incorrect_credentials: 'Credenciales incorrectas',
    account_disabled: 'Cuenta desactivada',
    too_many_attempts: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
  },
};
