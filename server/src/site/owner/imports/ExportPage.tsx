import {mdiTrayArrowDown} from '@mdi/js';
import type {Actor} from '../../../features/auth/actor';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {EMPTY_FORM, FormContext, type FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {buildBrandPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';

interface ExportPageProps {
  actor: Actor;
  form?: FormState;
}

export function ExportPage({actor, form = EMPTY_FORM}: ExportPageProps) {
  const brandId = actor.brand.id;
  return (
    <OwnerLayout
      actor={actor}
      section="export"
      title="Export"
      description="Your data is yours. Each file is a CSV that opens in any spreadsheet.">
      <Panel
        title="Customers"
        description="Everyone’s details, balance, gifts, visits, spend, consent and card link.">
        <Notice tone="warning">
          A card link opens that customer’s card. Keep the file private, and
          send each person only their own.
        </Notice>
        <div className="actions">
          <LinkButton
            variant="primary"
            icon={mdiTrayArrowDown}
            href={buildBrandPath(brandId, 'export', 'customers.csv')}>
            Download customers
          </LinkButton>
        </div>
      </Panel>
      <Panel
        title="Transactions"
        description="Every bill, stamp, hand-over and correction. Leave the dates empty to get them all.">
        <form
          action={buildBrandPath(brandId, 'export', 'transactions.csv')}
          className="stack">
          <FormContext value={form}>
            <div className="field-row narrow">
              <TextField name="from" label="First day" type="date" isOptional />
              <TextField name="to" label="Last day" type="date" isOptional />
            </div>
          </FormContext>
          <div className="actions">
            <Button icon={mdiTrayArrowDown}>Download transactions</Button>
          </div>
        </form>
      </Panel>
      <Panel
        title="Guest lists"
        description="Each event’s page has a button that exports its guests.">
        <div className="actions">
          <LinkButton href={buildBrandPath(brandId, 'events')}>
            Go to events
          </LinkButton>
        </div>
      </Panel>
    </OwnerLayout>
  );
}
