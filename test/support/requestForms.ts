import { screen } from '@testing-library/react-native';
import { getCalendar } from './calendar';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';
import { callApi, callFactory } from './testServer';

export async function renderForm(proxy, section, type) {
  const user = await callFactory('createAuthor', { section });
  const initialUrl = `quadra://requests/new/${section}/${type}`;
  const platform = await renderApp({ user, initialUrl, apiBaseUrl: proxy.url });
  return { user, platform, calendar: await getCalendar() };
}

/** Presses the day `dayCount` days ahead, which is in the visible month or the next one. */
export async function pressDay(calendar, dayCount) {
  const name = calendar.formatDate(calendar.addDays(calendar.getToday(), dayCount));
  await screen.findByRole('button', { name: 'Next month' });
  if (!screen.queryByLabelText(name)) {
    await pressButton('Next month');
  }
  await pressControl('radio', name);
}

/** Sets the time field that has `label` to the full `hour`, `dayCount` days ahead. */
export async function chooseTime(calendar, label, { dayCount, hour }) {
  await pressButton(new RegExp(`^${label} date: `));
  await pressDay(calendar, dayCount);
  await pressButton(new RegExp(`^${label} time: `));
  await pressControl('radio', hour);
  await pressButton(`Set ${hour}:00`);
}

export async function fillCityReport(text = 'The street lamp is out.') {
  await pressControl('radio', 'Street lighting');
  await fillField('Description', text);
  await fillField('Place', 'Mill Lane');
}

/** Presses a form's submit button, and waits until the server has the request. */
export async function sendForm(submitLabel) {
  await pressButton(submitLabel);
  await screen.findByText(/^Sent\. /);
}

/** Newest first. */
export async function listOwnRequests(user) {
  const { body } = await callApi(user, 'GET', '/requests');
  return body.items;
}
