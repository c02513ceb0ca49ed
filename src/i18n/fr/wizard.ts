export const wizard = {
  title: 'Nouvelle demande',
  progress: 'Étape {{stepNumber}} sur {{stepCount}} · {{name}}',
  previousStep: 'Étape précédente',
  finishLater: 'Terminer plus tard',
  draftSaved: 'Brouillon enregistré dans Demandes.',
  closedWhileSending: 'Lopin vérifie l’envoi. Le résultat s’affichera dans Demandes.',
  steps: {
    parcel: 'Parcelle',
    reason: 'Motif',
    credit: 'Crédit',
    mandate: 'Mandat',
    preview: 'Aperçu',
    submit: 'Envoi',
  },
  reasons: {
    neighbourhood: 'Voisinage',
    purchase: 'Projet d’achat',
    access: 'Accès',
    works: 'Travaux',
    inheritance: 'Succession',
    dispute: 'Litige',
    other: 'Autre',
  },
  parcel: {
    title: 'C’est bien cette parcelle ?',
    explanation:
      'Vous demandez son extrait de matrice cadastrale : le document qui donne le nom et l’adresse du propriétaire au 1er janvier.',
    repeat:
      'Vous avez déjà demandé l’extrait de cette parcelle le {{date}}. Le service a un mois pour répondre.',
    confirmRepeat: 'Je veux refaire une demande',
    repeatRequired: 'Cochez la case pour refaire une demande.',
    lots: 'Numéros de lot (facultatif)',
    lotsHint: 'Seulement en copropriété, pour viser un appartement.',
    lotsPlaceholder: 'Par exemple : 12, 14',
  },
  office: {
    title: 'Service destinataire',
    byEmail: 'Par e-mail : Lopin l’envoie pour vous',
    byPost: 'Par courrier : à imprimer et à poster',
    none: 'Aucun service répertorié',
    noneHint:
      'L’annuaire ne donne pas de service pour cette commune. Lopin remplit le formulaire ; demandez à votre centre des finances publiques où l’envoyer.',
    severalHint:
      'Plusieurs services couvrent cette commune. Dans le doute, gardez le premier : il transmettra au besoin.',
    offline:
      'Le service s’affichera au retour de la connexion, avant tout envoi. Vous pouvez préparer la demande en attendant.',
  },
  reason: {
    title: 'Pourquoi cette demande ?',
    required: 'Choisissez un motif.',
    label: 'Expliquez en quelques mots',
    hint: '{{min}} caractères au moins',
    notice: 'L’extrait ne peut servir ni au démarchage ni au publipostage.',
    errors: {
      canvassing: 'Le démarchage n’est pas un motif légitime.',
      tooShort: 'Écrivez au moins {{min}} caractères.',
      tooLong: 'Raccourcissez à {{max}} caractères au plus.',
    },
    examples: {
      neighbourhood: 'Par exemple : un arbre de cette parcelle menace ma toiture.',
      purchase: 'Par exemple : j’aimerais acheter ce terrain pour y habiter.',
      access: 'Par exemple : je dois traverser cette parcelle pour accéder à la mienne.',
      works: 'Par exemple : je dois réparer un mur en limite de propriété.',
      inheritance: 'Par exemple : ce champ appartenait peut-être à ma grand-mère.',
      dispute: 'Par exemple : la clôture empiète sur mon terrain.',
      other: 'Le service lira ce texte avec votre demande.',
    },
  },
  credit: {
    titles: {
      available: 'Vous pouvez continuer',
      empty: 'Il vous faut un crédit',
      limited: 'Limite légale atteinte',
    },
    count_one: '{{count}} demande disponible',
    count_other: '{{count}} demandes disponibles',
    spentOnSubmit: 'Rien n’est décompté avant l’envoi.',
    noOverride: 'Un crédit ne lève pas la limite.',
    limits: 'Limites légales',
    freeTitle: 'La même demande est gratuite au service des impôts.',
    freeMessage: 'Lopin vous fait gagner du temps et ne vend pas le document.',
    freeLink: 'Faire la demande moi-même',
  },
  mandate: {
    title: 'Signez le mandat',
    text: 'J’autorise Lopin à préparer et à transmettre en mon nom ma demande d’extrait pour la parcelle <bold>{{reference}}</bold> à <bold>{{commune}}</bold>. La réponse me sera adressée directement.',
    showRules: 'Lire les règles d’utilisation',
    hideRules: 'Masquer les règles d’utilisation',
    rules: {
      canvassing: 'Je n’utilise l’extrait ni pour du démarchage ni pour du publipostage.',
      privacy:
        'Je respecte la vie privée, l’honneur et la réputation des personnes. Tout fichier relève de la loi Informatique et libertés.',
      consent: 'J’obtiens l’accord de la personne nommée avant de réutiliser ses informations.',
      thirdParty:
        'Si j’agis pour quelqu’un, je le désigne, je l’informe de ces règles et je ne conserve rien.',
      liability:
        'Enfreindre ces règles engage ma responsabilité et m’expose à des sanctions pénales (articles 226-21 et 226-22 du code pénal).',
    },
    signature: 'Votre signature',
    clear: 'Effacer',
    padCaption: 'Signez avec le doigt',
    emptyPad: 'Zone de signature, vide',
    signedPad: 'Zone de signature, signée',
    padHint: 'Tracez votre signature, ou utilisez le bouton Signer de mes initiales, plus bas.',
    useInitials: 'Signer de mes initiales',
    consent:
      'Votre signature figurera sur le mandat et sur le formulaire. Elle vous engage à respecter les règles d’utilisation.',
    required: 'Signez dans le cadre pour continuer.',
    tooShort: 'Cette signature est trop courte. Signez en entier.',
    continue: 'Voir le formulaire rempli',
  },
  preview: {
    title: 'Relisez le formulaire',
    caption:
      'Page 1 : le formulaire officiel. Page 2 : votre motif et le mandat. Rien n’est encore envoyé.',
    document: 'Formulaire rempli, deux pages',
    refused: 'Un détail à corriger',
    unavailable: 'Aperçu indisponible',
    offline: 'L’aperçu a besoin d’une connexion. Votre brouillon est enregistré.',
    skip: 'Continuer sans aperçu',
  },
  corrections: {
    parcel: 'Corriger l’étape Parcelle',
    reason: 'Corriger le motif',
    credit: 'Obtenir un crédit',
    mandate: 'Refaire la signature',
    profile: 'Corriger mon profil',
  },
  submit: {
    title: 'Dernière vérification',
    lots: 'Lots : {{lotNumbers}}',
    replyTo: 'Réponse à : {{address}}',
    emailTerms:
      'L’envoi utilise un crédit, qui vous est rendu si l’e-mail n’arrive pas. Lopin ne reçoit jamais la réponse.',
    postalTerms:
      'La validation utilise un crédit et vous donne le formulaire rempli. Lopin ne reçoit jamais la réponse.',
    send: 'Envoyer la demande',
    finalize: 'Valider la demande',
    repeat: 'Confirmer la nouvelle demande',
    connectionNeeded: 'Connexion nécessaire pour envoyer',
    draftKept:
      'Votre brouillon reste dans Demandes. Vous l’enverrez une fois la connexion revenue.',
    noCredit: 'Vous n’avez plus de crédit.',
    unknownTitle: 'L’envoi n’a pas été confirmé.',
    unknownMessage:
      'Lopin vérifie dès que possible si la demande est arrivée ; d’ici là, elle n’est pas modifiable. Réessayer n’utilise jamais un second crédit.',
    notReceived:
      'La demande n’est pas partie et aucun crédit n’a été utilisé. Vous pouvez réessayer.',
  },
  submitted: {
    headers: { email: 'Demande enregistrée', post: 'Demande prête', failed: 'Demande non remise' },
    queued: {
      title: 'Envoi en cours',
      message: 'L’e-mail part même si vous fermez Lopin.',
    },
    sent: {
      title: 'Envoyée par e-mail',
      message: 'Nous attendons la confirmation de remise.',
    },
    delivered: {
      title: 'Envoyée par e-mail',
      message: 'La messagerie du service l’a acceptée.',
    },
    failed: {
      title: 'L’e-mail n’est pas arrivé',
      message:
        'Votre crédit vous est rendu. Le formulaire est prêt : vous pouvez le poster sans utiliser de crédit.',
    },
    postal: {
      title: 'Il ne reste qu’à la poster',
      message: 'Ce service ne la reçoit pas par e-mail.',
    },
    noOffice: {
      title: 'Il ne reste qu’à la poster',
      message: 'Le formulaire est rempli et signé.',
    },
    replyTitle: 'La réponse vous arrive directement',
    replyMessage: 'À {{email}}. Le service a un mois pour répondre.',
    track: 'Suivre ma demande',
  },
};
