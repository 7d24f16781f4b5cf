export const TERMS_OF_USE = {
  title: 'Terms of use',
  summary:
    'By using Upcurl you agree to these terms. In short: train safely, compete fairly and be kind.',
  sections: [
    {
      heading: 'Your health',
      paragraphs: [
        'Upcurl is a training aid, not medical advice. Ask a doctor first if you are pregnant or have a back, neck or heart condition. Stop if you feel pain or dizziness. You train at your own risk.',
        'The camera can miscount, and ratings and plans are only a guide.',
      ],
    },
    {
      heading: 'Premium',
      paragraphs: [
        'Premium is a subscription. Its price and length are shown before you buy, and it’s charged to your store account.',
        'It renews automatically unless you cancel in the store at least 24 hours before the period ends. Removing the app or deleting your Upcurl account doesn’t cancel it. Refunds follow the store’s rules.',
        'When Premium ends, you can still view and delete what you made with it.',
      ],
    },
    {
      heading: 'The community',
      paragraphs: [
        'Post only results you earned, and keep your password to yourself.',
        'Harassment, spam and hateful, sexual or illegal content are not tolerated, in messages or in names. You can report a message and block its sender, and a group’s owner can remove a member. Content and accounts that break these rules may be removed.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you record and write stays yours. You allow Upcurl to store what you post and show it to other members, as the privacy policy describes, until you delete it or your account.',
      ],
    },
    {
      heading: 'No warranty',
      paragraphs: [
        'Upcurl is provided as it is, and the community may at times be unavailable. Your workouts live on your phone, so export a backup to keep them safe. Nothing here limits your rights under consumer law.',
      ],
    },
  ],
};
