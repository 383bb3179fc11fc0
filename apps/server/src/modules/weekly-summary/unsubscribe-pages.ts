import { BUTTON_STYLE, formatStyle, renderCard, renderDocument, TITLE_STYLE } from './html-layout.ts';

function renderPage(title: string, message: string, formHtml: string = ''): string {
  const senderStyle = formatStyle('margin:0 0 8px;font-size:14px;font-weight:700', { color: 'primary' });
  return renderDocument(
    title,
    renderCard(`<p ${senderStyle}>Your food diary</p>
<h1 ${TITLE_STYLE}>${title}</h1>
<p ${formatStyle('margin:12px 0 0', { color: 'textMuted' })}>${message}</p>
${formHtml}`),
  );
}

export const UNSUBSCRIBE_PAGES = {
  confirmation: renderPage(
    'Stop the weekly email?',
    'Your diary, reports and reminders stay just as they are.',
    `<form method="post" style="margin-top:24px"><button ${BUTTON_STYLE}>Unsubscribe</button></form>`,
  ),
  unsubscribed: renderPage(
    'You’re unsubscribed',
    'You won’t get the weekly email any more. If you miss it, turn it back on in the app’s Settings.',
  ),
  invalidLink: renderPage(
    'This link doesn’t work',
    'Part of it may be missing. You can also turn the weekly email off in the app’s Settings.',
  ),
};
