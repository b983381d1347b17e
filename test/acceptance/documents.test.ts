import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { enterCode } from '../support/signIn';
import { callApi, callFactory, getLatestCode } from '../support/testServer';

const LOCK_TITLE = 'Signing is locked for 15 minutes';
const MANAGE_URL = 'quadra://staff/expert/documents';

const proxy = setUpApiProxy();

function getLinkOptions(document) {
  return { apiBaseUrl: proxy.url, initialUrl: `quadra://documents/${document.id}` };
}

async function renderDocument({ role = 'expert', status = 'awaiting' } = {}) {
  const scenario = await callFactory('createDocument', { status });
  const platform = await renderApp({ user: scenario[role], ...getLinkOptions(scenario.document) });
  return { ...scenario, platform };
}

async function requestCode(expert) {
  await pressButton('Sign');
  await screen.findByLabelText('6-digit code');
  return getLatestCode(expert.email);
}

function listWrongCodes(code) {
  return ['111111', '222222', '333333', '444444'].filter(candidate => candidate !== code);
}

async function enterThreeWrongCodes(expert) {
  const wrongCodes = listWrongCodes(await requestCode(expert));
  await enterCode(wrongCodes[0]);
  await screen.findByText(/^2 attempts left/);
  await screen.findByText(/^That code isn’t right/);
  await enterCode(wrongCodes[1]);
  await screen.findByText(/^1 attempt left/);
  await screen.findByText(/^That code isn’t right/);
  await enterCode(wrongCodes[2]);
}

describe('an expert', () => {
  it('signs a listed document with the emailed code', async () => {
    const { expert } = await callFactory('createDocument');
    await renderApp({ user: expert });
    await pressButton('Expert');
    await pressButton('Mentoring agreement');

    await enterCode(await requestCode(expert));

    expect(await screen.findByText('Signed by Amara Okafor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
  });

  it('pastes the right code after a wrong one without erasing it', async () => {
    const { expert } = await renderDocument();
    const code = await requestCode(expert);
    const [wrongCode] = listWrongCodes(code);
    await enterCode(wrongCode);
    await screen.findByText(/^That code isn’t right/);

    await enterCode(wrongCode + code);

    expect(await screen.findByText('Signed by Amara Okafor')).toBeOnTheScreen();
  });

  it('is locked out for 15 minutes after three wrong codes (acceptance check 9)', async () => {
    const { expert } = await renderDocument();

    await enterThreeWrongCodes(expert);

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });

  it('sees the remaining lock time after a restart', async () => {
    const { expert, document, platform } = await renderDocument();
    await enterThreeWrongCodes(expert);
    await screen.findByText(LOCK_TITLE);

    await restartApp(platform, getLinkOptions(document));

    expect(await screen.findByText(/Time left: 14:\d\d/)).toBeOnTheScreen();
  });

  it('can sign again when the countdown ends', async () => {
    const { expert } = await renderDocument();
    await screen.findByRole('button', { name: 'Sign', disabled: false });
    await callFactory('lockSigning', { expertId: expert.id, durationSeconds: 8 });
    await pressButton('Sign');

    await screen.findByText(LOCK_TITLE);

    expect(await screen.findByRole('button', { name: 'Sign', disabled: false })).toBeOnTheScreen();
  });

  it('cannot sign while offline', async () => {
    const { platform } = await renderDocument();
    await screen.findByRole('button', { name: 'Sign', disabled: false });

    await setOnline(platform, proxy, false);

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });

  it('declines with a reason', async () => {
    await renderDocument();
    await pressButton('Decline');
    await fillField('Reason', 'We agreed on €420.');

    await pressButton('Decline this document');

    expect(await screen.findByText('Declined by Amara Okafor')).toBeOnTheScreen();
    expect(screen.getByText('We agreed on €420.')).toBeOnTheScreen();
  });

  it('is told of a withdrawal during code entry', async () => {
    const { expert, staff, document, platform } = await renderDocument();
    await waitUntilPushRegistered(platform);
    await requestCode(expert);

    await callApi(staff, 'POST', `/documents/${document.id}/withdraw`);

    expect(await screen.findByText(/^This document was withdrawn/)).toBeOnTheScreen();
  });
});

it.each([
  ['expert', 'Share signature', 'Mentoring agreement.pdf.p7s'],
  ['staff', 'Share PDF', 'Mentoring agreement.pdf'],
])('lets %s use %s on a signed document', async (role, buttonName, expectedName) => {
  const { platform } = await renderDocument({ role, status: 'signed' });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(platform.fileStore.sharedFiles).toMatchObject([{ name: expectedName }]),
  );
});

describe('staff', () => {
  async function pickFile(content) {
    const staff = await callFactory('createMember', { section: 'expert', role: 'staff' });
    const { documentPicker, fileStore } = await renderApp({ user: staff, initialUrl: MANAGE_URL });
    documentPicker.nextFile = fileStore.createFile(
      'Jury terms.pdf',
      'application/pdf',
      Buffer.from(content),
    );
    await pressButton('Send a document');
    await pressButton('Choose a PDF');
  }

  it('send a PDF to an expert, titled after its file', async () => {
    const displayName = `Expert ${randomUUID().slice(0, 8)}`;
    const expert = await callFactory('createMember', { section: 'expert', displayName });
    await callFactory('createMember', { section: 'expert' });
    await pickFile('%PDF-1.7\n%%EOF\n');
    await screen.findByText('Jury terms.pdf');
    await pressButton('Expert: Choose');
    await fillField('Search by name or email', displayName);
    // A failing getAllByRole prints the whole tree on each attempt, which blocks the search request.
    await waitFor(() => expect(screen.queryAllByText(/@example\.org/).length).toBe(1));
    await pressControl('radio', displayName);

    await pressButton('Send for signing');

    await screen.findByText(`Sent to ${displayName}.`);
    const { body } = await callApi(expert, 'GET', '/documents');
    expect(body.items).toMatchObject([{ title: 'Jury terms', status: 'awaiting' }]);
  });

  it('are told when the file is not a PDF', async () => {
    await pickFile('Plain text');

    expect(await screen.findByText(/isn’t a PDF/)).toBeOnTheScreen();
  });

  it('withdraw an awaiting document', async () => {
    await renderDocument({ role: 'staff' });
    await pressButton('Withdraw');

    await pressButton('Yes, withdraw');

    expect(await screen.findByText('Withdrawn before signing')).toBeOnTheScreen();
  });
});
