export const terms = {
  title: 'Terms of use',
  summary: 'The service, its limits and its prices',
  introduction:
    'These terms bind you and the operator of Lopin, named at the bottom of this page. You accept them by creating your profile.',
  sections: [
    {
      title: 'The service',
      paragraphs: [
        'Lopin shows public data about parcels, fills in the request for a cadastral register extract (form CERFA 11565*04) for you, and helps you track it. This extract says who owns a parcel.',
        'Lopin is a private service. The same procedure is free if you do it yourself: you pay for time saved, not for the document.',
      ],
    },
    {
      title: 'Your account',
      paragraphs: [
        'The account is personal and for adults only. Your name and address must be accurate, because they appear on the official form. You can delete the account at any time from the Account tab.',
      ],
    },
    {
      title: 'The mandate',
      paragraphs: [
        'You are the requester. By signing, you instruct the operator to prepare that one request and, if the tax office accepts email, to send it there. Otherwise you print and post the form yourself. The reply goes directly to you.',
      ],
    },
    {
      title: 'Rules of use',
      paragraphs: [
        'Each request covers one parcel and one genuine reason. The law allows occasional requests only: Lopin accepts at most 5 in 7 days and 10 in a calendar month, whatever your balance.',
        'You may not use an extract for canvassing or mass mailing, nor use the sales data to identify people. The operator may close an account that breaks these rules.',
      ],
    },
    {
      title: 'Free and purchased requests',
      paragraphs: [
        'One request is free each month. It does not roll over. A request that you buy, or earn by watching a video to the end, does not expire. If sending by email fails, the request returns to your balance.',
      ],
    },
    {
      title: 'The Watch subscription',
      paragraphs: [
        'The subscription is monthly and renews automatically, unless you cancel it in the App Store or Google Play at least 24 hours before renewal. Deleting the app or the account does not cancel it.',
        'It lets you watch 50 parcels. Zoning is checked every day. The State publishes sales only twice a year, several months after they are signed. When the subscription ends, your parcels are kept but not checked.',
      ],
    },
    {
      title: 'Payment and refunds',
      paragraphs: [
        'The price is shown before each purchase. Payment, withdrawal and refunds go through your app store, under its terms. Your statutory consumer rights are unaffected.',
      ],
    },
    {
      title: 'What Lopin does not guarantee',
      paragraphs: [
        'The administration alone decides on its reply and how long it takes. The extract shows the position on 1 January: a recent buyer may be missing.',
        'Public data is for information and may be incomplete or out of date. It does not replace a boundary survey, a planning certificate or a risk statement.',
      ],
    },
    {
      title: 'Complaints and governing law',
      paragraphs: [
        'For any complaint, write to the operator. Failing agreement, you may use a consumer mediator free of charge or go to the competent court. These terms are governed by French law.',
      ],
    },
  ],
};
