import type { wizard as french } from '../fr/wizard';

export const wizard: typeof french = {
  steps: {
    parcel: 'Parcel',
    reason: 'Reason',
    credit: 'Credit',
    mandate: 'Mandate',
    preview: 'Preview',
    submit: 'Send',
  },
  reasons: {
    neighbourhood: 'Neighbourhood',
    purchase: 'Planned purchase',
    access: 'Access',
    works: 'Works',
    inheritance: 'Inheritance',
    dispute: 'Dispute',
    other: 'Other',
  },
};
