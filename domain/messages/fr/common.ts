import type { Translation } from '../translation';
import type * as en from '../en/common';

export const commonRefusals: Translation<typeof en.commonRefusals> = {
  required: 'Ce champ est obligatoire',
  invalid: 'Cette valeur n’est pas valide',
  tooLong: 'Utilisez au plus {{limit, number}} caractères',
  tooShort: 'Utilisez au moins {{limit, number}} caractères',
  tooLarge: 'Le maximum autorisé est {{limit, number}}',
  tooSmall: 'Le minimum autorisé est {{limit, number}}',
  unreadableCharacter:
    'Un caractère ne peut pas être enregistré. Saisissez le texte à nouveau.',
  notAnEmail: 'Saisissez une adresse e-mail, comme nom@entreprise.com',
  notAPhone: 'Saisissez un numéro de téléphone',
  severalPhones: 'Saisissez un seul numéro de téléphone',
  notADay: 'Cette date n’existe pas',
  notATime:
    'Indiquez une date et une heure avec leur fuseau, comme 2027-01-31T10:30:00Z',
  notAnAmount: 'Saisissez un nombre à deux décimales au plus',
  notAPercentage: 'Saisissez un pourcentage de 0 à 100',
  amountInDoubt:
    '{{typed}} peut désigner des milliers ou des décimales. Retirez le séparateur ou mettez deux décimales.',
  amountTooLarge: 'Le montant doit être inférieur à 1 000 000 000 000',
  amountNotAboveZero: 'Saisissez un montant supérieur à zéro',
  notAnAddress: 'Indiquez une adresse qui commence par https://',
  notACurrency: 'Indiquez un code de devise à trois lettres, comme EUR',
  notALocale: 'Indiquez un code de langue, comme fr-FR',
  notATimeZone: 'Indiquez un fuseau horaire, comme Europe/Paris',
  companyCodeLength: 'Un code entreprise compte de 4 à 20 caractères',
  companyCodeCharacters:
    'Utilisez seulement des lettres, chiffres, tirets et tirets bas',
  unknownCompany: 'Entreprise inconnue',
  brokenCursor:
    'Cette position dans la liste n’est pas valide. Reprenez à la première page.',
  unreadableRequest: 'La requête est illisible. Envoyez du JSON.',
  requestTooLarge: 'Une requête ne peut pas dépasser 1 Mo',
  tooManyPasswords_one:
    'Trop de mots de passe incorrects. Réessayez dans une minute.',
  tooManyPasswords_many:
    'Trop de mots de passe incorrects. Réessayez dans {{count, number}} de minutes.',
  tooManyPasswords_other:
    'Trop de mots de passe incorrects. Réessayez dans {{count, number}} minutes.',
  tooManyLookUps:
    'Trop de codes entreprise ont été essayés depuis ce réseau. Réessayez dans une minute.',
  tooManyQuotes_one:
    'Trop de demandes de devis viennent de ce réseau. Réessayez dans une minute.',
  tooManyQuotes_many:
    'Trop de demandes de devis viennent de ce réseau. Réessayez dans {{count, number}} de minutes.',
  tooManyQuotes_other:
    'Trop de demandes de devis viennent de ce réseau. Réessayez dans {{count, number}} minutes.',
  notSignedIn: 'Reconnectez-vous pour continuer',
  notAllowed: 'Non autorisé',
  notFound: 'Cette fiche n’existe pas ou ne vous est plus accessible',
  alreadySaved:
    'C’est déjà enregistré. Vérifiez avant d’enregistrer à nouveau.',
  changedMeanwhile:
    'Quelqu’un vient de faire une modification. Vérifiez, puis réessayez.',
  serverFault: 'Le serveur a rencontré un problème. Réessayez dans un instant.',
};
