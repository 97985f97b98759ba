import type { PageContent } from '../../../http/renderPage.ts';

export const TERMS_PAGE: PageContent = {
  title: 'Terms of use',
  paragraphs: [
    'Etal is where researchers post what their work needs and hear from people who can help. By using it, you agree to these terms.',
  ],
  sections: [
    {
      heading: 'Etal is a pilot',
      paragraphs: [
        'Posting tasks and sending proposals is free during the pilot. Features may change, and the service may be interrupted or end. It comes as it is, without a guarantee, so keep your own copy of anything important.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or older. Use your real name, and describe your work truthfully. Anyone who can read your email can sign in as you, so keep your mailbox safe.',
        'Etal doesn’t check degrees, publications or ORCID iDs. A domain badge shows only that a person received a code at an address with that domain.',
      ],
    },
    {
      heading: 'Agreements are between you',
      paragraphs: [
        'Co-authorship, instrument time and payment are for you and your partner to agree. Etal is not a party to that agreement, holds no money and takes no percentage. It can’t enforce an agreement or vouch for anyone’s work.',
        'When a proposal is accepted, both of you keep a copy of the deliverables, approach and terms as they stood. Following the rules of your institution, funder and journal is up to you.',
      ],
    },
    {
      heading: 'What isn’t allowed',
      paragraphs: [
        'Don’t buy or sell authorship. Don’t harass anyone, impersonate anyone or send spam. Don’t post anything unlawful, or anything you have no right to share.',
        'Patient data and other people’s personal data don’t belong on Etal, not even in a private message or file.',
      ],
    },
    {
      heading: 'What you post stays yours',
      paragraphs: [
        'You let Etal store it and show it to the people it is meant for, and nothing more. Every signed-in researcher can read a task, so leave out what must stay confidential.',
      ],
    },
    {
      heading: 'Reviews',
      paragraphs: [
        'After a completed collaboration, each of you has 14 days to write an honest review. It stays hidden until you have both submitted or the 14 days have passed. Then it appears with your name and can’t be edited. The person you reviewed may reply once, within 28 days.',
      ],
    },
    {
      heading: 'Reports and suspension',
      paragraphs: [
        'You can report content and block people in the app. Staff may hide content or suspend an account that breaks these terms, and you are shown the reason. If you think a decision is wrong, contact us.',
        'While suspended, you can still export your data and delete your account. Signing up again with the same address doesn’t lift a suspension.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account at any time, in Settings or on the web. The privacy page says what goes and what stays.',
      ],
    },
  ],
  link: { label: 'Contact us', url: '/web/contact' },
};
