import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { getRequest, pickAttachment, renderRequest } from '../support/requests';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

describe('an alert about another request', () => {
  function waitUntilOpen({ number }) {
    return screen.findByText(new RegExp(`request ${number}$`));
  }

  /** The other request is opened first, since a loading screen would unmount the dialogs by itself. */
  async function renderFirstRequest(overrides) {
    const { staff, request } = await callFactory('createRequest', overrides);
    const { request: otherRequest } = await callFactory('createRequest', overrides);
    const platform = await renderRequest(staff, otherRequest, { apiBaseUrl: proxy.url });
    await waitUntilOpen(otherRequest);
    await pressButton('Back');
    await platform.links.emit(`quadra://requests/${request.id}`);
    await waitUntilOpen(request);
    return { staff, request, otherRequest, platform };
  }

  async function pressOtherAlert({ staff, otherRequest, platform }) {
    const { body } = await callApi(staff, 'GET', '/notifications');
    const { id } = body.items.find(({ refId }) => refId === otherRequest.id);
    await platform.localNotifications.emit({ id, path: `requests/${otherRequest.id}` });
    await waitUntilOpen(otherRequest);
  }

  function getBothRequests({ staff, request, otherRequest }) {
    return Promise.all([getRequest(staff, request), getRequest(staff, otherRequest)]);
  }

  /** A phone shows a modal even when the screen that renders it is hidden. */
  function queryModalText(text) {
    return screen.queryByText(text, { includeHiddenElements: true });
  }

  async function pressAlertDuringUpload() {
    const scenario = await renderFirstRequest({ type: 'certificate' });
    const heldUpload = proxy.holdRequest('POST /uploads');
    await pickAttachment(scenario.platform, 'Transcript.pdf');
    await screen.findByLabelText('Uploading the PDF');
    await pressOtherAlert(scenario);
    const respondToUpload = await heldUpload;
    await respondToUpload(201, await callFactory('createPdfUpload', { userId: scenario.staff.id }));
    await waitFor(() =>
      expect(
        screen.queryByLabelText('Uploading the PDF', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
    return scenario;
  }

  it('during an upload does not offer the PDF on the other request', async () => {
    await pressAlertDuringUpload();

    expect(queryModalText('Send this PDF?')).not.toBeOnTheScreen();
  });

  it('during an upload leaves the PDF with its own request', async () => {
    const scenario = await pressAlertDuringUpload();

    await pressButton('Back');
    await pressButton('Send and keep open');

    await screen.findByRole('button', { name: /^Remove / });
    expect(await getBothRequests(scenario)).toMatchObject([
      { events: [{ kind: 'submitted' }, { kind: 'attached' }] },
      { events: [{ kind: 'submitted' }] },
    ]);
  });

  it.each([
    ['Is the work finished?', 'Mark as done'],
    ['Assign to', 'Assign someone'],
  ])('hides "%s"', async (title, buttonName) => {
    const scenario = await renderFirstRequest({ type: 'taxi', status: 'in_progress' });
    await pressButton(buttonName);
    await screen.findByText(title);

    await pressOtherAlert(scenario);

    expect(queryModalText(title)).not.toBeOnTheScreen();
  });

  it('leaves the finish dialog with its own request', async () => {
    const scenario = await renderFirstRequest({ type: 'taxi', status: 'in_progress' });
    await pressButton('Mark as done');
    await pressOtherAlert(scenario);

    await pressButton('Back');
    await pressButton('Yes, it’s done');

    await waitFor(async () =>
      expect(await getBothRequests(scenario)).toMatchObject([
        { status: 'done' },
        { status: 'in_progress' },
      ]),
    );
  });

  it('leaves the Assign sheet with its own request', async () => {
    const executor = await callFactory('createExecutor', {
      section: 'office',
      displayName: 'Aaron Abel',
    });
    const scenario = await renderFirstRequest({ type: 'guest_pass' });
    await pressButton('Assign someone');
    await pressOtherAlert(scenario);

    await pressButton('Back');
    await pressControl('radio', 'Aaron Abel');

    await waitFor(async () =>
      expect(await getBothRequests(scenario)).toMatchObject([
        { assigneeId: executor.id },
        { assigneeId: null },
      ]),
    );
  });

  it('does not hide the question about a typed comment that a link would discard', async () => {
    const scenario = await renderFirstRequest({ type: 'taxi' });
    await pressButton('Add a comment');
    await fillField('Comment', 'On my way.');
    await pressOtherAlert(scenario);

    await scenario.platform.links.emit('quadra://requests');

    expect(
      await screen.findByText(/^Discard .*\?$/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('a reply to a guest’s report', () => {
  async function replyToReport() {
    const guest = await callFactory('createGuest');
    const { staff, request } = await callFactory('createRequest', {
      author: guest,
      type: 'city_problem',
    });
    await waitUntilPushRegistered(await renderApp({ guest }));
    await callApi(staff, 'POST', `/requests/${request.id}/comments`, { text: 'Which lamp is it?' });
  }

  it('marks the City report tile', async () => {
    await replyToReport();

    expect(await screen.findByRole('button', { name: '1 unread' })).toHaveTextContent(
      /^City report/,
    );
  });

  it('marks the report in the list', async () => {
    await replyToReport();

    await pressButton('City report');

    expect(await screen.findByRole('button', { name: '1 unread' })).toHaveTextContent(/Mill Lane/);
  });

  it('is read once the report is open', async () => {
    await replyToReport();
    await pressButton('1 unread');

    await pressButton(/Mill Lane/);

    await waitFor(() =>
      expect(screen.queryAllByLabelText('1 unread', { includeHiddenElements: true }).length).toBe(
        0,
      ),
    );
  });
});
