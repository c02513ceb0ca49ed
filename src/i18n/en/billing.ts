import type { billing as french } from '../fr/billing';

export const billing: typeof french = {
  creditAdded: 'One request was added to your balance.',
  nextRequest: 'Next request possible: {{date}}.',
  offline: 'A connection is needed to continue.',
  storeError: 'The store is not responding right now.',
  noOffer: {
    title: 'Purchases and videos are unavailable.',
    message: 'You get one free request each month: the next one arrives on the 1st.',
  },
  video: {
    title: 'One request for a video',
    description: 'Free. Watch an ad to the end.',
    action: 'Watch a video',
    failed: 'The video could not be played. Try again in a moment.',
    unavailable: 'No video is available right now.',
  },
  purchase: {
    title: 'A single request',
    description: 'No subscription, no expiry date.',
    action: 'Buy for {{price}}',
    failed: 'The purchase did not go through. Check your payment method, then try again.',
    unavailable: 'Purchases are not available on this phone.',
  },
  pending: {
    receipt: 'Your purchase is awaiting confirmation.',
    reward: 'Your video is awaiting confirmation.',
    message: 'Nothing is lost: Lopin will try again the next time you open it.',
    unchanged: 'Still no confirmation. Try again later.',
    confirmed: 'Confirmation received: your account is up to date.',
  },
  credits: {
    title: 'My balance',
    offers: 'Add a request',
    limits:
      'The law limits everyone to {{weekLimit}} requests in 7 days and {{monthLimit}} a month, whatever their balance.',
    freeRouteTitle: 'Make the request yourself',
    freeRouteSubtitle: 'It is free at the tax office. Lopin only saves you time.',
  },
  paywall: {
    headline: 'Keep an eye',
    accentHeadline: 'on your parcels',
    sales: { title: 'New sales', description: 'As soon as they are published, twice a year.' },
    zoning: { title: 'Zoning changes', description: 'Checked every day.' },
    alerts: { title: 'An alert on your phone', description: 'No need to open the app.' },
    period: 'per month',
    terms:
      'Renews automatically each month. Cancel at any time in your app store, up to 24 hours before renewal.',
    subscribe: 'Subscribe',
    subscribed: 'Your Watch subscription is active.',
    unavailableTitle: 'The subscription is not available right now.',
    unavailable: 'The map, parcel details and your monthly request remain free.',
  },
  restore: {
    action: 'Restore purchases',
    shortAction: 'Restore',
    empty: 'No purchase to restore.',
    noSubscription: 'Your purchases are up to date. There is no current subscription.',
  },
  subscription: {
    title: 'Watch subscription',
    none: 'No subscription',
    active: 'Watch active until {{date}}',
    lapsed: 'Watch ended on {{date}}',
    discover: 'Discover Watch',
    renew: 'Renew subscription',
    manage:
      'Manage or cancel the subscription in the App Store or Google Play, under Subscriptions.',
  },
  history: {
    title: 'Purchases and subscription',
    header: 'My purchases',
    section: 'History',
    empty: 'No purchase yet',
    showMore: 'Show more',
    emptyHint: 'Your purchases will appear here.',
    single_request: 'One request',
    watch_monthly: 'Watch, one month',
    period: '{{start}} to {{end}}',
  },
};
