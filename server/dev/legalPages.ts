import { Router } from 'express';
import { renderHtmlPage } from './htmlPage.js';

function renderLegalPage(title: string, variableName: string): string {
  return renderHtmlPage(
    title,
    `<span class="badge">Development</span>
    <h1>${title}</h1>
    <p>In production, this link opens the operator's page at ${variableName}.</p>`,
  );
}

/** Stands in for the operator's website. */
export function createLegalPageRouter(): Router {
  const router = Router();
  router.get('/privacy-policy', (_req, res) => {
    res.send(renderLegalPage('Privacy policy', 'PRIVACY_POLICY_URL'));
  });
  router.get('/terms', (_req, res) => {
    res.send(renderLegalPage('Terms of use', 'TERMS_URL'));
  });
  return router;
}
