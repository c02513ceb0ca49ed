import type { wizard as french } from '../fr/wizard';

export const wizard: typeof french = {
  title: 'New request',
  progress: 'Step {{stepNumber}} of {{stepCount}} · {{name}}',
  previousStep: 'Previous step',
  finishLater: 'Finish later',
  draftSaved: 'Draft saved in Requests.',
  closedWhileSending: 'Lopin is checking the submission. The result will appear in Requests.',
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
  parcel: {
    title: 'Is this the right parcel?',
    explanation:
      'You are requesting its cadastral register extract: the document that gives the name and address of its owner on 1 January.',
    repeat:
      'You already requested this parcel’s extract on {{date}}. The office has one month to answer.',
    confirmRepeat: 'I want to request it again',
    repeatRequired: 'Tick the box to request it again.',
    lots: 'Lot numbers (optional)',
    lotsHint: 'Only in a co-owned building, to name a flat.',
    lotsPlaceholder: 'For example: 12, 14',
  },
  office: {
    title: 'Receiving office',
    byEmail: 'By email: Lopin sends it for you',
    byPost: 'By post: you print and post it',
    none: 'No office listed',
    noneHint:
      'The directory lists no office for this commune. Lopin fills in the form; check with your local tax office where to send it.',
    severalHint:
      'Several offices cover this commune. If in doubt, keep the first: it will forward your request if needed.',
    offline:
      'The office will appear once you are connected, before anything is sent. You can prepare the request in the meantime.',
  },
  reason: {
    title: 'Why this request?',
    required: 'Choose a reason.',
    label: 'Explain in a few words',
    hint: 'At least {{min}} characters, ideally in French',
    notice: 'The extract may not be used for canvassing or mass mailing.',
    errors: {
      canvassing: 'Canvassing is not a lawful reason.',
      tooShort: 'Write at least {{min}} characters.',
      tooLong: 'Shorten it to {{max}} characters at most.',
    },
    examples: {
      neighbourhood: 'For example: a tree on this parcel threatens my roof.',
      purchase: 'For example: I would like to buy this plot and live there.',
      access: 'For example: I must cross this parcel to reach mine.',
      works: 'For example: I need to repair a wall on the boundary.',
      inheritance: 'For example: this field may have belonged to my grandmother.',
      dispute: 'For example: the fence encroaches on my land.',
      other: 'The office will read this text with your request.',
    },
  },
  credit: {
    titles: {
      available: 'You are all set',
      empty: 'You need a credit',
      limited: 'Legal limit reached',
    },
    count_one: '{{count}} request available',
    count_other: '{{count}} requests available',
    spentOnSubmit: 'Your credit is used only at the last step.',
    noOverride: 'A credit never overrides the limit.',
    limits: 'Legal limits',
    freeTitle: 'The same request is free at the tax office.',
    freeMessage: 'Lopin saves you time and does not sell the document.',
    freeLink: 'Make the request myself',
  },
  mandate: {
    title: 'Sign the mandate',
    text: 'I authorise Lopin to prepare and send, in my name, my extract request for parcel <bold>{{reference}}</bold> in <bold>{{commune}}</bold>. The reply will be sent directly to me.',
    showRules: 'Read the rules of use',
    hideRules: 'Hide the rules of use',
    rules: {
      canvassing: 'I will not use the extract for canvassing or mass mailing.',
      privacy:
        'I will respect people’s privacy, honour and reputation. Any file that I build falls under data protection law.',
      consent: 'I will obtain the named person’s consent before reusing their information.',
      thirdParty:
        'If I act for someone else, I will name them, tell them these rules and keep nothing.',
      liability:
        'Breaking these rules makes me personally liable and can lead to criminal penalties (articles 226-21 and 226-22 of the French penal code).',
    },
    signature: 'Your signature',
    clear: 'Clear',
    padCaption: 'Sign with your finger',
    emptyPad: 'Signature area, empty',
    signedPad: 'Signature area, signed',
    padHint: 'Draw your signature, or use the Sign with my initials button below.',
    useInitials: 'Sign with my initials',
    consent:
      'Your signature will appear on the mandate and on the form, both in French. It commits you to the rules of use.',
    required: 'Sign in the box to continue.',
    tooShort: 'This signature is too short. Sign in full.',
    continue: 'View the filled form',
  },
  preview: {
    title: 'Check the form',
    caption: 'Page 1: the official form. Page 2: your reason and the mandate. Nothing is sent yet.',
    document: 'Filled form, two pages',
    refused: 'One detail to correct',
    unavailable: 'Preview unavailable',
    offline: 'The preview needs a connection. Your draft is saved.',
    skip: 'Continue without preview',
  },
  corrections: {
    parcel: 'Correct the Parcel step',
    reason: 'Correct the reason',
    credit: 'Get a credit',
    mandate: 'Sign again',
    profile: 'Correct my profile',
  },
  submit: {
    title: 'One last check',
    lots: 'Lots: {{lotNumbers}}',
    replyTo: 'Reply to: {{address}}',
    emailTerms:
      'Sending uses one credit, which is returned if the email does not arrive. Lopin never receives the reply.',
    postalTerms:
      'Submitting uses one credit and gives you the filled form. Lopin never receives the reply.',
    send: 'Send the request',
    finalize: 'Submit the request',
    repeat: 'Confirm the new request',
    connectionNeeded: 'Connection needed to send',
    draftKept: 'Your draft stays in Requests. You can send it once you are connected again.',
    noCredit: 'You have no credit left.',
    unknownTitle: 'The submission was not confirmed.',
    unknownMessage:
      'Lopin will check whether the request arrived as soon as it can; until then, it cannot be edited. Retrying never uses a second credit.',
    notReceived: 'The request did not go through and no credit was used. You can try again.',
  },
  submitted: {
    headers: { email: 'Request submitted', post: 'Request ready', failed: 'Request not delivered' },
    queued: {
      title: 'Sending',
      message: 'The email leaves in a moment, even if you close Lopin.',
    },
    sent: {
      title: 'Sent by email',
      message: 'We are waiting for the office’s delivery report.',
    },
    delivered: {
      title: 'Sent by email',
      message: 'The office’s mail server accepted it.',
    },
    failed: {
      title: 'The email did not arrive',
      message: 'Your credit is back. The form is ready: you can post it without using a credit.',
    },
    postal: {
      title: 'All that is left is to post it',
      message: 'This office does not take requests by email.',
    },
    noOffice: {
      title: 'All that is left is to post it',
      message: 'The form is filled in and signed.',
    },
    replyTitle: 'The reply comes straight to you',
    replyMessage: 'At {{email}}. The office has one month to answer.',
    track: 'Track my request',
  },
};
