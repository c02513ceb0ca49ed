export const sources = {
  title: 'Data sources',
  summary: 'Producers and licences',
  introduction: 'Lopin reuses public data. Its producers do not endorse the app.',
  sections: [
    {
      title: 'Parcels',
      paragraphs: [
        'Cadastral plan of the French public finance directorate (DGFiP), distributed by the national mapping agency (IGN). Open Licence 2.0. The cadastre is a tax document: it proves neither ownership nor exact boundaries.',
      ],
    },
    {
      title: 'Maps and aerial photos',
      paragraphs: [
        'Online base map: Google Maps, under Google’s terms. Offline map and aerial photos: IGN, Open Licence 2.0.',
      ],
    },
    {
      title: 'Addresses and communes',
      paragraphs: [
        'Base Adresse Nationale, the national address database, distributed by IGN. Open Licence 2.0.',
      ],
    },
    {
      title: 'Sales',
      paragraphs: [
        'Demandes de valeurs foncières (DVF), the DGFiP’s record of property sales, geolocated by Etalab and published twice a year. Open Licence 2.0. It does not cover Alsace, Moselle, Mayotte or the overseas collectivities.',
        'Its reuse must not allow people to be identified. This is why Lopin never shows a price beside the photo of a reply.',
      ],
    },
    {
      title: 'Zoning',
      paragraphs: [
        'Géoportail de l’urbanisme, the planning portal, supplied by local authorities and distributed by IGN. Open Licence 2.0. Only the document held at the town hall is authoritative.',
      ],
    },
    {
      title: 'Risks',
      paragraphs: [
        'Géorisques (BRGM, Ministry of Ecological Transition). Open Licence 2.0. The levels shown are Lopin’s own summary.',
      ],
    },
    {
      title: 'Tax offices',
      paragraphs: [
        'Annuaire de l’administration, the directory of public services, by DILA. Open Licence 2.0.',
      ],
    },
    {
      title: 'Typeface and icons',
      paragraphs: [
        'Inter, under the SIL Open Font License 1.1. Material Design Icons, under the Apache License 2.0.',
      ],
    },
  ],
};
