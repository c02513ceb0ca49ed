export const independence = {
  title: 'A private service',
  summary: 'Lopin is not a tax administration service',
  introduction:
    'Lopin is not a tax administration service. It is neither affiliated with nor approved by the State.',
  sections: [
    {
      title: 'What Lopin does',
      paragraphs: [
        'It finds the parcel and the right office, fills in the official form, sends it or hands it to you to post, then helps you track the request.',
      ],
    },
    {
      title: 'What Lopin does not do',
      paragraphs: [
        'It has no access to the register of owners and issues no extract. It can neither speed up nor guarantee the reply, which goes directly to you.',
      ],
    },
    {
      title: 'What you pay for',
      paragraphs: [
        'Time saved, never the document. The administration issues it free of charge and receives nothing from your purchases.',
      ],
    },
  ],
};
