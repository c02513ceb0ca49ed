import { freeRoute } from './legalPages/freeRoute';
import { independence } from './legalPages/independence';
import { privacy } from './legalPages/privacy';
import { sources } from './legalPages/sources';
import { terms } from './legalPages/terms';

export const legal = {
  title: 'Mentions légales et sources',
  header: 'Mentions légales',
  subtitle: 'Lopin n’est pas l’administration',
  links: { terms: 'Conditions', privacy: 'Confidentialité' },
  operator: {
    title: 'Éditeur',
    name: 'Nom',
    registration: 'Immatriculation',
    address: 'Adresse',
    email: 'Contact',
    host: 'Hébergeur',
    missing: 'L’éditeur n’est pas renseigné dans cette version de l’application.',
  },
  terms,
  privacy,
  sources,
  freeRoute,
  independence,
};
