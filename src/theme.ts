import {palette} from '@stampwell/domain';

export const colors = {
  ...palette,
  pageTransparent: `${palette.page}00`,
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E6DDF7',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.25)',
  accentSoft: '#D3C4FB',
  amber: '#FFB627',
  highlight: '#FFE14D',
  divider: '#E9EBF1',
  viewfinder: '#1B1622',
  backdrop: 'rgba(27, 22, 34, 0.6)',
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  accent: {color: 'accent', tint: 'accentTint'},
  success: {color: 'success', tint: 'successTint'},
  warning: {color: 'warning', tint: 'warningTint'},
  danger: {color: 'danger', tint: 'dangerTint'},
  neutral: {color: 'textMuted', tint: 'divider'},
} as const satisfies Record<string, {color: ColorName; tint: ColorName}>;
export type Tone = keyof typeof tones;

export const fontFamilies = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

/** The width of a Nunito digit, as a fraction of the font size. */
export const DIGIT_WIDTH_RATIO = 0.6;

export const typography = {
  display: {fontFamily: fontFamilies.extraBold, fontSize: 40, lineHeight: 52},
  headline: {fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 34},
  title: {fontFamily: fontFamilies.extraBold, fontSize: 21, lineHeight: 28},
  subtitle: {fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24},
  bodyBold: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22},
  captionBold: {fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20},
  /** Tab labels, badges and chart axes. */
  micro: {fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16},
} as const;
export type TextVariant = keyof typeof typography;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {control: 12, card: 16, sheet: 24, round: 999} as const;

export const sizes = {
  control: 56,
  touchTarget: 44,
  header: 72,
  /** The tab bar floats `tabBarMargin` above the bottom safe area. */
  tabBar: 64,
  tabBarMargin: 8,
  /** Sheets and dialogs stop growing here on a tablet. */
  maxOverlayWidth: 520,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(34, 27, 46, 0.07)',
  floating: '0 6px 24px rgba(34, 27, 46, 0.2)',
} as const;

/** Reanimated CSS animations that play when an `Animated.View` mounts. */
export const entrances = {
  fade: {animationName: {from: {opacity: 0}}, animationDuration: 150},
  slideUp: {
    animationName: {
      from: {transform: [{translateY: 120}]},
      to: {transform: [{translateY: 0}]},
    },
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
  slideDown: {
    animationName: {
      from: {transform: [{translateY: -44}]},
      to: {transform: [{translateY: 0}]},
    },
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
  scaleUp: {
    animationName: {
      from: {transform: [{scale: 0.6}]},
      '60%': {transform: [{scale: 1.12}]},
      to: {transform: [{scale: 1}]},
    },
    animationDuration: 320,
  },
} as const;
