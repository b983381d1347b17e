import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { getRequest, renderRequest } from '../support/requests';
import { callApi, callFactory } from '../support/testServer';

const POSITION = { lat: 52.431, lon: 13.532 };

describe('the author', () => {
  const proxy = setUpApiProxy();

  it('shares the pass that appears when staff accept', async () => {
    const { author, staff, request } = await callFactory('createRequest');
    const platform = await renderRequest(author, request);
    await screen.findByText('New');
    await waitUntilPushRegistered(platform);
    const { body } = await callApi(staff, 'POST', `/requests/${request.id}/accept`);

    await pressButton('Share pass');

    await waitFor(() => expect(platform.textSharing.sharedTexts[0]).toContain(body.pass.code));
  });

  it('reads a pass offline that was never opened', async () => {
    const { author, request } = await callFactory('createRequest', { status: 'accepted' });
    const platform = await renderApp({ user: author, apiBaseUrl: proxy.url });
    await waitUntilCached(author, '["requests","detail"');
    await waitUntilCached(author, '["requests","own"');
    proxy.isReachable = false;
    await restartApp(platform, { apiBaseUrl: proxy.url });

    await pressControl('tab', 'Requests');
    await pressButton('Car pass');

    expect(await screen.findByText(request.pass.code)).toBeOnTheScreen();
  });

  it('sees in the list that a pass was revoked', async () => {
    const { author, staff, request } = await callFactory('createRequest', { status: 'accepted' });
    await callApi(staff, 'POST', `/requests/${request.id}/revoke-pass`);

    await renderApp({ user: author, initialUrl: 'quadra://requests' });

    expect(await screen.findByText('Pass revoked')).toBeOnTheScreen();
  });

  it.each(['requests/:id/reject', 'passes/check'])('is denied access to %s', async path => {
    const { author, request } = await callFactory('createRequest');

    await renderApp({ user: author, initialUrl: `quadra://${path.replace(':id', request.id)}` });

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
  });

  it('is offered no retry when the server forbids the staff queue', async () => {
    const { author, request } = await callFactory('createRequest');

    await renderApp({ user: author, initialUrl: `quadra://staff/${request.section}/requests` });

    expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  it('adds a comment', async () => {
    const { author, request } = await callFactory('createRequest');
    await renderRequest(author, request);

    await pressButton('Add a comment');
    await fillField('Comment', 'It is a blue van.');
    await pressButton('Send comment');

    await screen.findByText('Submitted');
    expect(await screen.findByText('It is a blue van.')).toBeOnTheScreen();
  });

  async function sendCommentWithLostResponse(text) {
    const { author, request } = await callFactory('createRequest');
    const platform = await renderRequest(author, request, { apiBaseUrl: proxy.url });
    await pressButton('Add a comment');
    await fillField('Comment', text);
    void proxy.disconnectBeforeResponse(`POST /requests/${request.id}/comments`);
    await pressButton('Send comment');
    await screen.findByText(/can’t tell whether this went through/);
    await setOnline(platform, proxy, true);
    return { author, request };
  }

  it('adds a comment once when it is sent again after a lost response', async () => {
    const { author, request } = await sendCommentWithLostResponse('It is a blue van.');

    await pressButton('Send comment');

    await screen.findByText('Submitted');
    expect((await getRequest(author, request)).events).toMatchObject([
      { kind: 'submitted' },
      { kind: 'commented' },
    ]);
  });

  it('is told which comment was saved when it is edited after a lost response', async () => {
    await sendCommentWithLostResponse('It is a blue van.');

    await fillField('Comment', 'It is a red van.');
    await pressButton('Send comment');

    expect(await screen.findByText(/^Your comment: “It is a blue van.”/)).toBeOnTheScreen();
  });

  it('sees the age of the assignee’s position', async () => {
    const { author, executor, request } = await callFactory('createJob', { status: 'in_progress' });
    await callApi(executor, 'PUT', `/requests/${request.id}/position`, POSITION);

    await renderRequest(author, request);

    expect(await screen.findByText('Position updated just now')).toBeOnTheScreen();
  });
});

it.each([
  ['author', 'Cancel request'],
  ['staff', 'Reject'],
])('warns the %s that "%s" deletes the photo of a city report', async (role, buttonName) => {
  const author = await callFactory('createUser');
  const { url } = await callFactory('createPhotoUpload', { userId: author.id });
  const report = await callFactory('createRequest', {
    author,
    type: 'city_problem',
    photos: [url],
  });
  await renderRequest(report[role], report.request);

  await pressButton(buttonName);

  expect(await screen.findByText(/The report’s photo will be deleted\.$/)).toBeOnTheScreen();
});

describe('staff', () => {
  it('find a request by status and type in the queue', async () => {
    const overrides = { type: 'benefit', status: 'in_progress', fields: { kind: 'scholarship' } };
    const { staff, request } = await callFactory('createRequest', overrides);
    await callFactory('createRequest', { type: 'certificate', status: 'in_progress' });
    await renderApp({ user: staff, initialUrl: 'quadra://staff/school/requests' });

    await pressControl('radio', 'In progress');
    await pressControl('radio', 'Benefit');

    expect(await screen.findByText(`No. ${request.number}`)).toBeOnTheScreen();
    expect(screen.queryByText('Proof of enrolment')).not.toBeOnTheScreen();
  });

  it('assign a request', async () => {
    const { staff, request } = await callFactory('createRequest', { type: 'guest_pass' });
    const displayName = `Aaron ${request.number}`;
    await callFactory('createExecutor', { section: 'office', displayName });
    await renderRequest(staff, request);

    await pressButton('Assign someone');
    await pressControl('radio', displayName);

    expect(await screen.findByRole('button', { name: displayName })).toBeOnTheScreen();
  });

  it('are asked before the work starts, since Start work replaces Accept', async () => {
    const { staff, request } = await callFactory('createRequest', { type: 'problem' });
    await renderRequest(staff, request);
    await pressButton('Accept');

    await pressButton('Start work');

    await screen.findByText('Start the work now?');
    expect((await getRequest(staff, request)).status).toBe('accepted');
  });

  it('are offered no further step for an issued pass', async () => {
    const { staff, request } = await callFactory('createRequest', { status: 'accepted' });

    await renderRequest(staff, request);

    await screen.findByText(request.pass.code);
    expect(screen.queryByRole('button', { name: 'Start work' })).not.toBeOnTheScreen();
  });

  it('reject a request with a reason', async () => {
    const { staff, request } = await callFactory('createRequest');
    await renderRequest(staff, request);

    await pressButton('Reject');
    await fillField('Reason', 'The car park is closed.');
    await pressButton('Reject this request');

    expect(await screen.findByText('The car park is closed.')).toBeOnTheScreen();
  });
});

describe('an executor', () => {
  it('is told why a new job cannot be started', async () => {
    const { executor, request } = await callFactory('createJob', { status: 'new' });

    await renderRequest(executor, request);

    expect(await screen.findByText(/once staff accept this request/)).toBeOnTheScreen();
  });

  it('sees the address of a cleaning job', async () => {
    const property = await callFactory('createProperty');
    const author = await callFactory('createTenant', { propertyId: property.id });
    const { executor, request } = await callFactory('createJob', { author, type: 'cleaning' });

    await renderRequest(executor, request);

    expect(await screen.findByText(property.label)).toBeOnTheScreen();
  });
});
