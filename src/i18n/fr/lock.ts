import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: 'Installbay est verrouillée',
  hint: 'Utilisez votre empreinte, votre visage ou le code du téléphone.',
  unlock: 'Déverrouiller',
  prompt: 'Déverrouiller Installbay',
  notRecognised: 'Identification échouée',
  triesLeft_one:
    'Encore {{count}} essai avant de devoir saisir votre mot de passe.',
  triesLeft_many:
    'Encore {{count}} d’essais avant de devoir saisir votre mot de passe.',
  triesLeft_other:
    'Encore {{count}} essais avant de devoir saisir votre mot de passe.',
  usePassword: 'Utiliser le mot de passe',
  passwordNeedsSignal: 'Il faut du réseau pour se connecter par mot de passe.',
  tooManyTries: 'Trop d’échecs. Connectez-vous avec votre mot de passe.',
  setting: 'Verrouillage par empreinte',
  settingHint:
    'Verrouille l’application au lancement et après une minute d’absence',
  notEnrolled:
    'Ni empreinte ni visage n’est enregistré sur ce téléphone. Ajoutez-en dans ses réglages pour utiliser le verrouillage.',
  confirmPrompt: 'Confirmez votre identité',
  turnedOn: 'Verrouillage activé',
  turnedOff: 'Verrouillage désactivé',
  offerTitle: 'Verrouiller Installbay avec votre empreinte ?',
  offerMessage:
    'Les données de votre entreprise restent protégées quand vous posez le téléphone. Vous pouvez changer ce choix dans Réglages.',
  turnOn: 'Activer le verrouillage',
  notNow: 'Plus tard',
};
