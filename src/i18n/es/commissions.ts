import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/commissions';

export const commissions: Translation<typeof en.commissions> = {
  mine: 'Mi comisión',
  title: 'Comisión',
  menuHint: 'Lo que ganaste, por mes',
  earned: 'Ganado',
  installs: 'Instalaciones',
  renewals: 'Renovaciones',
  renewal: 'Renovación',
  takenBack: 'Descontada',
  emptyTitle: 'Sin comisiones en {{month}}',
  emptyMessage:
    'Cada instalación completada y cada pago de renovación agrega una línea aquí.',
};
