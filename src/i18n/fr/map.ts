export const map = {
  creditCount_one: '{{count}} demande disponible',
  creditCount_other: '{{count}} demandes disponibles',
  noCredit: 'Aucune demande disponible',
  aerialView: 'Vue aérienne',
  streetView: 'Vue plan',
  locateMe: 'Me situer',
  openSettings: 'Ouvrir les réglages',
  attribution: {
    cadastre: 'Cadastre : DGFiP, IGN',
    street: 'Plan : IGN · Cadastre : DGFiP',
    aerial: 'Photos : IGN · Cadastre : DGFiP',
  },
  hint: {
    zoomIn: 'Zoomez pour voir les parcelles',
    truncated: 'Zoomez pour voir toutes les parcelles',
    tap: 'Touchez une parcelle pour l’ouvrir',
    loading: 'Chargement des parcelles…',
    lookingUp: 'Recherche de la parcelle…',
    empty: 'Aucune parcelle au cadastre ici',
  },
  notice: {
    offline: 'Hors ligne. Les zones déjà consultées restent disponibles.',
    offlineUnsaved: 'Hors ligne. Des parcelles de cette zone s’afficheront au retour du réseau.',
    tilesFailed: 'Des parcelles de cette zone n’ont pas pu être chargées.',
    noParcelNearby:
      'Aucune parcelle près de cette adresse. Déplacez la carte, puis touchez le terrain.',
    location: {
      denied:
        'Lopin n’a pas accès à votre position. Autorisez-le dans les réglages, ou cherchez une adresse.',
      unavailable:
        'Votre position est introuvable. Activez la localisation du téléphone, ou cherchez une adresse.',
    },
  },
  choice: {
    title: 'Quelle parcelle ?',
    overlap: 'Plusieurs parcelles se superposent à cet endroit, souvent en limite de communes.',
    prefix:
      'Cette référence existe plusieurs fois dans la commune. Le préfixe distingue ses anciennes communes ou ses quartiers.',
    nearest:
      'Cette adresse est placée sur la voie. Choisissez parmi les parcelles les plus proches.',
    prefixLabel: 'Préfixe {{prefix}}',
  },
};
