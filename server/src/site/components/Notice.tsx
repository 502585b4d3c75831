import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type {ReactNode} from 'react';
import {Icon} from './Icon';

const TONE_ICONS = {
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

export type Tone = keyof typeof TONE_ICONS;

interface NoticeProps {
  tone: Tone;
  children: ReactNode;
}

export function Notice({tone, children}: NoticeProps) {
  return (
    <div
      className={`notice tone-${tone}`}
      role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon path={TONE_ICONS[tone]} />
      <div>{children}</div>
    </div>
  );
}
