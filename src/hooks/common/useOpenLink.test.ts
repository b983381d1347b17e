import { renderHookAsync } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/platform';
import { createWrapper } from '../../../test/support/providers';
import { useOpenLink } from './useOpenLink';

async function listOpenedUrls(url) {
  const platform = createFakePlatform();
  const { result } = await renderHookAsync(() => useOpenLink('Failed'), {
    wrapper: createWrapper(platform),
  });
  result.current(url);
  return platform.links.openedUrls;
}

it.each(['https://example.org/a', 'http://example.org/', 'mailto:a@example.org', 'tel:112'])(
  'opens %s',
  async url => {
    expect(await listOpenedUrls(url)).toEqual([url]);
  },
);

it('lowercases only the scheme', async () => {
  expect(await listOpenedUrls('HTTPS://example.org/Terms')).toEqual(['https://example.org/Terms']);
});

it.each(['quadra://invoices', 'file:///data/lease.pdf', 'intent://scan#https:', 'appendix.pdf'])(
  'rejects %s',
  async url => {
    expect(await listOpenedUrls(url)).toEqual([]);
  },
);
