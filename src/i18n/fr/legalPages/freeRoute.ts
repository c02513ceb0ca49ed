export const freeRoute = {
  title: 'La démarche gratuite',
  summary: 'Faire la demande sans Lopin',
  introduction:
    'L’extrait de matrice cadastrale est gratuit, et chacun peut le demander sans passer par Lopin.',
  sections: [
    {
      title: '1. Relevez la référence',
      paragraphs: [
        'Notez la commune, la section (une partie de la commune, comme AB) et le numéro de la parcelle. Ils figurent sur sa fiche dans Lopin et sur cadastre.gouv.fr.',
      ],
    },
    {
      title: '2. Rédigez la demande',
      paragraphs: [
        'Remplissez le formulaire 6815-EM-SD (CERFA 11565*04), disponible sur impots.gouv.fr. Une simple lettre avec votre nom, votre adresse et la référence convient aussi.',
      ],
    },
    {
      title: '3. Envoyez-la',
      paragraphs: [
        'Adressez-la au service des impôts fonciers dont dépend la parcelle, par courrier ou par la messagerie sécurisée de votre espace sur impots.gouv.fr. La mairie de la commune peut aussi délivrer l’extrait.',
      ],
    },
    {
      title: '4. Attendez la réponse',
      paragraphs: [
        'Un silence d’un mois vaut refus. Vous avez alors deux mois pour saisir gratuitement la Commission d’accès aux documents administratifs (CADA), sur cada.fr.',
      ],
    },
    {
      title: 'Les mêmes limites s’appliquent',
      paragraphs: [
        'Au plus 5 demandes par semaine et 10 par mois auprès d’un même service (Livre des procédures fiscales, articles L107 A et R*107 A-3).',
      ],
    },
  ],
};
