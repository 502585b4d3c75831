import type {AsyncTask} from '../../hooks/useAsyncTask';
import {Notice} from '../ui/Notice';

interface TaskErrorProps {
  task: AsyncTask;
}

/** Says why a `useAsyncTask` failed. */
export function TaskError({task}: TaskErrorProps) {
  return task.errorMessage ? (
    <Notice tone="danger" title={task.errorMessage} />
  ) : null;
}
