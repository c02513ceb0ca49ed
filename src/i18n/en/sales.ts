import type { sales as french } from '../fr/sales';

export const sales: typeof french = {
  title: 'Nearby sales',
  source: 'DVF · 500\u00a0m',
  sourceNote: 'Source: DVF, the tax authority’s record of sales. Prices are indicative.',
  period: 'Within 500\u00a0m, between {{start}} and {{end}}.',
  around: 'Around parcel {{reference}}',
  showAll: 'See all {{total}} sales',
  typeFilter: 'Property type',
  allTypes: 'All',
  types: {
    Maison: 'House',
    Appartement: 'Flat',
    Local: 'Business premises',
    Dépendance: 'Outbuilding',
    Terrain: 'Land',
    Mixte: 'Mixed property',
    Autre: 'Off-plan or other',
  },
  typePlurals: {
    Maison: 'Houses',
    Appartement: 'Flats',
    Local: 'Premises',
    Dépendance: 'Outbuildings',
    Terrain: 'Land',
    Mixte: 'Mixed',
    Autre: 'Off-plan or other',
  },
  median: {
    basis_one: '{{type}}: price of a single sale',
    basis_other: '{{type}}: median price of {{total}} sales',
    unreliable: 'Too few sales to reflect the market.',
    none: 'No price per m²: it is only calculated for one home or business unit sold on its own.',
  },
  chart: {
    summary: 'Chart of prices per m². Median price by year.',
    year_one: '{{year}}: {{price}}, {{count}} sale.',
    year_other: '{{year}}: {{price}}, {{count}} sales.',
    sale: 'Sale, in €/m²',
    median: 'Yearly median',
    hint: 'Touch a point to see the sale',
    outlier: 'price off the scale',
  },
  onParcel: 'This parcel',
  bulk_one: 'Bulk sale · {{count}} unit',
  bulk_other: 'Bulk sale · {{count}} units',
  noPrice: 'Price not published',
  distance: '{{distance}} away',
  landArea: '{{area}} of land',
  empty: {
    title: 'No sales nearby',
    message: 'The national record covers this area, but lists no recent sale in it.',
  },
  notCovered: {
    title: 'Sales are not published here',
    alsaceMoselle:
      'In Alsace and Moselle, sales are entered in the “livre foncier”, a local register that the national record leaves out. A notary can advise you.',
    mayotte:
      'The national record of sales does not cover Mayotte, which has its own land system. A notary can advise you.',
    overseasCollectivity:
      'The national record of sales does not cover the overseas collectivities. A notary can advise you.',
  },
};
