import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/reports';

export const reports: Translation<typeof en.reports> = {
  title: 'Reportes',
  menuHint: 'Cifras por fecha, en PDF o CSV',
  hints: {
    renewals: 'Cobradas, por vencer y vencidas',
    receivables: 'Quién debe, cuánto y desde cuándo',
    stock: 'Entradas y salidas de equipos y SIM',
    jobs: 'Instalaciones y retiros por técnico',
    commissions: 'Lo que ganó cada persona',
  },
  empty: {
    renewals:
      'Ninguna renovación se pagó ni vence en estas fechas. Prueba con otro período.',
    receivables: 'Ninguna factura emitida en estas fechas está sin pagar.',
    stock:
      'Ningún equipo ni SIM se movió en estas fechas. Prueba con otro período.',
    jobs: 'No hay trabajos en estas fechas. Prueba con otro período.',
    commissions:
      'Nadie ganó comisión en estas fechas. Prueba con otro período.',
  },
  presets: {
    allDates: 'Todo',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
    thisYear: 'Este año',
    next30Days: 'Próximos 30 días',
    custom: 'Otro',
  },
  chooseDates: 'Elige las fechas',
  firstDay: 'Primer día',
  lastDay: 'Último día',
  showReport: 'Ver reporte',
  latest: 'Lo más reciente',
  upcoming: 'Lo que viene',
  formats: {
    pdf: 'PDF',
    csv: 'CSV',
  },
  share: 'Compartir este reporte',
  shareAs: {
    pdf: 'Compartir como PDF',
    csv: 'Compartir como CSV',
  },
  formatHints: {
    pdf: 'Para leer o imprimir',
    csv: 'Para una hoja de cálculo',
  },
  downloading: 'Preparando el archivo…',
};
