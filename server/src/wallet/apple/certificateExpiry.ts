import {addDays} from 'date-fns';
import type {Context} from '../../context';
import type {Job} from '../../jobs/job';

const WARNING_PERIOD_DAYS = 30;

export function logCertificateExpiry({wallets, clock, logger}: Context): void {
  if (!wallets.apple) return;

  const now = clock.now();
  for (const [name, expiresAt] of Object.entries(
    wallets.apple.settings.expiryDates,
  )) {
    if (expiresAt <= now) {
      logger.error(
        {expiresAt},
        `${name} has expired. iPhones cannot add or update cards until it is renewed`,
      );
    } else if (expiresAt <= addDays(now, WARNING_PERIOD_DAYS)) {
      logger.warn(
        {expiresAt},
        `${name} expires within ${WARNING_PERIOD_DAYS} days. Renew it now`,
      );
    }
  }
}

export const certificateExpiryJob: Job = {
  name: 'check-apple-certificates',
  cron: '0 8 * * *',
  run: async context => logCertificateExpiry(context),
};
