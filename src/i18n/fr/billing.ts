export const billing = {
  creditAdded: 'Une demande a été ajoutée à votre solde.',
  nextRequest: 'Prochaine demande possible : {{date}}.',
  offline: 'Une connexion est nécessaire pour continuer.',
  storeError: 'La boutique ne répond pas pour le moment.',
  noOffer: {
    title: 'Achats et vidéos indisponibles.',
    message: 'Une demande vous est offerte chaque mois : la prochaine arrive le 1er.',
  },
  video: {
    title: 'Une demande contre une vidéo',
    description: 'Gratuit, si elle est vue en entier.',
    action: 'Regarder une vidéo',
    failed: 'La vidéo n’a pas pu être lue. Réessayez dans un instant.',
    unavailable: 'Aucune vidéo n’est disponible pour le moment.',
  },
  purchase: {
    title: 'Une demande à l’unité',
    description: 'Sans abonnement ni date limite.',
    action: 'Acheter pour {{price}}',
    failed: 'L’achat n’a pas abouti. Vérifiez votre moyen de paiement, puis réessayez.',
    unavailable: 'Les achats ne sont pas disponibles sur ce téléphone.',
  },
  pending: {
    receipt: 'Votre achat attend sa confirmation.',
    reward: 'Votre vidéo attend sa confirmation.',
    message: 'Rien n’est perdu : Lopin réessaiera à sa prochaine ouverture.',
    unchanged: 'Toujours pas de confirmation. Réessayez plus tard.',
    confirmed: 'Confirmation reçue : votre compte est à jour.',
  },
  credits: {
    title: 'Mon solde',
    offers: 'Ajouter une demande',
    limits:
      'La loi limite chacun à {{weekLimit}} demandes sur 7 jours et {{monthLimit}} par mois, quel que soit son solde.',
    freeRouteTitle: 'Faire la demande vous-même',
    freeRouteSubtitle:
      'C’est gratuit auprès des impôts. Lopin vous fait seulement gagner du temps.',
  },
  paywall: {
    headline: 'Gardez un œil',
    accentHeadline: 'sur vos parcelles',
    sales: { title: 'Nouvelles ventes', description: 'Dès leur publication, deux fois par an.' },
    zoning: { title: 'Changements de zonage', description: 'Vérifiés chaque jour.' },
    alerts: {
      title: 'Alerte sur votre téléphone',
      description: 'Sans avoir à ouvrir l’application.',
    },
    period: 'par mois',
    terms:
      'Renouvelé automatiquement chaque mois. Résiliable à tout moment dans votre boutique, jusqu’à 24 h avant l’échéance.',
    subscribe: 'S’abonner',
    subscribed: 'Votre abonnement Veille est actif.',
    unavailableTitle: 'L’abonnement n’est pas disponible pour le moment.',
    unavailable: 'La carte, les fiches et votre demande mensuelle restent gratuites.',
  },
  restore: {
    action: 'Restaurer mes achats',
    shortAction: 'Restaurer',
    empty: 'Aucun achat à restaurer.',
    noSubscription: 'Vos achats sont à jour. Aucun abonnement n’est en cours.',
  },
  subscription: {
    title: 'Abonnement Veille',
    none: 'Aucun abonnement',
    active: 'Veille active jusqu’au {{date}}',
    lapsed: 'Veille terminée le {{date}}',
    discover: 'Découvrir la Veille',
    renew: 'Renouveler l’abonnement',
    manage:
      'L’abonnement se gère et se résilie dans l’App Store ou Google Play, rubrique Abonnements.',
  },
  history: {
    title: 'Achats et abonnement',
    header: 'Mes achats',
    section: 'Historique',
    empty: 'Aucun achat pour le moment',
    showMore: 'Voir plus',
    emptyHint: 'Vos achats apparaîtront ici.',
    single_request: 'Une demande',
    watch_monthly: 'Veille, un mois',
    period: 'Du {{start}} au {{end}}',
  },
};
