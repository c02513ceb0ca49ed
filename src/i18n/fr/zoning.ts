export const zoning = {
  title: 'Urbanisme',
  source: 'Géoportail de l’urbanisme',
  zone: 'Zone',
  share: '{{sharePercent}}\u00a0% de la parcelle',
  buildability: {
    buildable: 'Constructible en principe',
    conditional: 'Constructible sous conditions',
    not_buildable: 'Non constructible en principe',
    mixed: 'Règles variables selon la zone',
    unknown: 'Constructibilité à vérifier',
  },
  categories: {
    urban: 'Secteur déjà bâti ou équipé.',
    future_urban: 'Secteur à urbaniser, une fois aménagé.',
    future_urban_blocked: 'Secteur à urbaniser plus tard, fermé pour l’instant.',
    agricultural: 'Terres réservées à l’agriculture.',
    natural: 'Espace naturel ou forestier protégé.',
    limited: 'Secteur où les droits à bâtir sont limités.',
    open_sector: 'La commune y autorise les constructions.',
    business_sector: 'Secteur réservé aux activités économiques.',
    closed_sector: 'La commune y interdit les constructions, sauf exceptions.',
    other: 'Le type de cette zone n’est pas précisé.',
  },
  split: {
    title: 'Parcelle à cheval sur {{count}} zones',
    mixed: 'Le droit de construire change d’une partie à l’autre.',
    uniform: 'Chaque partie suit le règlement de sa zone.',
  },
  pointOnly:
    'Zone relevée en un seul point de la parcelle\u00a0: le reste peut dépendre d’une autre zone.',
  local_plan: {
    explanation:
      'Le plan local d’urbanisme découpe la commune en zones, chacune avec ses règles de construction.',
  },
  communal_map: {
    explanation:
      'La commune a une carte communale\u00a0: elle indique seulement les secteurs où l’on peut construire.',
  },
  national_rules: {
    title: 'Règles nationales d’urbanisme',
    message:
      'Aucun plan local ne s’applique ici. En principe, on ne peut construire que dans les parties déjà urbanisées de la commune.',
  },
  none: {
    title: 'Aucun plan en ligne',
    message:
      'Aucun zonage n’est publié pour cette parcelle. Un plan peut exister malgré tout\u00a0: renseignez-vous en mairie.',
  },
  certificate:
    'Avant un projet, demandez en mairie un certificat d’urbanisme\u00a0: gratuit, il dit ce qui est permis.',
  regulation: {
    open: 'Lire le règlement',
    openFor: 'Lire le règlement ({{codes}})',
  },
};
