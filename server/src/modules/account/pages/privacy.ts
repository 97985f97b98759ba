import type { PageContent } from '../../../http/renderPage.ts';

// Update this text with any change to what is stored, who can read it or how long it is kept.
export const PRIVACY_PAGE: PageContent = {
  title: 'Privacy',
  paragraphs: [
    'Etal stores what it needs to connect you with other researchers. It shows no adverts, has no tracking or analytics, and doesn’t sell your data.',
  ],
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your email address and what you add: your profile, publications, offers, tasks, proposals, questions, messages, files, milestones, changes to agreements, reviews, replies, reports and statements to staff. Also whom you follow, connect with, invite or block, the tasks you save or tap “Similar idea” on, the tasks we told you about, and your notifications and their settings.',
        'If you add a profile photo, we keep only a small copy of it, without its location or other metadata.',
        'For each signed-in device, its model name and when it was last used. To limit abuse, we count sign-in attempts under a keyed hash of your email and IP address, for up to two days.',
        'Drafts, unsent messages, recent searches and search filters stay on your phone, with a copy of what you last viewed. Signing out erases them.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'Signed-in researchers can see your profile, photo, publications, offers, tasks, answered questions, completed or delivered collaborations, and released reviews with their replies.',
        'Nothing is shown on the open web unless you set a task to “Anyone with the link”. Its link then shows your name, photo and affiliation, and the task’s title, type, objective, tags, dates, status and what it is open to. It never shows private details or files, and it asks search engines not to list it. An app in which the link is posted may keep a preview of the title and objective, even after you change the setting.',
        'Other researchers never see your email address. They see its domain only if you turn on the badge.',
        'An invited-only task is for you, the people you invite and those who sent a proposal. Its title stays off profiles and reviews. A task’s private details are for you and the people you invite, share them with or accept, until you revoke that. Moderators see them only if one of those people reports the task.',
        'A proposal, or a question that has no answer yet, is for you and the task’s owner. A task’s files are for those who can see the task, or its private details if you mark them private. Messages and their files, milestones and agreed terms are for you and the other person. They are not end-to-end encrypted, so the people who run the server could technically read them.',
        'Nobody else can read a review you wrote until it is released.',
      ],
    },
    {
      heading: 'Reports',
      paragraphs: [
        'A report saves a copy of the reported content for our moderators. For a message, that includes its file and the five messages before it. For a profile, it includes the photo. For a task or proposal, it includes the files that the reporter could read. Moderators see no other private text, and the reported person isn’t told who reported them.',
        'Moderators can act on what any member can see, and can read a reported profile after hiding it. They see totals of sign-ups and tasks, and the names of tags that researchers added. Their decisions stay in a log, where a deleted account appears only as a code.',
        'If a collaborator asks staff about unconfirmed work, moderators also see the agreement, the milestones and what each of you tells them. The task’s owner is told who asked, but neither of you sees the other’s statement.',
        'The copy is erased 90 days after the report is resolved. A log of each decision and its reason is kept.',
      ],
    },
    {
      heading: 'Hiding and blocking',
      paragraphs: [
        'If staff hide your profile or suspend you, other researchers see “Unavailable researcher” in place of your name, photo and affiliation. Your earlier messages, agreements and reviews stay. If staff hide a task or an accepted proposal, a notice replaces its text in the collaboration, for both of you and in your exports. Hidden content is kept, so that it can be restored. A photo that staff remove is deleted, apart from the report’s copy.',
        'Someone you block isn’t told, and sees you as “Unavailable researcher”. We store the name they had, so that you can recognise them. No new text passes between you, except reviews of work you finished together and replies to them.',
      ],
    },
    {
      heading: 'Emails',
      paragraphs: [
        'We email you codes, and a notice if your address is changed. Your previous address is kept for about 7 days, so that you can undo the change.',
        'Activity you haven’t read is emailed at most once an hour, without message or proposal text. Tasks that match your expertise are emailed at most once a day; their owners learn how many people were told, but not who. The weekly email is off until you turn it on. Each has an unsubscribe link. Our mail provider handles these emails to deliver them.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'The app may send Sentry a report when it crashes, freezes or meets an unexpected error, and a note of whether each session ended in a crash. A report has the place in the code, your device model, the system and app versions and a random installation number. It has no name, email address, typed text or recording of your screen.',
      ],
    },
    {
      heading: 'Getting a copy',
      paragraphs: [
        'In Settings, “Export my data” gives you everything you stored as one JSON file, your photo and files included. It leaves out what other people sent you in private.',
      ],
    },
    {
      heading: 'Deleting your account: what goes',
      paragraphs: [
        'Your email address, profile, photo, publications, offers, tasks, proposals, questions, messages, files, follows, connections, blocks and “Similar idea” taps are erased at once, and so are the reviews about you. Proposals on your open tasks are declined. Active collaborations are cancelled, and your partners are told.',
      ],
    },
    {
      heading: 'Deleting your account: what stays',
      paragraphs: [
        'Reviews you wrote stay, signed “Former researcher”. Each partner keeps your collaboration’s title, milestones and agreement (the deliverables and the accepted proposal’s approach and terms, with the changes you both agreed), and the messages and files that they sent. The title of a task of yours no longer appears on their profile or reviews. A field, method or instrument that you added stays only while someone else uses it, with no link to you.',
        'Reports and their copies stay as described above. While you are suspended or have an open report, we keep a keyed hash of your address, so that a suspension also applies to a new account. It is dropped within a day of no longer being needed.',
      ],
    },
  ],
  link: { label: 'Delete your account', url: '/web/delete-account' },
};
