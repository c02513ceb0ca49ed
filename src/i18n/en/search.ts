import type { search as french } from '../fr/search';

export const search: typeof french = {
  title: 'Search',
  open: 'Search for an address, a commune or a parcel',
  placeholder: 'Address, commune or parcel',
  clear: 'Clear the search',
  searching: 'Searching',
  showMap: 'Pick on the map',
  offline: 'Search needs a connection. Your recent parcels are still available.',
  partial: 'One source did not answer, so results may be missing.',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  segments: { label: 'Search type', text: 'Address', reference: 'Reference' },
  empty: {
    title: 'No result',
    message:
      'Check the spelling or add the commune. Land without an address is found by its cadastral reference.',
    action: 'Search by reference',
  },
  examples: {
    title: 'You can search for',
    address: { title: 'An address', text: '12 rue des Tilleuls, Bordeaux' },
    commune: { title: 'A commune', text: 'By its name or postcode' },
    reference: {
      title: 'A cadastral reference',
      text: '“Bordeaux AB 123”. It is on a deed of sale or inheritance.',
    },
  },
  recent: { title: 'Recent parcels', remove: 'Remove {{parcel}} from recent parcels' },
  reference: {
    commune: 'Commune',
    communeHint: 'Name, postcode or INSEE code',
    communeDetails: '{{departmentName}} · INSEE {{inseeCode}}',
    section: 'Section',
    sectionHint: 'Sector, e.g. AB',
    number: 'Number',
    numberHint: 'Parcel, e.g. 123',
    submit: 'Find the parcel',
    required: {
      commune: 'Enter the commune.',
      section: 'Enter the section.',
      number: 'Enter the number.',
    },
    unknownCommune: 'No commune matches. Check the name or the code.',
    ambiguousCommune: 'Several communes match. Choose from the list.',
    notFound:
      '{{commune}} has no parcel {{number}} in section {{section}}. Check the reference: a divided parcel gets a new number.',
  },
};
