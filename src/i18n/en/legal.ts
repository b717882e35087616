/** Part of the `account` namespace. Change `revision` with any change to a document. */
export const legal = {
  privacy: {
    title: 'Privacy policy',
    revision: 'Last updated January 2027',
    summary:
      'We keep what we need to score your practice and show your progress. There are no ads and no tracking, and we never sell your data.',
    sections: [
      {
        heading: 'What we keep',
        text: 'Your e-mail and a salted hash of your password, or the identifier that Apple or Google gives us. Your goal, translation language, exam date and target score. Your answers, essays, recordings, transcripts, scores and word progress, and any practice questions you add. Your plan, its dates and the store’s reference for it. We never see your card details.',
      },
      {
        heading: 'Why we keep it',
        text: 'To provide the service you asked for: signing you in, scoring your answers, planning your study and unlocking your plan. We e-mail you only to send a code that you requested. Our servers use your IP address for a short time to limit repeated sign-in attempts.',
      },
      {
        heading: 'Your voice',
        text: 'The microphone is on only while the screen shows that you are recording. Recordings are scored automatically on our own servers. They aren’t sent to any other company or used to train models, and no other learner can hear them.',
      },
      {
        heading: 'Who else is involved',
        text: 'Apple or Google handles your payment and, if you choose, your sign-in. Our hosting and e-mail providers store and deliver data on our behalf. When the app fails, Firebase Crashlytics, a Google service, receives the error type, your phone model, its system version and an installation identifier. It gets none of your answers, recordings or account details.',
      },
      {
        heading: 'How it is protected',
        text: 'Everything sent between the app and our servers is encrypted. Your sign-in is kept in your phone’s secure storage. Downloads and unsent answers stay in the app’s private storage, also after you sign out.',
      },
      {
        heading: 'Deleting your data',
        text: 'We keep your data until you delete your account, in Settings or on the deletion page linked from our store listing. Sign-in ends at once, the copy on the phone you use for it is erased, and our servers remove the rest within 30 days.',
      },
      {
        heading: 'Your rights',
        text: 'You can ask for a copy of your data, have it corrected, or object to its use, through the support contact on our store listing. You can also complain to your data protection authority. Speakbound isn’t meant for children under 13.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    revision: 'Last updated January 2027',
    summary:
      'Speakbound is a practice tool. Its scores are estimates, and plans renew until you cancel them in the store.',
    sections: [
      {
        heading: 'Your account',
        text: 'You must be at least 13, and have a parent’s permission if your country requires it. An account is for one person. Keep your password to yourself.',
      },
      {
        heading: 'Scores are estimates',
        text: 'Scores, corrections and feedback are produced automatically and can be wrong. Study material and translations are written by an AI model. Nothing here is an official result or immigration advice, and we can’t promise a score, a visa, a job or an offer.',
      },
      {
        heading: 'Plans and renewal',
        text: 'The App Store or Google Play charges the price shown when you confirm a purchase. A plan renews for the same period unless you cancel in the store at least 24 hours before it ends. After cancelling you keep access until the end of the paid period. Deleting the app or your account doesn’t cancel a plan.',
      },
      {
        heading: 'Refunds',
        text: 'The store that took your payment decides on refunds under its own rules. A refunded plan ends at once.',
      },
      {
        heading: 'Your work and ours',
        text: 'Your answers and recordings stay yours. You allow us to store and process them to give you feedback. Our tests, recordings and clips are for your own study: don’t copy, resell or publish them, and don’t disrupt the service. We may close an account that does.',
      },
      {
        heading: 'Changes and availability',
        text: 'We add and retire material, and the service may sometimes be unavailable. As far as the law allows, it is provided as it is, and our liability is limited to what you paid in the last 12 months. Your rights as a consumer aren’t affected. Changes to these terms appear on this page.',
      },
      {
        heading: 'Trademarks',
        text: 'TOEFL and GRE are registered trademarks of ETS. IELTS is a registered trademark of the British Council, IDP IELTS and Cambridge University Press & Assessment. None of them endorses or is connected with Speakbound.',
      },
    ],
  },
} as const;
