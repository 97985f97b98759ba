import { getRowId } from './releasedDatabase.ts';

/** `{name}` in a path stands for the id of that row of database-0.1.0.sql. */
type ReadCase = [userName: string, path: string, expectedBody: object | string];

function buildPage(...rowNames: string[]): object {
  return { items: rowNames.map((name) => ({ id: getRowId(name) })) };
}

/** What the users of database-0.1.0.sql read after an upgrade. */
export const READ_CASES: ReadCase[] = [
  [
    'ada',
    '/me',
    {
      email: 'ada@example.edu',
      displayName: 'Ada Østergård',
      bio: 'I grow oxides.\n酸化物を育てています。',
      fields: ['Materials chemistry'],
      methods: ['X-ray diffraction'],
      instruments: ['Müller furnace'],
      education: [{ degree: 'PhD', institution: 'ETH Zürich', startYear: 2018, endYear: 2022 }],
      ratingAvg: 4,
      followerCount: 1,
    },
  ],
  ['suspended', '/me', { suspension: { reason: 'Selling authorship' } }],
  ['ada', '/me/sessions', { items: [{ deviceName: 'Pixel 9', isCurrent: true }] }],
  ['ada', '/me/export', { previousEmails: [{ email: 'ada@old.example.edu' }] }],
  ['ben', '/users/{ada}/publications', { items: [{ year: 2024, doi: '10.1000/182' }] }],

  ['ben', '/feed', buildPage('open task')],
  ['ben', '/search?scope=tasks&q=powder', buildPage('open task')],
  ['ben', '/search?scope=tasks&q=XRD', buildPage('open task')],
  ['ben', '/search?scope=researchers&q=perovskite', buildPage('ada')],
  [
    'ben',
    '/tasks/{open task}',
    {
      title: 'Phase analysis of oxide powders',
      openTo: ['coauthorship', 'paid_work'],
      dueDate: '2026-08-01',
      isSaved: true,
      similarIdea: { active: true, conversationId: null },
    },
  ],
  [
    'ben',
    '/tasks/{active task}',
    { similarIdea: { conversationId: getRowId('standing match conversation') } },
  ],
  ['ben', '/tasks/{open task}/questions', { items: [{ answer: 'Two of them are.' }] }],
  ['ada', '/tasks/{open task}/proposals', buildPage('pending proposal', 'cancelled proposal')],
  ['ada', '/tasks/{open task}', { proposalCount: 1, version: 1 }],
  ['ben', '/proposals/{pending proposal}', { deliverables: 'Raw patterns', contributionRoles: [] }],
  ['ben', '/proposals/{declined proposal}', { task: null, declineCause: 'task_closed' }],
  ['ben', '/me/export', { invitationsReceived: [{ task: { id: getRowId('open task') } }] }],

  [
    'ada',
    '/collaborations/{active collaboration}',
    {
      status: 'active',
      terms: 'An acknowledgement',
      pendingAmendment: null,
      escalationOpensAt: '2026-06-24T00:00:00.000Z',
      milestones: [
        { title: 'First reading', done: true },
        { title: 'Second reading', done: false },
      ],
    },
  ],
  [
    'ada',
    '/collaborations/{cancelled collaboration}',
    { cancellation: { reason: 'The instrument broke.' } },
  ],
  ['ben', '/users/{ada}/collaborations', buildPage('completed collaboration')],
  [
    'ada',
    '/users/{ben}/reviews',
    { items: [{ rating: 5, comment: 'Careful fits, delivered early.' }] },
  ],

  ['ben', '/conversations/unread-count', { unreadCount: 1 }],
  ['ben', '/conversations/{match conversation}', { otherMember: { id: null } }],
  [
    'ben',
    '/conversations/{direct conversation}/messages',
    {
      items: [
        {
          attachment: { id: getRowId('sent file'), fileName: 'sent.csv' },
          isAttachmentDeleted: false,
        },
        { attachment: null, isAttachmentDeleted: true },
        { hiddenReason: 'Personal data' },
        { body: 'Hello! 2θ = 31.7° 🙂' },
      ],
    },
  ],
  ['ben', '/attachments/{sent file}/content', '1,2'],
  [
    'ada',
    '/me/export',
    {
      files: [
        { conversationId: getRowId('direct conversation'), messageId: getRowId('file message') },
        { conversationId: getRowId('direct conversation'), messageId: null, base64Content: 'AP+A' },
      ],
    },
  ],

  ['ada', '/me/followers', { items: [{ user: { id: getRowId('ben') } }] }],
  ['ada', '/connections?filter=accepted', buildPage('accepted connection')],
  ['ben', '/me/blocks', buildPage('suspended')],
  ['ada', '/notifications', buildPage('proposal notification', 'review notification')],
  ['ada', '/notification-preferences', { weeklyEmail: true }],

  ['moderator', '/moderation/reports', buildPage('open report')],
  [
    'moderator',
    '/moderation/cases/message/{erased message}',
    { reports: [{ details: 'It is an advertisement.', snapshot: { headline: 'Buy now' } }] },
  ],
  ['moderator', '/moderation/reports/{open report}/attachment', 'Prices'],
  ['moderator', '/moderation/audit-log', buildPage('suspension')],
];
