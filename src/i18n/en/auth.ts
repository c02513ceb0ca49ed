import type { auth as french } from '../fr/auth';

export const auth: typeof french = {
  signIn: {
    header: 'Sign in',
    title: 'Welcome to Lopin',
    introduction: 'Get a code to sign in or create your account. No password to remember.',
    email: 'Email address',
    emailPlaceholder: 'you@example.com',
    invalidEmail: 'Enter a full address, such as you@example.com.',
    submit: 'Send my code',
    sessionExpired: 'Your session has expired. Sign in again: your drafts are kept.',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'Sent to',
    label: '6-digit code',
    hint: 'The code is valid for 10 minutes. Nothing yet? Look in your spam folder.',
    paste: 'Paste the code',
    nothingToPaste: 'First copy the 6-digit code from the email.',
    submit: 'Sign in',
    resend: 'Resend the code',
    resendIn: 'Resend the code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  profile: {
    header: 'Your details',
    title: 'Where should the reply go?',
    introduction:
      'Your name and address go on the official form. The tax office replies to you directly.',
    fullName: 'Full name',
    address: 'Street address',
    postcode: 'Postcode',
    city: 'City',
    consent: 'By continuing, you accept the terms of use.',
    submit: 'Open the map',
    errors: {
      fullName: 'Enter your full name.',
      address: 'Enter your street address.',
      postcode: 'Enter 5 digits.',
      city: 'Enter your city.',
      tooLong: '{{max}} characters at most.',
    },
  },
};
