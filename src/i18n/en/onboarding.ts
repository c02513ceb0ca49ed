import type { onboarding as french } from '../fr/onboarding';

export const onboarding: typeof french = {
  next: 'Next',
  skip: 'Skip',
  progress: 'Page {{page}} of {{total}}',
  acknowledgement: 'I have read and understood these rules.',
  explore: {
    headline: 'Who owns',
    accentHeadline: 'this land?',
    parcel: { title: 'Tap a parcel', description: 'The whole French cadastre, on one map.' },
    data: { title: 'See what is known about it', description: 'Nearby sales, zoning and risks.' },
    owner: { title: 'Ask who owns it', description: 'The name is on the land register extract.' },
  },
  request: {
    headline: 'You sign,',
    accentHeadline: 'Lopin prepares',
    form: {
      title: 'The official form, filled in',
      description: 'All it takes is a reason and your signature.',
    },
    office: { title: 'For the right tax office', description: 'Sent by email, or ready to post.' },
    reply: { title: 'The reply comes straight to you', description: 'Lopin never receives it.' },
    credit: { title: 'One free request a month', description: 'No subscription needed.' },
  },
  rules: {
    headline: 'Four rules',
    accentHeadline: 'to know',
    limits: { title: '5 requests a week, 10 a month', description: 'This limit is set by law.' },
    canvassing: { title: 'No canvassing', description: 'No prospecting and no mass mailing.' },
    freeRoute: {
      title: 'Free if you do it yourself',
      description: 'You pay for time saved, not the document.',
    },
    independence: {
      title: 'A private service',
      description: 'Lopin is not the tax administration.',
    },
  },
};
