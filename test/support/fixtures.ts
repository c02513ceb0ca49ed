import type { Account, Office, Parcel, Request } from '../../src/domain/api.gen';
import { createSquareParcel } from './parcelFixtures';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const REQUEST_ID = '00000000-0000-4000-8000-0000000000a1';
export const PARCEL_ID = '33063000AB0123';

const CREATED_AT = '2027-01-04T08:12:00Z';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: USER_ID,
    email: 'camille@lopin.example',
    fullName: 'Camille Exemple',
    address: '12 rue des Tilleuls',
    postcode: '33000',
    city: 'Bordeaux',
    acceptedTermsAt: CREATED_AT,
    createdAt: CREATED_AT,
    creditCount: 1,
    quota: { weekCount: 0, weekLimit: 5, monthCount: 0, monthLimit: 10 },
    entitlement: { watchActive: false },
    ...overrides,
  };
}

export function buildParcel(overrides: Partial<Parcel> = {}): Parcel {
  return { ...createSquareParcel(overrides.id ?? PARCEL_ID, overrides.center), ...overrides };
}

export function buildOffice(overrides: Partial<Office> = {}): Office {
  return {
    id: 'office-33',
    name: 'Service des impôts fonciers de la Gironde',
    acceptsEmail: false,
    postalAddress: '1 rue de l’Exemple\n33000 Bordeaux',
    ...overrides,
  };
}

/** A request on the postal route that is ready to post. */
export function buildRequest(overrides: Partial<Request> = {}): Request {
  const { parcel = buildParcel(), status = 'ready_to_post' } = overrides;
  return {
    id: REQUEST_ID,
    parcelId: parcel.id,
    parcel,
    reason: 'neighbourhood',
    reasonText: 'Un arbre de cette parcelle menace ma toiture.',
    office: buildOffice(),
    channel: 'post',
    status,
    creditSource: 'monthly_free',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    events: [{ to: status, source: 'user', at: CREATED_AT }],
    allowedStatuses: ['posted'],
    canUndo: false,
    ...overrides,
  };
}
