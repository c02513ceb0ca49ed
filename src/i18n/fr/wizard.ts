export const wizard = {
  steps: {
    parcel: 'Parcelle',
    reason: 'Motif',
    credit: 'Crédit',
    mandate: 'Mandat',
    preview: 'Aperçu',
    submit: 'Envoi',
  },
  reasons: {
    neighbourhood: 'Voisinage',
    purchase: 'Projet d’achat',
    access: 'Accès',
    works: 'Travaux',
    inheritance: 'Succession',
    dispute: 'Litige',
    other: 'Autre',
  },
};
