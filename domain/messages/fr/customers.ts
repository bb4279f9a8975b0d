import type { Translation } from '../translation';
import type * as en from '../en/customers';

export const customerRefusals: Translation<typeof en.customerRefusals> = {
  customerDeleted:
    'Le client {{customer}} a été supprimé. Restaurez-le d’abord.',
  plateTaken: 'La plaque {{plate}} est déjà enregistrée pour {{customer}}',
  plateTakenByDeleted:
    'La plaque {{plate}} est enregistrée pour {{customer}}, un client supprimé. Ouvrez-le dans Supprimés pour le restaurer ou transférer le véhicule.',
  vehicleMoveBlocked:
    'La mission {{job}} est prévue pour {{plate}}. Terminez-la ou annulez-la avant de transférer le véhicule.',
  vehicleHasHistory:
    '{{plate}} a un historique et ne peut donc pas être supprimé',
  trackerOnRecord:
    'Un traceur est enregistré sur {{plate}}. Planifiez plutôt sa dépose.',
};

export const customerWords: Translation<typeof en.customerWords> = {
  vehicleStatus: {
    pending: 'En attente',
    active: 'Actif',
    removed: 'Retiré',
  },
};
