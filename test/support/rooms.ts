import { getCalendar } from './calendar';
import { pressControl } from './renderApp';

export async function selectTomorrow() {
  const calendar = await getCalendar();
  return pressControl('radio', calendar.formatDay(calendar.addDays(calendar.getToday(), 1)));
}
