import escapeHtml from 'escape-html';
import { billingSectionSchema } from '../src/common/schemas.js';
import { DEMO_USERS } from './demo/users.js';
import { renderHtmlPage } from './htmlPage.js';
import type { MessageLog } from './messageLog.js';

const VISIBLE_MESSAGE_COUNT = 20;
const REFRESH_INTERVAL_SECONDS = '5';

function renderTable(headings: string[], rows: string[][]): string {
  const headingHtml = headings.map(heading => `<th>${heading}</th>`).join('');
  const rowsHtml = rows
    .map(cells => `<tr>${cells.map(cell => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`)
    .join('');
  return `<table><tr>${headingHtml}</tr>${rowsHtml}</table>`;
}

export function renderIndexPage(messageLog: MessageLog): string {
  const userRows = Object.values(DEMO_USERS).map(user => [
    user.email,
    user.displayName,
    user.description,
    messageLog.findLatestCode(user.email) ?? '',
  ]);
  const messageRows = messageLog
    .listMessages()
    .slice(0, VISIBLE_MESSAGE_COUNT)
    .map(message => [message.to, message.subject, message.text]);
  const statementLinks = billingSectionSchema.options.map(
    section => `<a href="/bank-statement?section=${section}">${section}</a>`,
  );

  const bodyHtml = `
    <h1>Quadra dev tools</h1>
    <p>Request a sign-in or signing code in the app, then read it here.</p>
    ${renderTable(['Email', 'Name', 'Role', 'Latest code'], userRows)}
    <h2>Bank statements</h2>
    <p>Generated from the open invoices, to import under Billing: ${statementLinks.join(', ')}.</p>
    <h2>Sent emails and SMS</h2>
    ${renderTable(['To', 'Subject', 'Text'], messageRows)}`;
  return renderHtmlPage('Quadra dev tools', bodyHtml, REFRESH_INTERVAL_SECONDS);
}
