import type {IconName} from '../../../components/ui/Icon';

/** `emphasis` colours the icon and the button label, which sit on white. */
export const RESULT_TONES = {
  success: {
    background: 'success',
    foreground: 'onPrimary',
    emphasis: 'success',
    haptic: 'success',
  },
  warning: {
    background: 'amber',
    foreground: 'text',
    emphasis: 'warning',
    haptic: 'warning',
  },
  danger: {
    background: 'danger',
    foreground: 'onPrimary',
    emphasis: 'danger',
    haptic: 'error',
  },
  neutral: {
    background: 'textMuted',
    foreground: 'onPrimary',
    emphasis: 'text',
    haptic: 'selection',
  },
} as const;

export interface ResultSummary {
  tone: keyof typeof RESULT_TONES;
  icon: IconName;
  title: string;
  detail?: string;
  /** A fact that must not be missed. */
  highlight?: string;
  isCelebration?: boolean;
}
