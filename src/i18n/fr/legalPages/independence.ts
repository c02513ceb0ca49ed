export const independence = {
  title: 'Un service privé',
  summary: 'Lopin n’est pas l’administration',
  introduction:
    'Lopin n’est pas un service de l’administration fiscale. Il n’est ni affilié à l’État, ni agréé par lui.',
  sections: [
    {
      title: 'Ce que fait Lopin',
      paragraphs: [
        'Il trouve la parcelle et le service compétent, remplit le formulaire officiel, l’envoie ou vous le remet à poster, puis vous aide à suivre la demande.',
      ],
    },
    {
      title: 'Ce que Lopin ne fait pas',
      paragraphs: [
        'Il n’a pas accès au fichier des propriétaires et ne délivre aucun extrait. Il ne peut ni accélérer ni garantir la réponse, qui vous parvient directement.',
      ],
    },
    {
      title: 'Ce que vous payez',
      paragraphs: [
        'Du temps gagné, jamais le document. L’administration le délivre gratuitement et ne perçoit rien sur vos achats.',
      ],
    },
  ],
};
