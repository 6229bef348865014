export const session = {
  signIn: {
    tagline: 'Clinic supplies, under control',
    email: 'Email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Sign in',
    accessNote: 'Ask your organization for access',
    sessionExpired: 'Your session has ended. Sign in again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'The data saved on this phone will be removed.',
    offlineMessage:
      'The data saved on this phone will be removed, and you need a connection to sign in again.',
  },
  roles: { admin: 'Administrator', manager: 'Manager', staff: 'Staff' },
  centers: {
    title: 'Choose a center',
    change: '{{name}}, change center',
    active: 'current center',
    noneTitle: 'No center yet',
    noneMessage:
      'Your account does not belong to any center. Ask your organization to add you to one.',
    checkAgain: 'Check again',
    types: {
      clinic: 'Clinic',
      medical_center: 'Medical center',
      aesthetic_center: 'Aesthetic center',
    },
  },
  tabs: {
    HomeTab: 'Home',
    StockTab: 'Stock',
    ScanTab: 'Scan',
    OrdersTab: 'Orders',
    DeliveryNotesTab: 'Delivery notes',
    MoreTab: 'More',
  },
  header: {
    alerts: 'Alerts',
    alertCount_one: 'Alerts, {{count}} item',
    alertCount_other: 'Alerts, {{count}} items',
  },
  menu: {
    groups: {
      purchasing: 'Purchasing',
      stock: 'Stock control',
      spreadsheets: 'Spreadsheets',
      account: 'Account',
    },
    DeliveryNotes: {
      title: 'Delivery notes',
      description: 'Check what arrived before it enters stock',
    },
    Orders: { title: 'Orders', description: 'See what is on its way' },
    Suppliers: { title: 'Suppliers', description: 'Who you buy from, and how to reach them' },
    StockCounts: { title: 'Stock counts', description: 'Count the shelves and fix differences' },
    Movements: { title: 'Movements', description: 'Every entry, exit and adjustment' },
    Transfers: { title: 'Transfers', description: 'Stock moving between centers' },
    LotTrace: { title: 'Lot trace', description: 'Find where a lot went' },
    ImportProducts: { title: 'Import products', description: 'Bring in your Excel or CSV file' },
    ExportRecords: { title: 'Export', description: 'Stock and movements as Excel files' },
    Centers: { title: 'Centers', description: 'Names, addresses and time zones' },
    Settings: { title: 'Settings', description: 'Profile, language, notifications and password' },
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything that you saved is safe.',
    restart: 'Back to Home',
  },
  errors: {
    incorrect_credentials: 'Incorrect credentials',
    account_disabled: 'Account disabled',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  },
};
