import escapeHtml from 'escape-html';
import { LIMITS } from '../../common/limits.js';
import type { Config } from '../../config.js';
import type { DeletionPage } from './deletionPage.schemas.js';

const STYLESHEET = `
  :root { color-scheme: light dark; --primary: #1b4f72; --link: #1b4f72; --background: #f5f5f5; --surface: #fff;
    --border: #e5e7eb; --text: #1a1a2e; --muted: #5f6672; --danger: #b42318; }
  @media (prefers-color-scheme: dark) {
    :root { --primary: #24648f; --link: #8ec5ec; --background: #111417; --surface: #1c2025;
      --border: #30363e; --text: #f3f4f6; --muted: #a3abb8; --danger: #fda29b; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; justify-content: center; gap: 12px; padding: 20px;
    background: var(--primary); color: #fff; font-size: 22px; font-weight: 800; }
  main, footer { display: grid; gap: 12px; max-width: 480px; margin: auto; padding: 16px; }
  section { display: grid; gap: 12px; padding: 20px; border-radius: 16px; background: var(--surface); }
  form { display: grid; gap: 8px; }
  h1 { font-size: 22px; line-height: 1.3; }
  h2 { font-size: 17px; }
  p, dd, footer { color: var(--muted); font-size: 14px; }
  dt, label { font-size: 14px; font-weight: 600; }
  dd + dt { margin-top: 12px; }
  a { color: var(--link); }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
  input { border: 1.5px solid var(--border); border-radius: 12px; background: var(--background); color: inherit; }
  button { margin-top: 4px; border: 0; border-radius: 16px; background: var(--primary); color: #fff; font-weight: 700; cursor: pointer; }
  button:active { opacity: 0.7; }
  footer { padding-top: 0; text-align: center; }
  #code { font-size: 22px; font-weight: 700; letter-spacing: 8px; text-align: center; }
  .destructive { background: #b42318; }
  .secondary { margin: 0; background: none; color: var(--link); }
  a.secondary { padding: 10px; font-weight: 700; text-align: center; text-decoration: none; }
  .error { color: var(--danger); font-weight: 500; }
`;

const LOGO = `<svg width="28" height="28" viewBox="0 0 48 48" aria-hidden="true">
  <path d="M22 0A22 22 0 0 0 0 22H22Z M26 0A22 22 0 0 1 48 22H26Z M0 26A22 22 0 0 0 22 48V26Z" fill="#fff"/>
  <rect x="26" y="26" width="22" height="22" rx="4" fill="#f4b942"/>
</svg>`;

const EFFECTS = `<section>
  <h2>What happens</h2>
  <dl>
    <dt>Your access ends at once</dt>
    <dd>You lose every membership and are signed out on all your phones. Your upcoming room bookings are cancelled.</dd>
    <dt>Your sign-in details are erased</dt>
    <dd>So are your notifications. Ask staff to remove you from their own contact lists.</dd>
    <dt>Your requests, passes, listings and messages are erased</dt>
    <dd>So are their photos, and the replies in chats that you started.</dd>
    <dt>Payment and signature records are kept</dt>
    <dd>They keep your name. Deleting your account does not cancel unpaid invoices.</dd>
  </dl>
</section>`;

function renderError(errorMessage: string | undefined): string {
  return errorMessage ? `<p class="error" role="alert">${escapeHtml(errorMessage)}</p>` : '';
}

// The forms have no action, so they post to the page's own URL under any proxy prefix.
function renderEmailStep({ email, errorMessage }: DeletionPage): string {
  return `<section>
    <h1>Delete your Quadra account</h1>
    <p>Enter the address that you sign in with, and we will email you a code. You can also do this in the app, under Settings.</p>
    <form method="post">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" autocomplete="email" maxlength="${LIMITS.emailMaxLength}" required value="${escapeHtml(email)}">
      ${renderError(errorMessage)}
      <button>Send code</button>
    </form>
  </section>
  ${EFFECTS}`;
}

function renderCodeStep({ email, errorMessage }: DeletionPage): string {
  const emailInput = `<input type="hidden" name="email" value="${escapeHtml(email)}">`;
  return `<section>
    <h1>Check your email</h1>
    <p>We sent a code to ${escapeHtml(email)}. It works for ${LIMITS.codeLifetimeMinutes} minutes. Deleting your account can’t be undone.</p>
    <form method="post">
      ${emailInput}
      <label for="code">${LIMITS.codeLength}-digit code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      ${renderError(errorMessage)}
      <button class="destructive">Delete my account</button>
    </form>
    <form method="post">${emailInput}<button class="secondary">Send a new code</button></form>
    <a href="" class="secondary">Use another address</a>
  </section>
  ${EFFECTS}`;
}

function renderStep(page: DeletionPage): string {
  switch (page.step) {
    case 'email':
      return renderEmailStep(page);
    case 'code':
      return renderCodeStep(page);
    case 'deleted':
      return `<section>
        <h1>Your account is deleted</h1>
        <p>The account of ${escapeHtml(page.email)} no longer exists, and its phones are signed out. You can close this page.</p>
      </section>`;
    case 'noAccount':
      return `<section>
        <h1>There is nothing to delete</h1>
        <p>No Quadra account uses ${escapeHtml(page.email)}. <a href="">Try another address</a></p>
      </section>`;
  }
}

export function renderDeletionPage(page: DeletionPage, config: Config): string {
  const { OPERATOR_NAME, OPERATOR_ADDRESS, PRIVACY_POLICY_URL } = config;
  const privacyLink = PRIVACY_POLICY_URL
    ? `<a href="${escapeHtml(PRIVACY_POLICY_URL)}">Privacy policy</a>`
    : '';
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Delete your Quadra account</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>${LOGO}Quadra</header>
    <main>${renderStep(page)}</main>
    <footer><p>${escapeHtml(OPERATOR_NAME)}<br>${escapeHtml(OPERATOR_ADDRESS)}</p>${privacyLink}</footer>
  </body>
</html>`;
}
