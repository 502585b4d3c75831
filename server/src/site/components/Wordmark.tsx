import {STAMP_ICON_PATH} from '../assets/stampIcon';
import {Icon} from './Icon';

interface WordmarkProps {
  href: string;
}

export function Wordmark({href}: WordmarkProps) {
  return (
    <a className="wordmark" href={href}>
      <Icon path={STAMP_ICON_PATH} />
      Stampwell
    </a>
  );
}
