import {
  formatQuantity,
  type ImportDetail,
  type ImportNote,
} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {OwnerLayout} from '../OwnerLayout';
import {ColumnPanel} from './ColumnPanel';
import {Figures} from './Figures';
import {buildImportPath} from './paths';
import {ProblemPanel} from './ProblemPanel';
import {QuestionPanel} from './QuestionPanel';
import {SampleTable} from './SampleTable';

function describeRows({row, rowCount}: ImportNote): string {
  return rowCount === 1
    ? `Row ${row}`
    : `Row ${row} and ${formatQuantity(rowCount - 1, 'other')}`;
}

function hasField(
  {columns}: ImportDetail,
  field: 'mobile' | 'balance',
): boolean {
  return columns.some(column => column.field === field);
}

/** Why the import cannot be confirmed yet, if it cannot. */
function findBlockingReason(detail: ImportDetail): string | undefined {
  if (!hasField(detail, 'mobile'))
    return 'Choose below which column holds the mobile numbers.';
  if (detail.questions.some(({answer}) => !answer))
    return 'We need your answer below before we can import.';
  return detail.ready === 0 ? 'There is nobody new to import.' : undefined;
}

export interface PreviewPageProps {
  actor: Actor;
  detail: ImportDetail;
  notice?: string;
  form?: FormState;
}

export function PreviewPage({actor, detail, notice, form}: PreviewPageProps) {
  const path = buildImportPath(actor, detail.id);
  const blockingReason = findBlockingReason(detail);
  return (
    <OwnerLayout
      actor={actor}
      section="import"
      title="Check your import"
      description="Nobody has been added yet."
      notice={notice}>
      {form?.message && <Notice tone="danger">{form.message}</Notice>}
      <Panel>
        <Figures
          countsByLabel={{
            Ready: detail.ready,
            Existing: detail.existing,
            Problems: detail.rejected,
          }}
        />
        {blockingReason && <Notice tone="warning">{blockingReason}</Notice>}
        {!blockingReason && !hasField(detail, 'balance') && (
          <Notice tone="warning">
            No column is matched to {actor.brand.programType}, so everyone
            starts at 0. If the file has them, choose the column below.
          </Notice>
        )}
        {detail.fileNote && <Notice tone="info">{detail.fileNote}</Notice>}
        {detail.notes.map(note => (
          <Notice key={note.message} tone="info">
            {note.message} {describeRows(note)}.
          </Notice>
        ))}
        <Form action={`${path}/commit`} className="actions">
          {!blockingReason && (
            <Button>Import {formatQuantity(detail.ready, 'customer')}</Button>
          )}
          <Button variant="secondary" formAction={`${path}/discard`}>
            Discard
          </Button>
        </Form>
      </Panel>
      <QuestionPanel action={path} questions={detail.questions} />
      {detail.sample.length > 0 && (
        <Panel
          title="Sample"
          description="The first customers, as they will be stored.">
          <SampleTable sample={detail.sample} brand={actor.brand} />
        </Panel>
      )}
      {hasField(detail, 'mobile') && (
        <ProblemPanel actor={actor} detail={detail} />
      )}
      <ColumnPanel action={path} columns={detail.columns} form={form} />
    </OwnerLayout>
  );
}
