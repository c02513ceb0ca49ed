import { account } from './account';
import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { legal } from './legal';
import { map } from './map';
import { onboarding } from './onboarding';
import { parcel } from './parcel';
import { photos } from './photos';
import { requests } from './requests';
import { risks } from './risks';
import { sales } from './sales';
import { search } from './search';
import { watch } from './watch';
import { wizard } from './wizard';
import { zoning } from './zoning';

export const en = {
  account,
  auth,
  billing,
  common,
  legal,
  map,
  onboarding,
  parcel,
  photos,
  requests,
  risks,
  sales,
  search,
  watch,
  wizard,
  zoning,
};
