import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/commissions';

export const commissions: Translation<typeof en.commissions> = {
  mine: 'Ma commission',
  title: 'Commission',
  menuHint: 'Vos gains, mois par mois',
  earned: 'Gagné',
  installs: 'Poses',
  renewals: 'Renouv.',
  renewal: 'Renouvellement',
  takenBack: 'Reprise',
  emptyTitle: 'Aucune commission en {{month}}',
  emptyMessage:
    'Chaque pose terminée et chaque paiement de renouvellement ajoute une ligne ici.',
};
