import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/reports';

export const reports: Translation<typeof en.reports> = {
  title: 'Rapports',
  menuHint: 'Les chiffres par période, en PDF ou CSV',
  hints: {
    renewals: 'Encaissés, à échoir et en retard',
    receivables: 'Qui doit quoi, et depuis quand',
    stock: 'Entrées et sorties de boîtiers et de SIM',
    jobs: 'Poses et déposes par technicien',
    commissions: 'Ce que chacun a gagné',
  },
  empty: {
    renewals:
      'Aucun renouvellement payé ni aucune échéance sur cette période. Essayez-en une autre.',
    receivables: 'Aucune facture émise sur cette période n’est impayée.',
    stock:
      'Aucun mouvement de boîtier ou de SIM sur cette période. Essayez-en une autre.',
    jobs: 'Aucune mission sur cette période. Essayez-en une autre.',
    commissions: 'Aucune commission sur cette période. Essayez-en une autre.',
  },
  presets: {
    allDates: 'Tout',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Mois dernier',
    thisYear: 'Cette année',
    next30Days: '30 prochains jours',
    custom: 'Autre',
  },
  chooseDates: 'Choisir les dates',
  firstDay: 'Premier jour',
  lastDay: 'Dernier jour',
  showReport: 'Voir le rapport',
  latest: 'Récemment',
  upcoming: 'À venir',
  formats: {
    pdf: 'PDF',
    csv: 'CSV',
  },
  share: 'Partager ce rapport',
  shareAs: {
    pdf: 'Partager en PDF',
    csv: 'Partager en CSV',
  },
  formatHints: {
    pdf: 'À lire ou à imprimer',
    csv: 'Pour un tableur',
  },
  downloading: 'Préparation du fichier…',
};
