import supertest from 'supertest';
import { expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/config.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { dependencies } from '../support/testServer.js';

async function fetchPublicConfig(environment) {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...environment });
  return (await supertest(createApp({ ...dependencies, config })).get('/config')).body;
}

it('returns the configured links', async () => {
  const config = await fetchPublicConfig({
    PRIVACY_POLICY_URL: 'https://example.org/privacy',
    TERMS_URL: 'https://example.org/terms',
  });

  expect(config).toMatchObject({
    privacyPolicyUrl: 'https://example.org/privacy',
    termsUrl: 'https://example.org/terms',
  });
});

it('needs neither link', async () => {
  expect(await fetchPublicConfig({})).toMatchObject({ privacyPolicyUrl: null, termsUrl: null });
});

it.each(['example.org/terms', 'ftp://example.org/terms'])('rejects TERMS_URL=%s', url => {
  expect(() => parseConfig({ ...DEV_ENVIRONMENT, TERMS_URL: url })).toThrow('TERMS_URL');
});
