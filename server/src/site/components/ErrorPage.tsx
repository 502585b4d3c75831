import {mdiAlertCircleOutline} from '@mdi/js';
import type {Refusal, RefusalCode} from '@stampwell/domain';
import type {FormValues} from '../forms/formState';
import {SIGN_IN_PATH} from '../paths';
import {Button} from './Button';
import {CenteredLayout} from './CenteredLayout';
import {EmptyState} from './EmptyState';
import {LinkButton} from './LinkButton';

const TITLES: Partial<Record<RefusalCode, string>> = {
  not_found: 'Page not found',
  unauthorized: 'You are signed out',
  forbidden: 'Not allowed',
  rate_limited: 'One moment, please',
  unavailable: 'Back shortly',
};

interface ErrorPageProps {
  refusal: Refusal;
  /** The values of a failed post, which the page offers to send again. */
  retryValues?: FormValues;
}

export function ErrorPage({refusal, retryValues}: ErrorPageProps) {
  const title = TITLES[refusal.code] ?? 'That did not work';
  return (
    <CenteredLayout title={title}>
      <EmptyState icon={mdiAlertCircleOutline} title={title} headingTag="h1">
        {refusal.message}
        {retryValues && ' What you typed is kept on this page.'}
      </EmptyState>
      {refusal.code === 'unauthorized' && (
        <LinkButton href={SIGN_IN_PATH} target="_blank">
          Sign in, in a new tab
        </LinkButton>
      )}
      {retryValues ? (
        <form method="post" className="stack">
          {Object.entries(retryValues).map(([name, value]) => (
            <input key={name} type="hidden" name={name} value={value} />
          ))}
          <Button>Try again</Button>
        </form>
      ) : (
        <LinkButton href="/">Go to the home page</LinkButton>
      )}
    </CenteredLayout>
  );
}
