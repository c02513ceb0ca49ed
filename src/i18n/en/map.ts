import type { map as french } from '../fr/map';

export const map: typeof french = {
  creditCount_one: '{{count}} request available',
  creditCount_other: '{{count}} requests available',
  noCredit: 'No request available',
  aerialView: 'Aerial view',
  streetView: 'Map view',
  locateMe: 'Locate me',
  openSettings: 'Open settings',
  attribution: {
    cadastre: 'Cadastre: DGFiP, IGN',
    street: 'Map: IGN · Cadastre: DGFiP',
    aerial: 'Imagery: IGN · Cadastre: DGFiP',
  },
  hint: {
    zoomIn: 'Zoom in to see parcels',
    truncated: 'Zoom in to see every parcel',
    tap: 'Tap a parcel to open it',
    loading: 'Loading parcels…',
    lookingUp: 'Finding the parcel…',
    empty: 'The cadastre has no parcel here',
  },
  notice: {
    offline: 'Offline. Areas that you have viewed are still available.',
    offlineUnsaved: 'Offline. Some parcels here will appear when the network is back.',
    tilesFailed: 'Some parcels in this area could not be loaded.',
    noParcelNearby: 'No parcel near this address. Move the map, then tap the land.',
    location: {
      denied:
        'Lopin has no access to your location. Allow it in settings, or search for an address.',
      unavailable:
        'Your location could not be found. Turn on location services, or search for an address.',
    },
  },
  choice: {
    title: 'Which parcel?',
    overlap: 'Several parcels overlap at this spot, often at the border of two communes.',
    prefix:
      'This reference exists more than once in the commune. The prefix tells its former communes or districts apart.',
    nearest: 'This address is placed on the road. Choose among the nearest parcels.',
    prefixLabel: 'Prefix {{prefix}}',
  },
};
