import type { Translation } from '../translation';
import type * as en from '../en/jobs';

export const jobRefusals: Translation<typeof en.jobRefusals> = {
  vehicleOfAnotherCustomer: '{{plate}} appartient à un autre client',
  vehicleAlreadyBooked: 'La mission {{job}} est déjà prévue pour {{plate}}',
  vehicleHasTracker:
    '{{plate}} a déjà un traceur. Planifiez d’abord sa dépose.',
  vehicleHasNoTracker: '{{plate}} n’a pas de traceur à déposer',
  technicianInactive:
    '{{person}} n’a plus de compte actif. Confiez la mission à quelqu’un d’autre.',
  notATechnician:
    '{{person}} ne peut pas recevoir de missions. Choisissez un technicien.',
  jobCompleted: '{{job}} a déjà été terminée par {{person}}',
  jobCancelled: '{{job}} a été annulée par {{person}}',
  jobNotCompleted: '{{job}} n’est pas terminée : il n’y a rien à invalider',
  vehicleHasLaterJob:
    '{{plate}} a une mission plus récente, {{job}}. Annulez ou invalidez d’abord celle-là.',
  vehicleChangedSince: 'Le statut de {{plate}} a changé depuis cette mission',
  unitNeeded_device: 'Scannez ou saisissez le boîtier pour terminer cette pose',
  unitNeeded_sim: 'Scannez ou saisissez la SIM pour terminer cette pose',
  unitGone_device:
    'Ce boîtier n’est plus enregistré. Effacez-le et scannez de nouveau.',
  unitGone_sim:
    'Cette SIM n’est plus enregistrée. Effacez-la et scannez de nouveau.',
  unitUnpicked: 'Choisissez un article en stock ou videz ce champ',
  unitUnchecked: 'Pas de connexion – réessayez',
  expiryAlreadySet:
    '{{plate}} se renouvelle déjà le {{expiry, day}}. Utilisez cette date ou modifiez d’abord son échéance.',
};

export const jobWords: Translation<typeof en.jobWords> = {
  jobType: {
    install: 'Pose',
    removal: 'Dépose',
  },
  jobStatus: {
    scheduled: 'Prévue',
    completed: 'Terminée',
    cancelled: 'Annulée',
  },
  partOutcome: {
    good: 'Bon état',
    faulty: 'En panne',
    lost: 'Introuvable',
  },
};
