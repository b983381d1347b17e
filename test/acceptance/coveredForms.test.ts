import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { getCalendar } from '../support/calendar';
import { waitUntilElementCount } from '../support/elementCount';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { selectTomorrow } from '../support/rooms';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

function renderPath(user, path) {
  return renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
}

/** Opens an article while `request` is pending, and waits until the response has closed the form. */
async function submitUnderArticle(platform, { buttonName, request, createResponse }) {
  const article = await callFactory('createArticle');
  const heldRequest = proxy.holdRequest(request);
  await pressButton(buttonName);
  const sendResponse = await heldRequest;
  await platform.links.emit(`quadra://articles/${article.id}`);
  await screen.findByText(article.body);
  await sendResponse(200, await createResponse());
  await waitUntilElementCount(
    () => screen.queryAllByLabelText(buttonName, { includeHiddenElements: true }),
    0,
  );
  return article;
}

describe('a save that finishes after a link has opened another screen', () => {
  it('closes the form, so that Back does not offer a second submission', async () => {
    const staff = await callFactory('createMember', { role: 'staff' });
    const platform = await renderPath(staff, 'staff/school/news');
    await pressButton('New post');
    await fillField('Headline', 'Power test');
    await fillField('Text', 'Lifts will not run.');
    await submitUnderArticle(platform, {
      buttonName: 'Publish',
      request: 'POST /news',
      createResponse: () => callFactory('createNewsItem'),
    });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'New post' })).toBeOnTheScreen();
  });

  it('keeps that screen open after a name change', async () => {
    const user = await callFactory('createUser');
    const platform = await renderPath(user, 'settings/name');

    const article = await submitUnderArticle(platform, {
      buttonName: 'Save',
      request: 'PATCH /me',
      createResponse: async () => (await callApi(user, 'GET', '/me')).body,
    });

    expect(screen.getByText(article.body)).toBeOnTheScreen();
  });

  it('keeps that screen open after a booking', async () => {
    const room = await callFactory('createRoom', { openFrom: '09:00', openTo: '24:00' });
    const tenant = await callFactory('createOfficeTenant');
    const calendar = await getCalendar();
    const date = calendar.addDays(calendar.getToday(), 1);
    const booking = {
      roomId: room.id,
      start: calendar.toTimestamp(date, '09:00'),
      end: calendar.toTimestamp(date, '09:30'),
    };
    const platform = await renderPath(tenant, `rooms/${room.id}`);
    await selectTomorrow();
    await pressControl('checkbox', '09:00');

    const article = await submitUnderArticle(platform, {
      buttonName: 'Confirm booking',
      request: 'POST /bookings',
      createResponse: async () => (await callApi(tenant, 'POST', '/bookings', booking)).body,
    });

    expect(screen.getByText(article.body)).toBeOnTheScreen();
  });
});
