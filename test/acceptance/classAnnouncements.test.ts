import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { renderAsManager } from '../support/billing';
import { pressAndLoseResponse } from '../support/lostResponse';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function createAnnouncedClass() {
  const group = await callFactory('createClassThread');
  const draft = { authorId: group.mentor.id, classIds: [group.schoolClass.id] };
  const { id } = await callFactory('createClassAnnouncement', draft);
  return { ...group, path: `news/${id}` };
}

async function fillAnnouncement() {
  await fillField('Headline', 'Forest day');
  await fillField('Text', 'Bring boots.');
}

async function startAsMentor() {
  const { mentor, schoolClass } = await callFactory('createClassThread');
  const initialUrl = 'quadra://sections/school/news';
  await renderApp({ user: mentor, apiBaseUrl: proxy.url, initialUrl });
  await pressButton('New announcement');
  await fillAnnouncement();
  return schoolClass;
}

it("publishes a mentor's announcement to their only class", async () => {
  const schoolClass = await startAsMentor();

  await pressButton('Publish and notify');

  expect(await screen.findByText(`For ${schoolClass.name} · Just now`)).toBeOnTheScreen();
});

it('tells a mentor without a class why they cannot publish', async () => {
  const mentor = await callFactory('createMember');

  await renderApp({ user: mentor, initialUrl: 'quadra://sections/school/news' });

  expect(await screen.findByText(/^You have no class yet/)).toBeOnTheScreen();
});

it('says what was published when the text changes after a lost response', async () => {
  const schoolClass = await startAsMentor();
  await pressAndLoseResponse(proxy, 'Publish and notify', 'POST /news');

  await fillField('Headline', 'Forest week');
  await pressButton('Publish and notify');

  expect(
    await screen.findByText(new RegExp(`“Forest day” was published for ${schoolClass.name}`)),
  ).toBeOnTheScreen();
});

it('does not publish to chosen classes while none is chosen', async () => {
  await renderAsManager('staff/school/news/new');
  await fillAnnouncement();
  await pressControl('radio', /^To chosen classes/);

  await pressButton('Publish and notify');

  expect(await screen.findByText('Some details above need another look.')).toBeOnTheScreen();
});

it('counts a parent who opens the announcement', async () => {
  const { mentor, parent, path } = await createAnnouncedClass();

  await renderApp({ user: parent, initialUrl: `quadra://${path}` });

  await waitFor(async () => {
    const response = await callApi(mentor, 'GET', `/${path}/readership`);
    expect(response.body.readCount).toBe(1);
  });
});

it('reminds those who have not read it', async () => {
  const { mentor, parent, path } = await createAnnouncedClass();
  await callApi(parent, 'POST', `/${path}/read`);
  await renderApp({ user: mentor, initialUrl: `quadra://${path}` });
  await screen.findByText('Read by 1 of 2 people');

  await pressButton('Remind 1 person');
  await pressButton('Yes, remind');

  expect(await screen.findByText(/^Reminded today/)).toBeOnTheScreen();
});
