import type { Translation } from '../translation';
import type * as en from '../en/staff';

export const staffRefusals: Translation<typeof en.staffRefusals> = {
  wrongCredentials: 'E-mail ou mot de passe incorrect',
  choosePasswordFirst: 'Choisissez d’abord votre propre mot de passe',
  wrongPassword: 'Ce n’est pas votre mot de passe actuel',
  passwordUnchanged: 'Choisissez un mot de passe différent de l’actuel',
  passwordsDiffer: 'Les deux mots de passe sont différents',
  passwordAlreadyChosen:
    'Vous avez déjà choisi un mot de passe. Saisissez-le pour continuer.',
  ownPasswordReset: 'Changez votre propre mot de passe dans Réglages',
  emailTaken: '{{person}} se connecte déjà avec cet e-mail',
  roleGone: 'Ce rôle a été supprimé. Choisissez-en un autre.',
  roleNameTaken: 'Il existe déjà un rôle nommé {{role}}',
  roleHeld_one:
    'Une personne a le rôle {{role}}. Donnez-lui d’abord un autre rôle.',
  roleHeld_many:
    '{{count, number}} de personnes ont le rôle {{role}}. Donnez-leur d’abord un autre rôle.',
  roleHeld_other:
    '{{count, number}} personnes ont le rôle {{role}}. Donnez-leur d’abord un autre rôle.',
  lastAdmin:
    'Plus personne ne pourrait gérer l’équipe et les rôles. Donnez d’abord ce droit à une autre personne active.',
  notAContact: 'Ajoutez une adresse e-mail ou un numéro de téléphone',
  notAFleetSize: 'Saisissez un nombre entier de véhicules, comme 250',
};

export const staffWords: Translation<typeof en.staffWords> = {
  startingRole: {
    admin: 'Administrateur',
    office: 'Bureau',
    technician: 'Technicien',
    storekeeper: 'Magasinier',
  },
};
