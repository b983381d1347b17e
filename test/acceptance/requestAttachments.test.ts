import { screen } from '@testing-library/react-native';
import { waitUntilPushRegistered } from '../support/push';
import { pressButton } from '../support/renderApp';
import { getRequest, pickAttachment, renderRequest } from '../support/requests';
import { callApi, callFactory } from '../support/testServer';

async function uploadCertificate() {
  const author = await callFactory('createParent', { displayName: 'Amira Haddad' });
  const { staff, request } = await callFactory('createRequest', { author, type: 'certificate' });
  await pickAttachment(await renderRequest(staff, request), 'Enrolment.pdf');
  return { author, request };
}

it('shows the file and the recipient before it sends a PDF', async () => {
  await uploadCertificate();

  const sheet = await screen.findByLabelText('Send this PDF?');

  expect(sheet).toHaveTextContent(/Enrolment\.pdf.*Amira Haddad.*Mia Novak/);
});

it('attaches a PDF after the confirmation', async () => {
  await uploadCertificate();

  await pressButton('Send and keep open');

  expect(await screen.findByRole('button', { name: 'Enrolment' })).toBeOnTheScreen();
});

it('finishes a new request with the same confirmation', async () => {
  const { author, request } = await uploadCertificate();

  await pressButton('Send and finish');

  await screen.findByRole('button', { name: 'Enrolment' });
  expect((await getRequest(author, request)).status).toBe('done');
});

it('attaches nothing when the confirmation is closed', async () => {
  const { author, request } = await uploadCertificate();

  await pressButton('Close');

  expect((await getRequest(author, request)).events).toMatchObject([{ kind: 'submitted' }]);
});

it('lets staff remove a PDF', async () => {
  const { staff, request } = await callFactory('createAttachedRequest');
  await renderRequest(staff, request);

  await pressButton('Remove Certificate of enrolment');
  await pressButton('Yes, remove');

  expect(await screen.findByText('A document was taken back')).toBeOnTheScreen();
});

it('removes the PDF from the author’s open request', async () => {
  const { author, staff, request, attachmentUrl } = await callFactory('createAttachedRequest');
  await waitUntilPushRegistered(await renderRequest(author, request));
  await screen.findByText('Certificate of enrolment');

  await callApi(staff, 'DELETE', attachmentUrl);

  await screen.findByText('A document was taken back');
  expect(screen.queryByText('Certificate of enrolment')).not.toBeOnTheScreen();
});
