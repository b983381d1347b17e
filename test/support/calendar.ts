import { DistrictCalendar } from '../../src/utils/dates';
import { callApi } from './testServer';

export async function getCalendar() {
  const { body: config } = await callApi({}, 'GET', '/config');
  return new DistrictCalendar(config.timeZone);
}
