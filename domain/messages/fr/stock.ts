import type { Translation } from '../translation';
import type * as en from '../en/stock';

export const stockRefusals: Translation<typeof en.stockRefusals> = {
  notAnImei: 'Un IMEI compte 15 chiffres',
  notAnIccid: 'Un ICCID compte 19 ou 20 chiffres',
  roundedNumber:
    'Un tableur a arrondi ce numéro. Mettez sa colonne au format texte, puis copiez-le à nouveau.',
  unitFitted_device: 'Ce boîtier est posé sur {{plate}}',
  unitFitted_sim: 'Cette SIM est posée sur {{plate}}',
  unitFittedBy_device: 'Ce boîtier a été posé sur {{plate}} par {{person}}',
  unitFittedBy_sim: 'Cette SIM a été posée sur {{plate}} par {{person}}',
  unitInStock_device: 'Ce boîtier est déjà en stock',
  unitInStock_sim: 'Cette SIM est déjà en stock',
  unitFaulty_device: 'Ce boîtier est déclaré en panne',
  unitFaulty_sim: 'Cette SIM est déclarée en panne',
  unitReturned_device: 'Ce boîtier a été retourné au fournisseur',
  unitReturned_sim: 'Cette SIM a été retournée à l’opérateur',
  unitLost_device: 'Ce boîtier est déclaré perdu',
  unitLost_sim: 'Cette SIM est déclarée perdue',
  unitSuspended: 'Cette SIM est suspendue',
  unitHeld_device: 'Ce boîtier est réservé pour {{job}}',
  unitHeld_sim: 'Cette SIM est réservée pour {{job}}',
  unitNeedsRemoval_device:
    'Ce boîtier est posé sur {{plate}}. Seule une dépose peut l’en sortir.',
  unitNeedsRemoval_sim:
    'Cette SIM est posée sur {{plate}}. Seule une dépose peut l’en sortir.',
  unitNeedsInstall_device: 'Il faut une mission de pose pour poser ce boîtier',
  unitNeedsInstall_sim: 'Il faut une mission de pose pour poser cette SIM',
  deviceNotSuspendable: 'Seule une SIM peut être suspendue',
  unitHasHistory_device:
    'Ce boîtier a un historique et ne peut donc pas être supprimé. Déclarez plutôt son retour.',
  unitHasHistory_sim:
    'Cette SIM a un historique et ne peut donc pas être supprimée. Déclarez plutôt son retour.',
  correctionNeedsNote_device:
    'Ce boîtier a un historique. Indiquez pourquoi son IMEI change.',
  correctionNeedsNote_sim:
    'Cette SIM a un historique. Indiquez pourquoi son ICCID change.',
  identifierTaken_device: 'Un autre boîtier a déjà cet IMEI',
  identifierTaken_sim: 'Une autre SIM a déjà cet ICCID',
  batchTooLarge:
    'Un lot compte au plus {{limit, number}} articles. Réceptionnez la liste en plusieurs fois.',
  notAMinimum: 'Saisissez un nombre entier, ou 0 pour couper l’alerte',
  productExists_device: 'Il existe déjà un modèle nommé {{name}}',
  productExists_sim: 'Il existe déjà un opérateur nommé {{name}}',
};

export const stockWords: Translation<typeof en.stockWords> = {
  unitKind: {
    device: 'Boîtier',
    sim: 'SIM',
  },
  unitStatus: {
    in_stock: 'En stock',
    installed: 'Posé',
    faulty: 'En panne',
    returned: 'Retourné',
    lost: 'Perdu',
    suspended: 'Suspendue',
  },
};
