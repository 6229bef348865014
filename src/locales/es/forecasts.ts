import type { forecasts as english } from '../en/forecasts';

export const forecasts: typeof english = {
  chart: {
    title: 'Stock, últimos 90 días',
    used: 'Consumo: {{used, quantity}}',
    minLegend: 'Mín. {{level, quantity}}',
    today: 'Hoy',

    summary: 'Stock de los últimos 90 días, de {{first}} a {{last}}. Consumo: {{used, quantity}}.',
  },
  duration: {
    days_one: 'Dura {{count}} día',
    days_other: 'Dura unos {{count}} días',
    weeks: 'Dura unas {{count}} semanas',
    months: 'Dura unos {{count}} meses',
    overYear: 'Dura más de un año',
  },
  levels: {
    title: 'Sugerencia: mín. {{min, quantity}}, máx. {{max, quantity}}',
    explanation:
      'Has usado {{used}} en {{usageDays}} días. A ese ritmo, el mínimo dura {{minDays}} días y el máximo, {{maxDays}}.',
    apply: 'Usar estos niveles',
  },
  atRisk: {
    title: 'Puede caducar sin usarse',
    seeAll: 'Ver todo',
    quantity: '{{atRisk, quantity}} de {{total}} en riesgo',
    suggestion: '{{center}} usaría {{quantity}} a tiempo',
    transfer: 'Traspasar',
    transferProduct: 'Traspasar {{name}}',
    emptyTitle: 'Nada en riesgo',
    emptyMessage:
      'Con el consumo actual, no sobrará nada de los lotes que caducan en los próximos seis meses.',
    backToAlerts: 'Volver a las alertas',
  },
  errors: {},
};
