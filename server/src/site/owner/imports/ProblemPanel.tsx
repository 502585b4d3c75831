import {mdiTrayArrowDown} from '@mdi/js';
import {formatCount, type ImportDetail} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {LinkButton} from '../../components/LinkButton';
import {Panel} from '../../components/Panel';
import {buildImportPath} from './paths';

const SHOWN_PROBLEM_COUNT = 20;

interface ProblemPanelProps {
  actor: Actor;
  detail: ImportDetail;
}

export function ProblemPanel({actor, detail}: ProblemPanelProps) {
  const problems = detail.problems.slice(0, SHOWN_PROBLEM_COUNT);
  if (problems.length === 0) return null;
  return (
    <Panel
      title="Rows with a problem"
      description="These are left out. Download them, correct them and upload that file.">
      <table className="problem-table">
        <thead>
          <tr>
            <th scope="col">Row</th>
            <th scope="col">Problem</th>
          </tr>
        </thead>
        <tbody>
          {problems.map(({row, message}) => (
            <tr key={row}>
              <td>{row}</td>
              <td>{message}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {detail.rejected > SHOWN_PROBLEM_COUNT && (
        <p className="muted">
          The download has all {formatCount(detail.rejected)}, each with its
          problem.
        </p>
      )}
      <div className="actions">
        <LinkButton
          icon={mdiTrayArrowDown}
          href={buildImportPath(actor, detail.id, 'rejected.csv')}>
          Download these rows
        </LinkButton>
      </div>
    </Panel>
  );
}
