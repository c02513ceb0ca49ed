import type { legal as french } from '../fr/legal';
import { freeRoute } from './legalPages/freeRoute';
import { independence } from './legalPages/independence';
import { privacy } from './legalPages/privacy';
import { sources } from './legalPages/sources';
import { terms } from './legalPages/terms';

export const legal: typeof french = {
  title: 'Legal notices and sources',
  header: 'Legal notices',
  subtitle: 'Lopin is not the administration',
  links: { terms: 'Terms', privacy: 'Privacy' },
  operator: {
    title: 'Operator',
    name: 'Name',
    registration: 'Registration',
    address: 'Address',
    email: 'Contact',
    host: 'Host',
    missing: 'The operator is not specified in this version of the app.',
  },
  terms,
  privacy,
  sources,
  freeRoute,
  independence,
};
