export const onboarding = {
  next: 'Suivant',
  skip: 'Passer',
  progress: 'Page {{page}} sur {{total}}',
  acknowledgement: 'J’ai lu et compris ces règles.',
  explore: {
    headline: 'À qui est',
    accentHeadline: 'ce terrain ?',
    parcel: { title: 'Touchez une parcelle', description: 'Tout le cadastre, sur une carte.' },
    data: {
      title: 'Découvrez ce qu’on en sait',
      description: 'Ventes voisines, urbanisme et risques.',
    },
    owner: {
      title: 'Demandez qui la possède',
      description: 'Le nom figure sur l’extrait du cadastre.',
    },
  },
  request: {
    headline: 'Vous signez,',
    accentHeadline: 'Lopin prépare',
    form: {
      title: 'Le formulaire officiel, rempli',
      description: 'Un motif et une signature suffisent.',
    },
    office: {
      title: 'Pour le bon service des impôts',
      description: 'Envoyé par e-mail, ou prêt à poster.',
    },
    reply: {
      title: 'La réponse vous arrive directement',
      description: 'Lopin ne la reçoit jamais.',
    },
    credit: { title: 'Une demande offerte par mois', description: 'Sans abonnement.' },
  },
  rules: {
    headline: 'Quatre règles',
    accentHeadline: 'à connaître',
    limits: {
      title: '5 demandes par semaine, 10 par mois',
      description: 'C’est la limite fixée par la loi.',
    },
    canvassing: { title: 'Aucun démarchage', description: 'Ni prospection, ni publipostage.' },
    freeRoute: {
      title: 'Gratuit par vous-même',
      description: 'Vous payez du temps, pas le document.',
    },
    independence: {
      title: 'Un service privé',
      description: 'Lopin n’est pas l’administration fiscale.',
    },
  },
};
