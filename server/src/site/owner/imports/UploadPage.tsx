import {
  mdiAccountCheckOutline,
  mdiBarcodeScan,
  mdiEyeOutline,
  mdiFileTableOutline,
} from '@mdi/js';
import {
  formatCount,
  formatDay,
  formatQuantity,
  formatTime,
  IMPORT_RETENTION_HOURS,
  type ImportSummary,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Pill, type PillProps} from '../../components/Pill';
import {FileField} from '../../forms/FileField';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {OwnerLayout} from '../OwnerLayout';
import {buildImportPath} from './paths';

const STATE_PILLS: Record<ImportSummary['state'], PillProps> = {
  previewed: {tone: 'warning', label: 'Not confirmed'},
  running: {tone: 'info', label: 'Importing'},
  done: {tone: 'success', label: 'Done'},
  failed: {tone: 'danger', label: 'Stopped'},
};

interface UploadPageProps {
  actor: Actor;
  imports: ImportSummary[];
  notice?: string;
  form?: FormState;
}

export function UploadPage({actor, imports, notice, form}: UploadPageProps) {
  return (
    <OwnerLayout
      actor={actor}
      section="import"
      title="Import customers"
      description={`Bring your customers over with their ${actor.brand.programType}, gifts and old cards.`}
      notice={notice}>
      <Panel
        title="Upload your file as it is"
        description="An export from Square, Shopify, Loyverse, PassKit, Mailchimp, Google Contacts or Stampwell, or a sheet of your own. Each customer needs a mobile number.">
        <Form action={buildImportPath(actor)} state={form} hasUpload>
          <FileField
            name="file"
            label="Customer file"
            accept=".csv,.tsv,.txt,.xlsx"
            hint={`CSV, TSV or XLSX, up to ${formatCount(MAX_IMPORT_ROWS)} rows and ${MAX_IMPORT_MEGABYTES} MB. Allow a very large file a minute or two.`}
          />
          <div className="actions">
            <Button>Preview</Button>
          </div>
        </Form>
      </Panel>
      {imports.length > 0 && (
        <Panel title="Recent imports">
          <ul className="list">
            {imports.map(
              ({id, state, ready, existing, rejected, createdAt}) => (
                <ListRow
                  key={id}
                  icon={mdiFileTableOutline}
                  title={formatQuantity(ready + existing + rejected, 'row')}
                  detail={`${formatDay(createdAt)}, ${formatTime(createdAt)}`}
                  href={buildImportPath(actor, id)}>
                  <Pill {...STATE_PILLS[state]} />
                </ListRow>
              ),
            )}
          </ul>
        </Panel>
      )}
      <Panel>
        <ul className="list">
          <ListRow
            icon={mdiEyeOutline}
            title="You check it first"
            detail={`Nobody is added until you confirm. A preview that you leave is deleted after ${IMPORT_RETENTION_HOURS} hours.`}
          />
          <ListRow
            icon={mdiAccountCheckOutline}
            title="Nobody is added twice"
            detail="People who are already your customers are left as they are."
          />
          <ListRow
            icon={mdiBarcodeScan}
            title="Old cards keep working"
            detail="If the file has their codes, the counter scans the old card and offers the new one."
          />
        </ul>
      </Panel>
    </OwnerLayout>
  );
}
