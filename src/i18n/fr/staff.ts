import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/staff';

export const staff: Translation<typeof en.staff> = {
  title: 'Équipe',
  menuHint: 'Membres, mots de passe et commissions',
  searchHint: 'Nom, e-mail ou rôle',
  status: {
    active: 'Actif',
    inactive: 'Inactif',
  },
  empty: {
    active: 'Pas encore de membre',
    inactive: 'Aucun membre inactif',
  },
  emptyMessage:
    'Les personnes qui partent deviennent inactives, et leur travail reste enregistré.',
  you: 'Vous',
  noPasswordYet: 'Sans mot de passe',
  add: 'Ajouter un membre',
  new: 'Nouveau membre',
  member: 'Membre',
  edit: 'Modifier le membre',
  saved: 'Fiche enregistrée : {{name}}',
  person: 'Personne',
  name: 'Nom',
  emailHint: 'Il sert à se connecter',
  role: 'Rôle',
  access: 'Accès',
  activeHint:
    'Seuls les membres actifs peuvent se connecter ou recevoir des missions',
  ownAccessChanges: 'Cela modifie votre propre accès',
  ownAccessDetail:
    'Si vous ne pouvez plus gérer l’équipe, seul un autre administrateur pourra revenir en arrière.',
  commission: 'Commission',
  perInstall: 'Par pose',
  ofRenewals: 'Sur renouv.',
  ratesHint:
    'Un montant fixe par pose terminée et une part de chaque renouvellement encaissé. Un nouveau taux s’applique à partir de maintenant.',
  commissionEarned: 'Commission gagnée',
  commissionEarnedHint: 'Mois par mois',
  scheduledJobs: 'Missions prévues',
  jobsToReassign_one: 'Une mission prévue attend un autre technicien',
  jobsToReassign_many:
    '{{count, number}} de missions prévues attendent un autre technicien',
  jobsToReassign_other:
    '{{count, number}} missions prévues attendent un autre technicien',
  jobsStayBooked:
    'Une mission reste confiée à {{name}} tant qu’elle n’est pas réattribuée.',
  password: {
    reset: 'Réinitialiser le mot de passe',
    resetHint: 'Crée un nouveau mot de passe provisoire',
    resetTitle: 'Réinitialiser ce mot de passe ?',
    resetMessage:
      '{{name}} perd sa session sur tous les téléphones et son mot de passe cesse de fonctionner. Vous recevez un mot de passe provisoire à lui transmettre.',
    title: 'Identifiants',
    oneTime: 'Mot de passe provisoire',
    shownOnce: 'Ce mot de passe ne s’affiche qu’une fois',
    shownOnceDetail:
      'Transmettez-le maintenant. Il sert seulement à se connecter pour choisir le sien.',
    lost: 'Enregistré, mais le mot de passe n’est pas arrivé sur ce téléphone',
    lostDetail:
      'La connexion a été coupée, et un mot de passe n’est jamais envoyé deux fois. Créez-en un autre à transmettre.',
    getAnother: 'Créer un autre mot de passe',
    share: 'Partager',
    shareMessage:
      'Connectez-vous à {{company}} dans l’application Installbay.\nCode entreprise : {{code}}\nE-mail : {{email}}\nMot de passe provisoire : {{password}}',
  },
  roles: {
    title: 'Rôles',
    menuHint: 'Ce que chaque rôle peut voir et faire',
    empty: 'Pas encore de rôle',
    add: 'Ajouter un rôle',
    new: 'Nouveau rôle',
    edit: 'Modifier le rôle',
    save: 'Enregistrer le rôle',
    name: 'Nom du rôle',
    needsHint: 'Cocher un droit coche aussi ceux dont il dépend.',
    holders_one: '{{count, number}} personne',
    holders_many: '{{count, number}} de personnes',
    holders_other: '{{count, number}} personnes',
    permissionCount: 'Droits : {{held}} sur {{all}}',
    saved: 'Rôle enregistré',
    delete: 'Supprimer le rôle',
    deleteTitle: 'Supprimer ce rôle ?',
    deleteMessage:
      'Personne n’a le rôle {{role}} : personne ne perd donc d’accès.',
    deleted: 'Rôle supprimé',
    inUse: 'Ce rôle est utilisé',
  },
  areas: {
    jobs: 'Missions',
    stock: 'Stock',
    customers: 'Clients',
    renewals: 'Renouvellements',
    billing: 'Facturation',
    reports: 'Rapports',
    staff: 'Administration',
  },
  permissions: {
    jobs: {
      work: {
        label: 'Réaliser des missions',
        hint: 'Recevoir des missions, et planifier, modifier, annuler et terminer les siennes',
      },
      assign: {
        label: 'Gérer toutes les missions',
        hint: 'Voir, planifier, réattribuer, annuler et terminer toute mission',
      },
    },
    stock: {
      view: {
        label: 'Consulter le stock',
        hint: 'Trouver un boîtier ou une SIM et son historique',
      },
      receive: {
        label: 'Réceptionner du stock',
        hint: 'Scanner les boîtiers et les SIM qui arrivent',
      },
      write: {
        label: 'Gérer le stock',
        hint: 'Modifier, supprimer, changer les statuts et fixer les minimums',
      },
    },
    customers: {
      view: {
        label: 'Voir les clients',
        hint: 'Leurs coordonnées, véhicules et historique',
      },
      write: {
        label: 'Gérer les clients',
        hint: 'Ajouter, modifier et supprimer des clients et des véhicules',
      },
    },
    renewals: {
      work: {
        label: 'Suivre les renouvellements',
        hint: 'Traiter la liste, noter les relances, modifier les tarifs et les échéances',
      },
    },
    billing: {
      view: {
        label: 'Voir la facturation',
        hint: 'Factures, paiements et soldes',
      },
      write: {
        label: 'Facturer les clients',
        hint: 'Émettre des factures et encaisser des paiements',
      },
    },
    reports: {
      view: {
        label: 'Voir les rapports',
        hint: 'Tous les rapports et les commissions de chacun',
      },
    },
    staff: {
      admin: {
        label: 'Gérer l’équipe et les rôles',
        hint: 'Et aussi annuler les factures et paiements, et invalider les missions visibles',
      },
    },
  },
};
