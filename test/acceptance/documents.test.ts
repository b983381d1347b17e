import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/platform';
import { setUpApiProxy } from '../support/apiProxy';
import { getCalendar } from '../support/calendar';
import { setOnline } from '../support/device';
import { pressAndLoseResponse } from '../support/lostResponse';
import { uploadPdf } from '../support/pdfs';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { enterCode } from '../support/signIn';
import { enterThreeWrongCodes, listWrongCodes, LOCK_TITLE, requestCode } from '../support/signing';
import { callApi, callFactory } from '../support/testServer';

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

  it('signs with the first code after leaving and reopening Sign', async () => {
    const { expert } = await renderDocument();
    const code = await requestCode(expert);
    await pressButton('Back');
    await pressButton('Sign');
    await screen.findByText(/^We already sent a code/);

    await enterCode(code);

    expect(await screen.findByText('Signed by Amara Okafor')).toBeOnTheScreen();
  });

  it('cannot sign until the viewer has drawn the PDF', async () => {
    const { expert, document } = await callFactory('createDocument');
    const platform = { ...createFakePlatform(), PdfView: () => null };

    await renderApp({ user: expert, platform, ...getLinkOptions(document) });

    await screen.findByLabelText('Share PDF');
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });

  it('cannot sign a PDF that fails to render', async () => {
    await renderDocument();
    await screen.findByRole('button', { name: 'Sign', disabled: false });

    await fireEventAsync(screen.getByLabelText('Mentoring agreement.pdf'), 'error');

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });

  it('cannot skip the PDF with a link to the code screen', async () => {
    const { expert, document } = await callFactory('createDocument');
    const initialUrl = `quadra://SignDocument?documentId=${document.id}&kind=email`;

    await renderApp({ user: expert, initialUrl });

    await screen.findByRole('button', { name: 'Expert' });
    expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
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
  ['expert', 'Share signed PDF', 'Mentoring agreement (signed).pdf'],
  ['staff', 'Share original', 'Mentoring agreement.pdf'],
])('lets %s use %s on a signed document', async (role, buttonName, expectedName) => {
  const { platform } = await renderDocument({ role, status: 'signed' });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(platform.fileStore.sharedFiles).toMatchObject([{ name: expectedName }]),
  );
});

it('offers only the original and the signature file for an encrypted PDF', async () => {
  const { expert, document } = await callFactory('createEncryptedSignedDocument');

  await renderApp({ user: expert, ...getLinkOptions(document) });

  expect(await screen.findByText(/^The signature couldn’t be added/)).toBeOnTheScreen();
  expect(screen.queryByText('Share signed PDF')).not.toBeOnTheScreen();
});

describe('staff', () => {
  async function openSendForm() {
    const staff = await callFactory('createMember', { section: 'expert', role: 'staff' });
    const platform = await renderApp({
      user: staff,
      apiBaseUrl: proxy.url,
      initialUrl: MANAGE_URL,
    });
    await pressButton('Send a document');
    return platform;
  }

  async function fillSendForm() {
    const displayName = `Expert ${randomUUID().slice(0, 8)}`;
    const expert = await callFactory('createMember', { section: 'expert', displayName });
    await callFactory('createMember', { section: 'expert' });
    const platform = await openSendForm();
    await uploadPdf(platform, 'Jury terms.pdf');
    await pressButton('Expert: Choose');
    await fillField('Search by name or email', displayName);
    // A failing getAllByRole prints the whole tree on each attempt, which blocks the search request.
    await waitFor(() => expect(screen.queryAllByText(/@example\.org/).length).toBe(1));
    await pressControl('radio', displayName);
    return { expert, displayName, platform };
  }

  it('send a PDF to an expert, titled after its file', async () => {
    const { expert, displayName } = await fillSendForm();

    await pressButton('Send for signing');

    await screen.findByText(`Sent to ${displayName}.`);
    const { body } = await callApi(expert, 'GET', '/documents');
    expect(body.items).toMatchObject([{ title: 'Jury terms', status: 'awaiting' }]);
  });

  it('see the title follow a replaced file', async () => {
    const platform = await openSendForm();
    await uploadPdf(platform, 'Draft.pdf');

    await uploadPdf(platform, 'Final.pdf', 'Draft.pdf');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final');
  });

  it('keep a typed title when the file is replaced', async () => {
    const platform = await openSendForm();
    await uploadPdf(platform, 'Draft.pdf');
    await fillField('Title', 'Jury terms');

    await uploadPdf(platform, 'Final.pdf', 'Draft.pdf');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Jury terms');
  });

  it('are led to the PDF that was sent when they correct it after a lost response', async () => {
    const { platform } = await fillSendForm();
    await pressAndLoseResponse(proxy, 'Send for signing', 'POST /documents');
    await uploadPdf(platform, 'Corrected.pdf', 'Jury terms.pdf');

    await pressButton('Send for signing');
    await pressButton('See what was saved');

    expect(await screen.findByLabelText('Jury terms.pdf')).toBeOnTheScreen();
  });

  it('learn why a document was withdrawn when its expert deletes their account', async () => {
    const { expert, staff } = await callFactory('createDocument');
    await callApi(expert, 'DELETE', '/me');
    await renderApp({ user: staff, initialUrl: 'quadra://notifications' });

    await pressButton(/the expert has left/);

    expect(await screen.findByText(/^The expert deleted their account/)).toBeOnTheScreen();
    expect(screen.queryByText('Read the document')).not.toBeOnTheScreen();
  });

  it('see when a signing certificate that is about to expire stops signing', async () => {
    const staff = await callFactory('createMember', { section: 'expert', role: 'staff' });
    const { body: state } = await callApi(staff, 'GET', '/documents/signing-state');
    const certificateExpiresAt = (await getCalendar()).getNow().add(20, 'days').toISOString();
    proxy.respondOnce('/documents/signing-state', 200, { ...state, certificateExpiresAt });

    await renderApp({ user: staff, apiBaseUrl: proxy.url, initialUrl: MANAGE_URL });

    expect(await screen.findByText(/^Signing stops on/)).toBeOnTheScreen();
  });

  it('are told when the file is not a PDF', async () => {
    const { documentPicker, fileStore } = await openSendForm();
    documentPicker.nextFile = fileStore.createFile('Notes.pdf', 'application/pdf', 'Plain text');

    await pressButton('Choose a PDF');

    expect(await screen.findByText(/isn’t a PDF/)).toBeOnTheScreen();
  });

  it('withdraw an awaiting document', async () => {
    await renderDocument({ role: 'staff' });
    await pressButton('Withdraw');

    await pressButton('Yes, withdraw');

    expect(await screen.findByText('Withdrawn before signing')).toBeOnTheScreen();
  });
});
