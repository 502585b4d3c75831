import {TaskError} from '../../../components/common/TaskError';
import {Dialog} from '../../../components/ui/Dialog';
import {useAsyncTask} from '../../../hooks/useAsyncTask';

interface ConfirmChangeDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** If it rejects, the dialog stays open and shows why. */
  applyChange(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmChangeDialog({
  applyChange,
  onClose,
  ...textProps
}: ConfirmChangeDialogProps) {
  const task = useAsyncTask();
  return (
    <Dialog
      {...textProps}
      isVisible
      isDestructive
      isPending={task.isPending}
      onConfirm={() => task.run(() => applyChange().then(onClose))}
      onCancel={onClose}>
      <TaskError task={task} />
    </Dialog>
  );
}
