export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary:
    'Upcurl counts on your phone, and never uploads what the camera sees. Unless you use an account, it sends nothing to its server. It has no ads, analytics or tracking.',
  sections: [
    {
      heading: 'The camera',
      paragraphs: [
        'Each camera frame is analysed on your phone and then dropped. Pictures are kept only when you take a photo or record a clip for your journal. Upcurl doesn’t use the microphone.',
      ],
    },
    {
      heading: 'Kept on your phone',
      paragraphs: [
        'Your profile and settings, each workout with the timing and depth of its reps, your plan, your own workouts, your journal, and the age group and sex you may give for the assessment. Home screen widgets get a copy of your streak, totals and last and next workout.',
        'With an account, your phone also keeps your sign-in, results waiting to be posted, and a copy of the community pages you opened, for use offline.',
        'An export, a shared picture or an invite goes only where you send it. Your phone’s own backup, if it’s on, may include Upcurl’s data.',
      ],
    },
    {
      heading: 'Sent when you have an account',
      paragraphs: [
        'Accounts and the community run on Firebase, a Google service, which also sees your IP address and the kind of device that connects. Your age group, sex, photos, clips, plan and single reps are never sent. Upcurl sends:',
      ],
      listItems: [
        'Your email address and password, to sign you in. No other member sees them.',
        'Your display name, country, level, social handles and the members you block.',
        'Your best 60-second test and your rep total for each week, each month and all time, from camera-counted workouts only. Each has the time it was posted and a random identifier of the workout. Totals also have one of this install.',
        'Your groups, messages and cheers, and reports you file, with a copy of the message.',
        'Invite codes you enter. Wrong ones are counted, to limit guessing.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'Every signed-in member can see your display name, country, level and results on the leaderboard.',
        'Members of your groups also see your social handles, messages and cheers, and get a notification when you set a new max or pass them. The server keeps each notification, and whether it was read, for 90 days.',
        'No other member can see your reports or whom you block.',
      ],
    },
    {
      heading: 'Purchases and voice',
      paragraphs: [
        'Your app store handles payment. Upcurl learns only which subscription you have and when it ends, and doesn’t send that to its server.',
        'Counts and cues are spoken by your phone’s text-to-speech voice.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'You can delete a workout, photo or clip in the app. That doesn’t change results already posted. Removing the app erases what it keeps on your phone.',
        'Deleting your account, in Settings, erases your sign-in, profile, results, group memberships, messages, notifications and reports from the server. A marker with your account’s random identifier stays for a day or two, to refuse late uploads.',
      ],
    },
  ],
};
