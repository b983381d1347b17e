import { getCalendar } from './calendar';
import { pressControl, renderApp } from './renderApp';
import { callFactory } from './testServer';

export const CONFLICT_MESSAGE = 'That time is already booked. Please choose another.';

export async function selectTomorrow() {
  const calendar = await getCalendar();
  return pressControl('radio', calendar.formatDay(calendar.addDays(calendar.getToday(), 1)));
}

export async function selectSlots(firstTime, lastTime) {
  await pressControl('checkbox', firstTime);
  await pressControl('checkbox', lastTime);
}

export async function openTomorrowGrid(proxy, roomId) {
  const user = await callFactory('createOfficeTenant');
  await renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://rooms/${roomId}` });
  await selectTomorrow();
}
