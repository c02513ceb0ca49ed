export const terms = {
  title: 'Conditions d’utilisation',
  summary: 'Le service, ses limites et ses prix',
  introduction:
    'Ces conditions vous lient à l’éditeur de Lopin, identifié en bas de cette page. Vous les acceptez en créant votre profil.',
  sections: [
    {
      title: 'Le service',
      paragraphs: [
        'Lopin affiche des données publiques sur les parcelles, remplit pour vous la demande d’extrait de matrice cadastrale (formulaire CERFA 11565*04) et vous aide à la suivre. Cet extrait indique qui possède une parcelle.',
        'Lopin est un service privé. La même démarche est gratuite si vous la faites vous-même : vous payez du temps gagné, pas le document.',
      ],
    },
    {
      title: 'Votre compte',
      paragraphs: [
        'Le compte est personnel et réservé aux personnes majeures. Votre nom et votre adresse doivent être exacts, car ils figurent sur le formulaire officiel. Vous pouvez supprimer le compte à tout moment depuis l’onglet Compte.',
      ],
    },
    {
      title: 'Le mandat',
      paragraphs: [
        'Vous êtes le demandeur. En signant, vous chargez l’éditeur de préparer cette seule demande et, si le service des impôts accepte les e-mails, de la lui transmettre. Sinon, vous imprimez et postez le formulaire vous-même. La réponse vous est adressée directement.',
      ],
    },
    {
      title: 'Les règles d’usage',
      paragraphs: [
        'Chaque demande porte sur une parcelle et un motif sincère. La loi n’autorise que des demandes ponctuelles : Lopin en accepte au plus 5 sur 7 jours et 10 par mois civil, quel que soit votre solde.',
        'Il est interdit d’utiliser un extrait pour du démarchage, de la prospection ou un publipostage, et de se servir des données de ventes pour identifier des personnes. L’éditeur peut fermer un compte qui enfreint ces règles.',
      ],
    },
    {
      title: 'Demandes offertes et achetées',
      paragraphs: [
        'Une demande est offerte chaque mois. Elle n’est pas reportée au mois suivant. Une demande achetée, ou obtenue en regardant une vidéo jusqu’au bout, n’expire pas. Si l’envoi par e-mail échoue, la demande est rendue à votre solde.',
      ],
    },
    {
      title: 'L’abonnement Veille',
      paragraphs: [
        'L’abonnement est mensuel et se renouvelle automatiquement, sauf résiliation dans l’App Store ou Google Play au moins 24 heures avant l’échéance. Supprimer l’application ou le compte ne le résilie pas.',
        'Il permet de surveiller 50 parcelles. Le zonage est vérifié chaque jour. Les ventes ne sont publiées par l’État que deux fois par an, plusieurs mois après leur signature. À la fin de l’abonnement, vos parcelles sont conservées sans être vérifiées.',
      ],
    },
    {
      title: 'Paiement et remboursement',
      paragraphs: [
        'Le prix est affiché avant chaque achat. Le paiement, la rétractation et le remboursement passent par votre boutique d’applications, selon ses conditions. Vos garanties légales de consommateur restent entières.',
      ],
    },
    {
      title: 'Ce que Lopin ne garantit pas',
      paragraphs: [
        'L’administration décide seule de sa réponse et de son délai. L’extrait décrit la situation au 1er janvier : un acheteur récent peut ne pas y figurer.',
        'Les données publiques sont indicatives et peuvent être incomplètes ou anciennes. Elles ne remplacent ni un bornage, ni un certificat d’urbanisme, ni un état des risques.',
      ],
    },
    {
      title: 'Réclamations et droit applicable',
      paragraphs: [
        'Pour toute réclamation, écrivez à l’éditeur. Faute d’accord, vous pouvez recourir gratuitement à un médiateur de la consommation ou saisir le tribunal compétent. Ces conditions relèvent du droit français.',
      ],
    },
  ],
};
