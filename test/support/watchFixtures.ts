import type { Account, Alert, Watch } from '../../src/domain/api.gen';
import { buildAccount, buildParcel, PARCEL_ID } from './fixtures';

const CREATED_AT = '2027-01-04T08:12:00Z';

export function buildSubscriber(overrides: Partial<Account> = {}): Account {
  return buildAccount({
    entitlement: { watchActive: true, expiresAt: '2099-01-01T00:00:00Z' },
    ...overrides,
  });
}

export function buildWatch(overrides: Partial<Watch> = {}): Watch {
  return {
    id: 'watch-1',
    parcelId: PARCEL_ID,
    parcel: buildParcel(),
    active: true,
    createdAt: CREATED_AT,
    lastCheckedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    watchId: 'watch-1',
    parcelId: PARCEL_ID,
    communeName: 'Bordeaux',
    kind: 'zoning_change',
    summary: 'A devient AUc',
    createdAt: CREATED_AT,
    read: false,
    ...overrides,
  };
}
