import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/vehicles';

export const vehicles: Translation<typeof en.vehicles> = {
  vehicle: 'Véhicule',
  searchHint: 'Plaque',
  emptyTitle: 'Pas encore de véhicule',
  emptyMessage: 'Ajoutez un véhicule pour planifier sa pose.',
  add: 'Ajouter un véhicule',
  edit: 'Modifier le véhicule',
  wasSaved: '{{plate}} enregistré',
  form: {
    newTitle: 'Nouveau véhicule',
    plate: 'Plaque d’immatriculation',
    make: 'Marque',
    model: 'Modèle',
    fee: 'Tarif annuel de renouvellement',
    expiry: 'Échéance actuelle (facultatif)',
    expiryHint:
      'Seulement si le véhicule a déjà un traceur. Sinon, la pose fixe la date.',
    expiryElsewhere:
      'Pour modifier l’échéance, ouvrez le renouvellement du véhicule.',
    save: 'Enregistrer le véhicule',
  },
  page: {
    renewalHint: 'Paiements et relances',
    tracker: 'Traceur',
    trackerFitted: 'Un traceur est posé',
    noTracker: 'Aucun traceur posé',
    trackerUnrecorded: 'Le traceur n’est pas enregistré',
    trackerUnrecordedHint:
      'Pour l’enregistrer, planifiez une pose et terminez-la avec l’option Déjà posé.',
    history: 'Historique',
    book_install: 'Planifier la pose',
    book_removal: 'Planifier la dépose',
    openJob: 'Ouvrir {{job}}',
    jobScheduled: '{{job}} est prévue pour ce véhicule',
    ownerDeleted: 'Client supprimé',
  },
  moving: {
    action: 'Transférer à un autre client',
    hint: 'Quand le véhicule a été vendu',
    title: 'Transférer {{plate}} à un autre client',
    message:
      'Il garde son traceur et son échéance. Les missions et paiements passés restent liés à {{customer}}.',
    confirm: 'Transférer le véhicule',
    done: '{{plate}} transféré à {{customer}}',
  },
  removing: {
    action: 'Marquer comme retiré',
    hint: 'Quand son traceur ne sert plus',
    title: 'Marquer {{plate}} comme retiré ?',
    message: 'Il quittera les échéances. Seule une pose peut le réactiver.',
    done: '{{plate}} marqué comme retiré',
  },
  deleting: {
    action: 'Supprimer le véhicule',
    title: 'Supprimer {{plate}} ?',
    message: 'Il n’a pas d’historique : il sera supprimé définitivement.',
    done: '{{plate}} supprimé',
  },
};
