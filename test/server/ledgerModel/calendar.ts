// The model's own date arithmetic, so that it shares none with the server.

/** A half-hour offset, with a daylight-saving change three days after START_TIME. */
export const TIME_ZONE = 'Australia/Adelaide';
export const START_TIME = Date.parse('2027-04-01T09:00:00+10:30');
export const DAY_MS = 24 * 3600 * 1000;

/** The Swedish locale formats as YYYY-MM-DD HH:MM. */
const wallClockFormat = new Intl.DateTimeFormat('sv', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

export function getDay(time) {
  return wallClockFormat.format(time).slice(0, 10);
}

export function getHour(time) {
  return Number(wallClockFormat.format(time).slice(11, 13));
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function getNoon(day) {
  return ['+09:30', '+10:30']
    .map(offset => Date.parse(`${day}T12:00${offset}`))
    .find(time => getHour(time) === 12);
}
