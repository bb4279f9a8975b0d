import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/access';

export const access: Translation<typeof en.access> = {
  tagline: 'Pour les entreprises qui vendent et posent des traceurs GPS',
  companyCode: 'Code entreprise',
  companyCodeHint: 'Fourni par votre administrateur',
  continue: 'Continuer',
  signIn: 'Se connecter',
  signInTo: 'Connexion à {{company}}',
  email: 'E-mail',
  password: 'Mot de passe',
  forgotHint: 'Oublié ? Votre administrateur peut vous en donner un autre.',
  workIsKept: 'Votre saisie en cours a été conservée.',
  switchCompany: 'Changer d’entreprise',
  welcome: 'Bienvenue, {{name}}',
  choosePassword: 'Choisissez votre mot de passe',
  choosePasswordMessage:
    'Il remplace le mot de passe provisoire, et personne d’autre ne le connaîtra.',
  currentPassword: 'Mot de passe actuel',
  newPassword: 'Nouveau mot de passe',
  newPasswordHint: 'Au moins {{limit, number}} caractères',
  repeatPassword: 'Confirmez le mot de passe',
  savePassword: 'Enregistrer le mot de passe',
  passwordSaved: 'Mot de passe enregistré',
};
