import escapeHtml from 'escape-html';

const STYLESHEET = `
  * { box-sizing: border-box; }
  body { margin: 0; padding: 40px 16px; background: #f1f3f7; color: #1a1a2e; font: 15px/1.5 Inter, system-ui, sans-serif; }
  main { max-width: 860px; margin: auto; padding: 24px; border-radius: 16px; background: #fff; overflow-wrap: anywhere; }
  main:has(.amount) { max-width: 420px; }
  h1 { margin: 12px 0 0; font-size: 20px; }
  h2 { margin-top: 32px; font-size: 17px; }
  p { margin: 4px 0 20px; color: #5f6672; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid #e5e7eb; text-align: left; vertical-align: top; white-space: pre-line; }
  td:first-child { white-space: nowrap; }
  .badge { padding: 4px 10px; border-radius: 12px; background: #fef3dc; color: #92400e; font-size: 12px; font-weight: 700; }
  .amount { margin: 12px 0 0; color: inherit; font-size: 34px; font-weight: 800; }
  .button { display: block; width: 100%; margin-top: 10px; padding: 13px; border: 1px solid #d5d9e0; border-radius: 12px;
    background: #fff; color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  .primary { border-color: #3538cd; background: #3538cd; color: #fff; }
  .danger { color: #b42318; }
  .link { border: 0; color: #3538cd; }
`;

/** `bodyHtml` is inserted as it is, so the caller escapes the text in it. */
export function renderHtmlPage(title: string, bodyHtml: string, refreshDirective?: string): string {
  const refreshTag = refreshDirective
    ? `<meta http-equiv="refresh" content="${escapeHtml(refreshDirective)}">`
    : '';
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        ${refreshTag}
        <link rel="icon" href="data:,">
        <title>${escapeHtml(title)}</title>
        <style>${STYLESHEET}</style>
      </head>
      <body><main>${bodyHtml}</main></body>
    </html>`;
}
