export default {
  terms: {
    title: 'Terms of Use',
    sections: [
      {
        title: 'What Dochak is',
        body: 'Dochak lets you apply for a Korean SIM, buy travel eSIMs, find part-time jobs and use community boards. The company that runs it is named under Help.',
      },
      {
        title: 'Your account',
        body: 'You sign in with a code sent to your e-mail address, so keep that mailbox secure. You choose once whether you are a member or an employer. You can delete your account at any time in My.',
      },
      {
        title: 'SIM applications',
        body: 'Apply only in your own name, with details that match your ID. Your mobile contract is with the carrier, which bills the monthly price. We charge only the activation fee shown before you pay. You can cancel in the app until we approve the application, and the fee is refunded if it is rejected or cancelled before activation.',
      },
      {
        title: 'Premium',
        body: 'You become Premium when your SIM is activated. Premium is free, lasts as long as your account and lets you apply to full job posts. It does not promise you a job.',
      },
      {
        title: 'Travel eSIMs',
        body: 'Check that your phone supports eSIM and is unlocked before you buy. An eSIM’s days start when we first see it use data. If we cannot issue it, we refund you automatically.',
      },
      {
        title: 'Jobs',
        body: 'Dochak publishes job information and is not a party to any employment. Employers must describe the work truthfully and pay at least the minimum wage. Applicants must check that their visa allows the work.',
      },
      {
        title: 'What you post',
        body: 'What you write stays yours, and you allow us to show and translate it in Dochak. Spam, scams, harassment, hate, illegal offers and other people’s private information are not tolerated. A post or comment reported by three people is hidden until staff review it. We may remove content and suspend accounts that break these rules.',
      },
      {
        title: 'Translations',
        body: 'Translations are made by machine and can be wrong. Check amounts, dates and addresses in the original before you agree to anything.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Notice',
    sections: [
      {
        title: 'What we collect',
        body: 'Your e-mail address, display name, account type and language, and what you submit: SIM applications, eSIM orders, job posts and applications, messages, posts, comments, photos, reports and blocks. We use it to provide those features and keep them safe. We use your IP address to limit sign-in attempts.',
      },
      {
        title: 'Your ID',
        body: 'A SIM application holds your name, ID number, nationality, date of birth, phone number and pickup or delivery details. A card photo is read in memory on our own server and is never stored. Your ID number is stored encrypted, and we record each time a staff member views it.',
      },
      {
        title: 'What other users see',
        body: 'Signed-in users see your display name, posts and comments. An employer sees your application, and your phone number only if you share it and have not withdrawn. A chat is shown only to the two people in it. We remove location and other hidden data from photos that you upload.',
      },
      {
        title: 'Who else receives data',
        body: 'The carrier receives your SIM application to open your line. Our payment provider receives the amount and your Dochak user ID. Our eSIM provider receives the package. Our translation provider receives the text to translate, including chat messages, without your account details. Our mail provider delivers your e-mails. If the app crashes, Sentry may receive the error, the device type and your Dochak user ID.',
      },
      {
        title: 'Your device',
        body: '“Near me” uses your location on your phone only, to choose areas. An employer’s location is sent and shown only when they pin a workplace. Lists, drafts, your pickup ticket and your eSIM codes are kept on your device so that they work offline. Signing out removes them.',
      },
      {
        title: 'How long we keep it',
        body: 'We keep your data until you delete it or your account. Sign-in codes are deleted after a day and unused photos after 7 days, and you are signed out after 90 days without use. After you delete your account, SIM and payment records stay with nothing that identifies you, and the text of your chat messages stays with the other person, without your name or photos. Your job posts are closed and keep only their title, workplace and terms.',
      },
      {
        title: 'Your rights',
        body: 'You can edit your profile and posts and delete your account in the app. To get a copy of your data, correct it or withdraw a consent, contact support.',
      },
    ],
  },
  consent: {
    title: 'Use of your ID number',
    sections: [
      {
        title: 'Purpose',
        body: 'To confirm who you are and open your line with the carrier that you chose.',
      },
      {
        title: 'What we use',
        body: 'Your residence card number or passport number. A card photo only fills in the form and is never stored.',
      },
      {
        title: 'How long we keep it',
        body: 'Encrypted, until you delete your account. The carrier keeps its own records as the law requires.',
      },
      {
        title: 'Your right to refuse',
        body: 'You may refuse. You then cannot apply for a SIM, but everything else in Dochak still works.',
      },
    ],
  },
};
