import type { parcel as french } from '../fr/parcel';

export const parcel: typeof french = {
  address: {
    nearNumber: 'Near {{address}}',
    near: 'Near {{address}}',
    loading: 'Finding the address…',
    none: 'No address nearby',
    unavailable: 'Address unavailable',
  },
  section: 'Section',
  number: 'Number',
  area: 'Area',
  unknownArea: 'Unknown',
  request: 'Request owner extract',
  watch: 'Watch',
  watched: 'Watching',
  unwatch: 'Watching, stop watching',
  replies: 'Replies',
  expand: 'Expand the parcel sheet',
  collapse: 'Collapse the parcel sheet',
  close: 'Close the parcel sheet',
  share: {
    label: 'Share the parcel',
    message: 'Parcel {{title}} on Lopin: {{link}}',
    failure: 'Sharing failed. Try again.',
  },
  block: {
    unavailable: 'Data unavailable',
    offline: 'It will load when you are back online.',
    failure: 'The source is not answering at the moment.',
    asOf: 'As of {{date}}',
    retry: 'Retry: {{title}}',
    loading: 'Loading: {{title}}',
  },
  glossary: {
    title: 'What the words mean',
    section: 'Section and number.',
    sectionText:
      'The land registry divides each commune into sections, then numbers the parcels of each one.',
    extract: 'Owner extract.',
    extractText:
      'The “relevé de propriété”: the tax office’s document that gives the owner’s name and address.',
  },
};
