import {
  formatCount,
  formatQuantity,
  IMPORT_RETENTION_HOURS,
  type ImportDetail,
} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {buildBrandPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';
import {Figures} from './Figures';
import {buildImportPath} from './paths';
import {ProblemPanel} from './ProblemPanel';

const TITLES = {
  running: 'Importing…',
  done: 'Import finished',
  failed: 'The import stopped',
};

interface ProgressPageProps {
  actor: Actor;
  detail: ImportDetail;
  state: keyof typeof TITLES;
  form?: FormState;
}

export function ProgressPage({actor, detail, state, form}: ProgressPageProps) {
  const {id, ready, imported, existing, rejected} = detail;
  return (
    <OwnerLayout actor={actor} section="import" title={TITLES[state]}>
      <Panel>
        <Figures
          countsByLabel={{
            Added: imported,
            Existing: existing,
            Problems: rejected,
          }}
        />
        {state !== 'done' && (
          <progress
            aria-label="Customers added"
            value={imported}
            max={Math.max(ready, 1)}
          />
        )}
        {state === 'running' && (
          <p className="muted">
            {formatCount(imported)} of {formatQuantity(ready, 'customer')}{' '}
            added. You can close this page: the import carries on.
          </p>
        )}
        {state === 'failed' && (
          <Form action={buildImportPath(actor, id, 'commit')} state={form}>
            <Notice tone="warning">
              The customers added so far are saved. Carry on to add the rest;
              nobody is added twice.
            </Notice>
            <div className="actions">
              <Button>Carry on</Button>
            </div>
          </Form>
        )}
        {state === 'done' && (
          <>
            <Notice tone="success">
              The counter now finds these customers by their mobile or old card.
              Your file has been deleted
              {rejected > 0 &&
                `, apart from the rows below, which we keep for ${IMPORT_RETENTION_HOURS} hours`}
              .
            </Notice>
            <p className="muted">
              We have sent them no message. To send everyone their new card,
              export your customers: the file has each one’s card link.
            </p>
            <div className="actions">
              <LinkButton
                variant="primary"
                href={buildBrandPath(actor.brand.id, 'export')}>
                Get the card links
              </LinkButton>
              <LinkButton href={buildImportPath(actor)}>
                Import another file
              </LinkButton>
            </div>
          </>
        )}
      </Panel>
      {state !== 'running' && <ProblemPanel actor={actor} detail={detail} />}
    </OwnerLayout>
  );
}
