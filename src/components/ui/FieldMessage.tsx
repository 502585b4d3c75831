import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({error, hint}: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <AppText role="alert" variant="captionBold" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}
