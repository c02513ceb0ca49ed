export const photos = {
  add: 'Photographier la réponse',
  addHint: 'La photo reste sur ce téléphone.',
  pick: 'Choisir dans la galerie',
  sectionTitle: 'Photos de la réponse',
  photoLabel: 'Photo {{number}}, ajoutée le {{date}}',
  saveFailed: 'Une photo n’a pas pu être enregistrée. Vérifiez l’espace libre, puis réessayez.',
  replies: {
    title: 'Réponses',
    empty: 'Aucune réponse pour cette parcelle',
    emptyHints: {
      sent: 'Le service vous répond directement. Photographiez sa réponse pour la classer avec la parcelle.',
      unsent: 'Votre demande n’est pas encore partie. Ouvrez-la pour voir l’étape suivante.',
      none: 'Demandez l’extrait qui nomme le propriétaire. Vous classerez ici la photo de la réponse.',
    },
    request: 'Demander l’extrait',
    privacy:
      'Ces photos ne sont ni envoyées ni sauvegardées en ligne. Gardez l’original : elles ne suivront pas sur un autre téléphone.',
  },
  camera: {
    title: 'Photo de la réponse',
    hint: 'Posez la page à plat et cadrez-la en entier.',
    saved_one: '{{count}} photo enregistrée. Une autre page ?',
    saved_other: '{{count}} photos enregistrées. Une autre page ?',
    capture: 'Prendre la photo',
    done: 'Terminé',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    allow: 'Autoriser l’appareil photo',
    settings: 'Ouvrir les réglages',
    denied: {
      title: 'Lopin a besoin de l’appareil photo',
      message: 'Il ne sert qu’à photographier la réponse, qui reste sur ce téléphone.',
    },
    blocked: {
      title: 'L’appareil photo est désactivé',
      message: 'Autorisez-le dans les réglages du téléphone, ou choisissez une photo déjà prise.',
    },
    unavailable: {
      title: 'L’appareil photo ne démarre pas',
      message:
        'Une autre application l’utilise peut-être. Vous pouvez choisir une photo déjà prise.',
    },
  },
  viewer: {
    title: 'Photo {{number}} sur {{total}}',
    caption: 'Ajoutée le {{date}}\nSur ce téléphone uniquement',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    delete: 'Supprimer la photo',
    deleteTitle: 'Supprimer cette photo ?',
    deleteMessage: 'Lopin n’en a aucune copie : vous ne pourrez pas la récupérer ici.',
    confirmDelete: 'Supprimer',
    deleted: 'Photo supprimée.',
    deleteFailed: 'La photo n’a pas pu être supprimée. Réessayez.',
  },
};
