export const auth = {
  signIn: {
    header: 'Connexion',
    title: 'Bienvenue sur Lopin',
    introduction:
      'Recevez un code pour vous connecter ou créer votre compte. Aucun mot de passe à retenir.',
    email: 'Adresse e-mail',
    emailPlaceholder: 'vous@exemple.fr',
    invalidEmail: 'Saisissez une adresse complète, comme vous@exemple.fr.',
    submit: 'Recevoir mon code',
    sessionExpired: 'Votre session a expiré. Reconnectez-vous : vos brouillons sont conservés.',
  },
  code: {
    title: 'Saisissez votre code',
    sentTo: 'Envoyé à',
    label: 'Code à 6 chiffres',
    hint: 'Le code est valable 10 minutes. Rien reçu ? Regardez dans vos courriers indésirables.',
    paste: 'Coller le code',
    nothingToPaste: 'Copiez d’abord le code à 6 chiffres dans l’e-mail.',
    submit: 'Me connecter',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{seconds}} s',
    resent: 'Un nouveau code vous a été envoyé.',
  },
  profile: {
    header: 'Vos coordonnées',
    title: 'Où recevoir la réponse ?',
    introduction:
      'Votre nom et votre adresse figurent sur le formulaire officiel. Le service des impôts vous répond directement.',
    fullName: 'Prénom et nom',
    address: 'Numéro et rue',
    postcode: 'Code postal',
    city: 'Ville',
    consent: 'En continuant, vous acceptez les conditions d’utilisation.',
    submit: 'Ouvrir la carte',
    errors: {
      fullName: 'Saisissez votre prénom et votre nom.',
      address: 'Saisissez votre numéro et votre rue.',
      postcode: 'Saisissez 5 chiffres.',
      city: 'Saisissez votre ville.',
      tooLong: '{{max}} caractères au plus.',
    },
  },
};
