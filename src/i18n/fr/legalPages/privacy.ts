export const privacy = {
  title: 'Confidentialité',
  summary: 'Vos données et vos droits',
  introduction:
    'Lopin ne reçoit jamais la réponse de l’administration, et ne connaît donc le nom d’aucun propriétaire.',
  sections: [
    {
      title: 'Ce que Lopin conserve',
      paragraphs: [
        'Votre e-mail, votre nom et votre adresse ; vos demandes, avec leur motif, leur suivi et leur PDF, seul endroit où figure votre signature ; votre solde et vos achats ; vos parcelles surveillées et leurs alertes ; vos sessions et l’identifiant de notification de votre téléphone.',
      ],
    },
    {
      title: 'Pourquoi',
      paragraphs: [
        'Ces données servent à fournir le service que vous demandez (exécution du contrat), ainsi qu’à respecter les limites légales et à prévenir la fraude (intérêt légitime). L’éditeur est responsable de leur traitement. Il ne les vend pas.',
      ],
    },
    {
      title: 'Ce qui reste sur votre téléphone',
      paragraphs: [
        'Les photos des réponses ne quittent jamais le téléphone et sont exclues de ses sauvegardes. Un brouillon n’est transmis que pour son aperçu et son envoi.',
        'Votre position sert seulement à centrer la carte. Le serveur de Lopin reçoit la zone affichée, les parcelles consultées et vos recherches, sans les enregistrer dans votre compte.',
      ],
    },
    {
      title: 'Qui reçoit des données',
      paragraphs: [
        'Le service des impôts reçoit votre formulaire signé et votre e-mail, pour vous répondre.',
        'L’hébergeur du serveur et le prestataire d’envoi d’e-mails traitent vos données pour le compte de l’éditeur. Expo, puis Apple ou Google, acheminent les notifications, qui peuvent citer une parcelle. Google Maps et l’IGN, qui fournissent les fonds de carte, reçoivent votre adresse IP et la zone affichée. Expo, Apple et Google peuvent traiter ces données aux États-Unis.',
        'Le serveur transmet à l’IGN le texte de vos recherches et le centre de la carte, arrondi à 1 km environ, et aux portails publics les parcelles consultées. Il ne leur dit rien de vous.',
        'Votre boutique d’applications traite les paiements : Lopin ne voit pas votre carte bancaire. Lorsqu’une publicité s’affiche, Lopin ne communique à la régie ni votre profil ni vos demandes.',
      ],
    },
    {
      title: 'Combien de temps',
      paragraphs: [
        'Vos données sont conservées tant que votre compte existe. Sa suppression les efface aussitôt du serveur, puis de ses sauvegardes à leur remplacement, à trois exceptions près.',
        'Les numéros des reçus d’achat sont conservés sans lien avec vous, pour qu’un reçu ne serve pas deux fois.',
        'Pendant 31 jours, une empreinte cryptographique de votre e-mail est conservée avec les dates de vos dernières demandes et de votre demande offerte, pour qu’une réinscription ne remette pas les limites à zéro.',
        'Pendant 24 heures au plus, les tentatives de connexion restent comptées sous une empreinte de votre e-mail et de votre adresse IP, contre les abus.',
      ],
    },
    {
      title: 'Vos droits',
      paragraphs: [
        'Depuis l’onglet Compte, vous pouvez corriger votre profil, exporter vos données et supprimer votre compte. Pour vous opposer à un traitement, le limiter ou poser une question, écrivez à l’éditeur. Vous pouvez aussi saisir la CNIL sur cnil.fr.',
      ],
    },
  ],
};
