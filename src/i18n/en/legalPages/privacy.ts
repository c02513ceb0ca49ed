export const privacy = {
  title: 'Privacy',
  summary: 'Your data and your rights',
  introduction:
    'Lopin never receives the administration’s reply, so it never knows the name of any owner.',
  sections: [
    {
      title: 'What Lopin keeps',
      paragraphs: [
        'Your email, name and address; your requests, with their reason, their tracking and their PDF, the only place that holds your signature; your balance and purchases; your watched parcels and their alerts; your sessions and your phone’s notification identifier.',
      ],
    },
    {
      title: 'Why',
      paragraphs: [
        'This data is used to provide the service that you ask for (performance of the contract), and to enforce the legal limits and prevent fraud (legitimate interest). The operator is the data controller. It does not sell the data.',
      ],
    },
    {
      title: 'What stays on your phone',
      paragraphs: [
        'Reply photos never leave the phone and are excluded from its backups. A draft is transmitted only to preview it and to send it.',
        'Your location is used only to centre the map. Lopin’s server receives the area on screen, the parcels that you open and your searches, and does not save them in your account.',
      ],
    },
    {
      title: 'Who receives data',
      paragraphs: [
        'The tax office receives your signed form and your email, in order to reply to you.',
        'The server’s host and the email provider process your data on the operator’s behalf. Expo, then Apple or Google, carry notifications, which may name a parcel. Google Maps and IGN, which supply the base maps, receive your IP address and the area on screen. Expo, Apple and Google may process this data in the United States.',
        'The server passes the text of your searches and the centre of the map, rounded to about 1 km, to IGN, and the parcels that you open to the public portals. It tells them nothing about you.',
        'Your app store handles payments: Lopin does not see your bank card. When an ad is shown, Lopin gives the ad network neither your profile nor your requests.',
      ],
    },
    {
      title: 'For how long',
      paragraphs: [
        'Your data is kept for as long as your account exists. Deleting it erases the data from the server at once, and from its backups when they are replaced, with three exceptions.',
        'The numbers of purchase receipts are kept with no link to you, so that a receipt cannot be used twice.',
        'For 31 days, a cryptographic fingerprint of your email is kept with the dates of your latest requests and of your free request, so that signing up again does not reset the limits.',
        'For 24 hours at most, sign-in attempts stay counted under a fingerprint of your email and of your IP address, to prevent abuse.',
      ],
    },
    {
      title: 'Your rights',
      paragraphs: [
        'From the Account tab, you can correct your profile, export your data and delete your account. To object to or restrict processing, or to ask a question, write to the operator. You can also complain to the CNIL, the French data protection authority, at cnil.fr.',
      ],
    },
  ],
};
