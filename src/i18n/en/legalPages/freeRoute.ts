export const freeRoute = {
  title: 'The free route',
  summary: 'Make the request without Lopin',
  introduction:
    'The cadastral register extract is free, and anyone can ask for it without using Lopin.',
  sections: [
    {
      title: '1. Note the reference',
      paragraphs: [
        'Note the commune, the section (a part of the commune, such as AB) and the parcel’s number. They appear on its sheet in Lopin and on cadastre.gouv.fr.',
      ],
    },
    {
      title: '2. Write the request',
      paragraphs: [
        'Fill in form 6815-EM-SD (CERFA 11565*04), available on impots.gouv.fr. A plain letter with your name, your address and the reference also works.',
      ],
    },
    {
      title: '3. Send it',
      paragraphs: [
        'Send it to the land-tax office for the parcel, by post or through the secure messaging of your account on impots.gouv.fr. The commune’s town hall can also issue the extract.',
      ],
    },
    {
      title: '4. Wait for the reply',
      paragraphs: [
        'A month of silence counts as a refusal. You then have two months to appeal, free of charge, to the commission for access to administrative documents (CADA), at cada.fr.',
      ],
    },
    {
      title: 'The same limits apply',
      paragraphs: [
        'At most 5 requests a week and 10 a month to the same office (French tax procedure code, articles L107 A and R*107 A-3).',
      ],
    },
  ],
};
