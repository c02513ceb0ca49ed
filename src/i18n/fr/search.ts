export const search = {
  title: 'Rechercher',
  open: 'Rechercher une adresse, une commune ou une parcelle',
  placeholder: 'Adresse, commune ou parcelle',
  clear: 'Effacer la recherche',
  searching: 'Recherche en cours',
  showMap: 'Choisir sur la carte',
  offline: 'La recherche demande une connexion. Vos parcelles récentes restent accessibles.',
  partial: 'Une source n’a pas répondu\u00a0: il peut manquer des résultats.',
  resultCount_one: '{{count}} résultat',
  resultCount_other: '{{count}} résultats',
  segments: { label: 'Type de recherche', text: 'Adresse', reference: 'Référence' },
  empty: {
    title: 'Aucun résultat',
    message:
      'Vérifiez l’orthographe ou ajoutez la commune. Un terrain sans adresse se trouve par sa référence cadastrale.',
    action: 'Chercher par référence',
  },
  examples: {
    title: 'Vous pouvez chercher',
    address: { title: 'Une adresse', text: '12 rue des Tilleuls, Bordeaux' },
    commune: { title: 'Une commune', text: 'Par son nom ou son code postal' },
    reference: {
      title: 'Une référence cadastrale',
      text: '« Bordeaux AB 123 ». Elle figure sur un acte de vente ou de succession.',
    },
  },
  recent: { title: 'Parcelles récentes', remove: 'Retirer {{parcel}} des parcelles récentes' },
  reference: {
    commune: 'Commune',
    communeHint: 'Nom, code postal ou code INSEE',
    communeDetails: '{{departmentName}} · INSEE {{inseeCode}}',
    section: 'Section',
    sectionHint: 'Secteur, ex. AB',
    number: 'Numéro',
    numberHint: 'Parcelle, ex. 123',
    submit: 'Trouver la parcelle',
    required: {
      commune: 'Indiquez la commune.',
      section: 'Indiquez la section.',
      number: 'Indiquez le numéro.',
    },
    unknownCommune: 'Aucune commune ne correspond. Vérifiez le nom ou le code.',
    ambiguousCommune: 'Plusieurs communes correspondent. Choisissez dans la liste.',
    notFound:
      '{{commune}} n’a pas de parcelle n°\u00a0{{number}} en section\u00a0{{section}}. Vérifiez la référence : une parcelle divisée change de numéro.',
  },
};
