import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  more: 'Plus',
  groups: {
    work: 'Activité',
    money: 'Finances',
    company: 'Entreprise',
    account: 'Compte',
  },
  title: 'Réglages',
  menuHint: 'Entreprise, verrouillage, mot de passe',
  companyCode: 'Code entreprise {{code}}',
  currency: 'Devise',
  language: 'Langue',
  nameOfThisLanguage: 'Français',
  timeZone: 'Fuseau horaire',
  fixedAtSetUp: 'Ces choix ont été fixés à la création de l’entreprise.',
  thisPhone: 'Ce téléphone',
  changePassword: 'Changer de mot de passe',
  otherPhonesSignOut: 'Cela vous déconnecte de tous les autres téléphones.',
  passwordInDoubt:
    'Le nouveau mot de passe est peut-être déjà enregistré. Réessayez avec les mêmes mots de passe pour vous en assurer.',
  switchCompanyHint: 'Vous déconnecte et efface les données enregistrées',
  switchCompanyTitle: 'Changer d’entreprise ?',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Les données enregistrées et les brouillons sont effacés de ce téléphone. Il faudra du réseau pour vous reconnecter.',
  version: 'Installbay {{version}}',
};
