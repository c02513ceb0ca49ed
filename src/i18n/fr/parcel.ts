export const parcel = {
  address: {
    nearNumber: 'Près du {{address}}',
    near: 'À proximité\u00a0: {{address}}',
    loading: 'Recherche de l’adresse…',
    none: 'Aucune adresse à proximité',
    unavailable: 'Adresse indisponible',
  },
  section: 'Section',
  number: 'Numéro',
  area: 'Surface',
  unknownArea: 'Inconnue',
  request: 'Demander l’extrait du propriétaire',
  watch: 'Surveiller',
  watched: 'Surveillée',
  unwatch: 'Surveillée, ne plus surveiller',
  replies: 'Réponses',
  expand: 'Agrandir la fiche',
  collapse: 'Réduire la fiche',
  close: 'Fermer la fiche',
  share: {
    label: 'Partager la parcelle',
    message: 'Parcelle {{title}} sur Lopin\u00a0: {{link}}',
    failure: 'Le partage a échoué. Réessayez.',
  },
  block: {
    unavailable: 'Données indisponibles',
    offline: 'Elles se chargeront au retour de la connexion.',
    failure: 'La source ne répond pas pour le moment.',
    asOf: 'Données du {{date}}',
    retry: 'Réessayer\u00a0: {{title}}',
    loading: 'Chargement\u00a0: {{title}}',
  },
  glossary: {
    title: 'Pour comprendre',
    section: 'Section et numéro.',
    sectionText:
      'Le cadastre découpe chaque commune en sections, puis numérote les parcelles de chacune.',
    extract: 'Extrait du propriétaire.',
    extractText:
      'Aussi appelé relevé de propriété\u00a0: le document des impôts qui donne le nom et l’adresse du propriétaire.',
  },
};
