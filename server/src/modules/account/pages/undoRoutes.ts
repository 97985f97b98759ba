import { renderPage, type PageContent } from '../../../http/renderPage.ts';
import { createRouter } from '../../../http/router.ts';
import { findUndoableChange, undoEmailChange } from '../undoEmailChange.ts';

const INVALID_LINK_PAGE: PageContent = {
  title: 'This link no longer works',
  paragraphs: ['It was already used, or it is more than 7 days old.'],
  link: { label: 'Contact us', url: '/web/contact' },
};

const ADDRESS_TAKEN_PAGE: PageContent = {
  title: 'This address has another account',
  paragraphs: [
    'We signed your account out of every device, but couldn’t restore its address, because a newer account uses it.',
    'Sign in with this address, then change the newer account’s address or delete it. After that, try again here.',
  ],
  submitLabel: 'Try again',
  link: { label: 'Contact us', url: '/web/contact' },
};

const RESTORED_PATH = '/web/undo-email-change/done';

const RESTORED_PAGE: PageContent = {
  title: 'Your address is restored',
  paragraphs: ['Every device was signed out. Sign in again with this address.'],
  link: { label: 'Open Etal', url: 'etal://feed' },
};

export const undoPageRouter = createRouter();

// Mail scanners follow links, so only POST undoes the change.
undoPageRouter.get('/web/undo-email-change', async (c) => {
  const change = await findUndoableChange(c.var.context, c.req.query('token') ?? '');
  if (!change) {
    return renderPage(c, INVALID_LINK_PAGE, 404);
  }
  return renderPage(c, {
    title: 'Undo the email change?',
    paragraphs: [
      `Your Etal account will use ${change.previousEmail} again, and every device will be signed out.`,
    ],
    submitLabel: 'Undo the change',
    note: 'If you changed the address yourself, just close this page.',
  });
});

undoPageRouter.get(RESTORED_PATH, (c) => renderPage(c, RESTORED_PAGE));

undoPageRouter.post('/web/undo-email-change', async (c) => {
  switch (await undoEmailChange(c.var.context, c.req.query('token') ?? '')) {
    case 'restored':
      // A reload must not submit the used token again.
      return c.redirect(RESTORED_PATH, 303);
    case 'address_taken':
      return renderPage(c, ADDRESS_TAKEN_PAGE, 409);
    case 'invalid_token':
      return renderPage(c, INVALID_LINK_PAGE, 404);
  }
});
