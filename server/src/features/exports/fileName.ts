import type {Brand} from '@stampwell/domain';
import {kebabCase} from 'es-toolkit';
import {getLocalDay} from '../../brandTime';
import type {Context} from '../../context';

/** "marigold-coffee-customers-2027-01-08.csv". */
export function buildFileName(
  {clock}: Context,
  brand: Brand,
  subject: string,
): string {
  const today = getLocalDay(clock.now(), brand.timeZone);
  return `${kebabCase(`${brand.name} ${subject}`)}-${today}.csv`;
}
