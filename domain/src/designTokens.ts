/** The palette shared by the phone app and the website. */
export const palette = {
  primary: '#340E5C',
  accent: '#6D2EF0',
  accentTint: '#EFE9FE',
  page: '#F5F6FB',
  card: '#FFFFFF',
  border: '#D0D4DC',
  text: '#221B2E',
  textMuted: '#5F6475',
  success: '#0D7A3E',
  successTint: '#DFF5E7',
  warning: '#8A5200',
  warningTint: '#FFF1D6',
  danger: '#C22838',
  dangerTint: '#FDE7E9',
} as const;
