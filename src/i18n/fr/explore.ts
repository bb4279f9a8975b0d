import type { Translation } from '@installbay/domain/messages/translation';
import type * as en from '../en/explore';

export const explore: Translation<typeof en.explore> = {
  title: 'Découvrir le produit',
  headline: 'Chaque traceur, de votre stock à son prochain renouvellement',
  pitch:
    'Missions, stock, clients, renouvellements, facturation et équipe, dans une application conçue pour les revendeurs de traceurs GPS.',
  viewDemo: 'Voir la démo',
  viewDemoHint: 'Installbay en action',
  messageSales: 'Écrire à un commercial',
  messageSalesHint: 'Posez-nous vos questions',
  installs: {
    section: 'Sur le terrain',
    title: 'Scannez, posez, c’est fait',
    text: 'Les techniciens scannent le boîtier et la SIM au lieu de saisir de longs numéros. Terminer la mission met à jour à la fois votre stock, le véhicule et leur commission.',
  },
  stock: {
    section: 'Au magasin',
    title: 'Sachez où est chaque article',
    text: 'Réceptionnez un carton entier en le scannant. Chaque boîtier et chaque SIM garde son historique, et vous voyez quels modèles vont manquer.',
    onShelf: '{{units, number}} en stock',
  },
  renewals: {
    section: 'Au bureau',
    title: 'Anticipez chaque renouvellement',
    text: 'Passez en revue les échéances et les retards, notez chaque appel et encaissez. Factures et soldes restent à jour.',
    late: '3 jours de retard',
    due: 'Dans 12 jours',
    renewed: 'Renouvelé',
  },
  yours: 'Conçue pour votre entreprise',
  benefits: {
    server: {
      title: 'Un serveur rien qu’à vous',
      text: 'Vos données sont séparées de celles des autres entreprises',
    },
    roles: {
      title: 'Des rôles à votre mesure',
      text: 'Chacun ne voit que ce que son rôle permet',
    },
    reports: {
      title: 'Rapports et justificatifs',
      text: 'Partagez un PDF ou un CSV et imprimez depuis le téléphone',
    },
    signal: {
      title: 'Prête pour un réseau faible',
      text: 'Les listes restent lisibles, et un envoi qui a échoué se relance d’un geste',
    },
    regional: {
      title: 'Adaptée à votre pays',
      text: 'Votre devise et votre fuseau horaire',
    },
  },
  trackingApp: 'Vous suivez votre véhicule ?',
  trackingAppHint: 'Il vous faut l’application de suivi',
  quote: {
    title: 'Demander un devis',
    about: 'Votre activité',
    company: 'Entreprise',
    contact: 'Contact',
    contactHint: 'Votre nom, avec un e-mail ou un numéro de téléphone',
    fleetSize: 'Taille de la flotte',
    fleetSizeHint: 'Nombre approximatif de véhicules équipés de vos traceurs',
    country: 'Pays',
    send: 'Envoyer la demande',
    sent: 'Demande envoyée',
    sentMessage: 'Merci. Notre équipe commerciale vous contactera.',
  },
};
