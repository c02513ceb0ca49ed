export const sources = {
  title: 'Sources des données',
  summary: 'Producteurs et licences',
  introduction:
    'Lopin réutilise des données publiques. Leurs producteurs ne cautionnent pas l’application.',
  sections: [
    {
      title: 'Parcelles',
      paragraphs: [
        'Plan cadastral de la Direction générale des Finances publiques (DGFiP), diffusé par l’Institut national de l’information géographique et forestière (IGN). Licence Ouverte 2.0. Le cadastre est un document fiscal : il ne prouve ni la propriété ni les limites exactes.',
      ],
    },
    {
      title: 'Cartes et photos aériennes',
      paragraphs: [
        'Fond de carte en ligne : Google Maps, selon les conditions de Google. Plan hors ligne et photos aériennes : IGN, Licence Ouverte 2.0.',
      ],
    },
    {
      title: 'Adresses et communes',
      paragraphs: ['Base Adresse Nationale, diffusée par l’IGN. Licence Ouverte 2.0.'],
    },
    {
      title: 'Ventes',
      paragraphs: [
        'Demandes de valeurs foncières (DVF) de la DGFiP, géolocalisées par Etalab et publiées deux fois par an. Licence Ouverte 2.0. Elles ne couvrent ni l’Alsace, ni la Moselle, ni Mayotte, ni les collectivités d’outre-mer.',
        'Leur réutilisation ne doit pas permettre d’identifier des personnes. C’est pourquoi Lopin n’affiche jamais un prix à côté de la photo d’une réponse.',
      ],
    },
    {
      title: 'Urbanisme',
      paragraphs: [
        'Géoportail de l’urbanisme, alimenté par les collectivités et diffusé par l’IGN. Licence Ouverte 2.0. Seul le document consultable en mairie fait foi.',
      ],
    },
    {
      title: 'Risques',
      paragraphs: [
        'Géorisques (BRGM, ministère de la Transition écologique). Licence Ouverte 2.0. Les niveaux affichés sont un résumé établi par Lopin.',
      ],
    },
    {
      title: 'Services des impôts',
      paragraphs: [
        'Annuaire de l’administration, Direction de l’information légale et administrative (DILA). Licence Ouverte 2.0.',
      ],
    },
    {
      title: 'Police et icônes',
      paragraphs: [
        'Inter, sous SIL Open Font License 1.1. Material Design Icons, sous licence Apache 2.0.',
      ],
    },
  ],
};
