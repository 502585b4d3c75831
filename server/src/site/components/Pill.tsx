import type {Tone} from './Notice';

export interface PillProps {
  tone: Tone;
  label: string;
}

export function Pill({tone, label}: PillProps) {
  return <span className={`pill tone-${tone}`}>{label}</span>;
}
