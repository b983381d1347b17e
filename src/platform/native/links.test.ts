import { Linking } from 'react-native';
import { createLinks } from './links';

const INVOICE_URL = 'quadra://invoices/1';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(INVOICE_URL);
});

it.each(['https://pay.example/1', 'tel:+4930123456', 'mailto:office@school.example'])(
  'passes %s to the system',
  async url => {
    await createLinks().openUrl(url);

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  },
);

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(createLinks().openUrl('tel:112')).rejects.toThrow('No Activity found');
});

it('returns the initial URL only once', async () => {
  const links = createLinks();

  const urls = [await links.consumeInitialUrl(), await links.consumeInitialUrl()];

  expect(urls).toEqual([INVOICE_URL, null]);
});

it('returns the initial URL of a later activity in the same process', async () => {
  await createLinks().consumeInitialUrl();

  expect(await createLinks().consumeInitialUrl()).toBe(INVOICE_URL);
});

it('reports a URL that opens the running app', () => {
  const listener = jest.fn();
  createLinks().subscribe(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: INVOICE_URL });

  expect(listener).toHaveBeenCalledWith(INVOICE_URL);
});
