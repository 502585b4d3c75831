import {shiftDay} from '@stampwell/domain';
import {createApiClient} from '../../../support/apiClient';

const REPORT_DAYS = 7;

/** Everything that the API tells the owner with `token`, by path. Links lose their origin. */
export async function readBrand(server, token) {
  const api = createApiClient(server.url, token);
  const bodiesByPath = {};

  async function readPath(path) {
    const {text} = await api.get(path).expect(200);
    bodiesByPath[path] = JSON.parse(text.replaceAll(server.url, ''));
    return bodiesByPath[path];
  }

  for (const path of ['/auth/session', '/staff', '/requests', '/updates'])
    await readPath(path);
  for (const {id, cardNumber} of (await readPath('/customers')).items) {
    await readPath(`/customers/${id}`);
    await readPath(`/cards/${cardNumber}`);
  }
  for (const {id} of (await readPath('/events')).items)
    await readPath(`/events/${id}/tickets`);
  const {day} = await readPath('/summary/today');
  await readPath(`/reports?from=${shiftDay(day, -REPORT_DAYS)}&to=${day}`);
  return bodiesByPath;
}
