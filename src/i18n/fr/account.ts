export const account = {
  balance: {
    available_one: 'demande disponible',
    available_other: 'demandes disponibles',
    free_one: 'Offerte, jusqu’au {{date}}',
    free_other: 'Dont une offerte, jusqu’au {{date}}',
    noExpiry: 'Sans date limite',
    empty: 'La prochaine est offerte le 1er du mois',
    add: 'Ajouter',
    addLabel: 'Ajouter une demande',
  },
  quota: {
    week: 'Sur 7 jours',
    month: 'Ce mois-ci',
    label_one: '{{title}} : {{count}} demande sur {{limit}}',
    label_other: '{{title}} : {{count}} demandes sur {{limit}}',
  },
  profile: {
    title: 'Mon profil',
    editLabel: 'Modifier mon profil, {{name}}, {{email}}',
    introduction:
      'Ces coordonnées figureront sur vos prochaines demandes. Celles déjà signées ne changent pas.',
    saved: 'Profil enregistré.',
    discardTitle: 'Abandonner les modifications ?',
    discardMessage: 'Ce que vous avez saisi ne sera pas enregistré.',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
  },
  settings: {
    title: 'Réglages',
    subtitle: 'Langue, mes données',
    notifications: 'Notifications',
    enabled: 'Activées',
    disabled: 'Désactivées',
    purpose:
      'Lopin vous prévient quand une demande est remise, échoue ou arrive à échéance, et quand une parcelle surveillée change.',
    enable: 'Activer les notifications',
    openSystemSettings: 'Ouvrir les réglages du téléphone',
    language: 'Langue',
    languages: { device: 'Celle du téléphone', fr: 'Français', en: 'English' },
    data: 'Mes données',
  },
  export: {
    description:
      'Un fichier JSON avec tout ce que Lopin conserve à votre sujet : profil, demandes, achats et veille.',
    action: 'Exporter mes données',
    fileName: 'lopin-mes-donnees.json',
  },
  deletion: {
    title: 'Supprimer mon compte',
    header: 'Suppression',
    warningTitle: 'La suppression est définitive.',
    warning:
      'Les demandes déjà envoyées ne sont pas annulées : le service vous répondra directement.',
    erased: 'Ce qui sera supprimé',
    profile: {
      title: 'Profil et demandes',
      description: 'Avec leur suivi, leurs PDF et vos brouillons.',
    },
    credits: { title: 'Solde et achats', description: 'Les demandes non utilisées sont perdues.' },
    watches: { title: 'Veille', description: 'Vos parcelles surveillées et leurs alertes.' },
    subscriptionTitle: 'Un abonnement ne s’arrête pas tout seul.',
    subscription:
      'Si vous en avez un, résiliez-le dans l’App Store ou Google Play, rubrique Abonnements.',
    retained:
      'Seuls subsistent les numéros de reçus, sans votre nom, et pendant 31 jours une empreinte de votre e-mail qui sert à respecter les limites légales.',
    offline: 'Une connexion est nécessaire pour supprimer le compte.',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage: 'Le compte {{email}} et ses données ne pourront pas être récupérés.',
    confirm: 'Supprimer définitivement',
    photosTitle_one: 'Supprimer aussi votre photo ?',
    photosTitle_other: 'Supprimer aussi vos {{count}} photos ?',
    photosMessage:
      'Les photos des réponses n’existent que sur ce téléphone et seront effacées avec le compte. Annulez si vous voulez d’abord les relire.',
    photosConfirm: 'Supprimer les photos et le compte',
    done: 'Votre compte a été supprimé.',
  },
};
