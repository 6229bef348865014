export const forecasts = {
  chart: {
    title: 'Stock, last 90 days',
    used: '{{used, quantity}} used',
    minLegend: 'Min {{level, quantity}}',
    today: 'Today',

    summary: 'Stock over the last 90 days, from {{first}} to {{last}}. {{used, quantity}} used.',
  },
  duration: {
    days_one: 'Lasts about {{count}} day',
    days_other: 'Lasts about {{count}} days',
    weeks: 'Lasts about {{count}} weeks',
    months: 'Lasts about {{count}} months',
    overYear: 'Lasts over a year',
  },
  levels: {
    title: 'Suggested: min {{min, quantity}}, max {{max, quantity}}',
    explanation:
      'You used {{used}} in {{usageDays}} days. At that rate the minimum lasts {{minDays}} days and the maximum {{maxDays}}.',
    apply: 'Use these levels',
  },
  atRisk: {
    title: 'May expire unused',
    seeAll: 'See all',
    quantity: '{{atRisk, quantity}} of {{total}} at risk',
    suggestion: '{{center}} would use {{quantity}} in time',
    transfer: 'Transfer',
    transferProduct: 'Transfer {{name}}',
    emptyTitle: 'Nothing at risk',
    emptyMessage:
      'At your current usage, no lot will be left over when it expires in the next six months.',
    backToAlerts: 'Back to alerts',
  },
  errors: {},
};
