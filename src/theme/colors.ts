const gradientColors = {
  gradientStart: '#0670d9',
  gradientMiddle: '#4a45dc',
  gradientEnd: '#8a10cc',
  onGradient: '#ffffff',
  /** Ring tracks and dividers on the gradient. */
  gradientTrack: '#ffffff40',
  /** Pills and messages on the gradient. */
  gradientScrim: '#14042b4d',
  gradientButton: '#22063f',
};

export const lightColors = {
  ...gradientColors,
  primary: '#8a1fd6',
  onPrimary: '#ffffff',
  primaryContainer: '#eedcff',
  onPrimaryContainer: '#2f0a52',
  secondaryContainer: '#eedcff',
  onSecondaryContainer: '#2f0a52',
  tertiary: '#0a5fbd',
  onTertiary: '#ffffff',
  background: '#fffbfe',
  surface: '#fffbfe',
  surfaceVariant: '#f4f1f7',
  /** A control that sits on `surfaceVariant`. */
  surfaceRaised: '#ffffff',
  onSurface: '#1d1a22',
  onSurfaceVariant: '#5f5a68',
  outline: '#857f8e',
  outlineVariant: '#dcd7e2',
  inverseSurface: '#2f2b35',
  inverseOnSurface: '#f6f1f9',
  inversePrimary: '#d9bafc',
  error: '#b3261e',
  onError: '#ffffff',
  errorContainer: '#fdeceb',
  success: '#0f7352',
  onSuccess: '#ffffff',
  successContainer: '#e2f5ec',
  warning: '#7d5200',
  warningContainer: '#fff1d6',
};

export type AppColors = typeof lightColors;
export type ColorRole = keyof AppColors;

export const darkColors: AppColors = {
  ...gradientColors,
  primary: '#c9a2f5',
  onPrimary: '#2f0a52',
  primaryContainer: '#43236b',
  onPrimaryContainer: '#eedcff',
  secondaryContainer: '#43236b',
  onSecondaryContainer: '#eedcff',
  tertiary: '#8fc2ff',
  onTertiary: '#06264d',
  background: '#141218',
  surface: '#141218',
  surfaceVariant: '#242129',
  surfaceRaised: '#3b3742',
  onSurface: '#ebe6ef',
  onSurfaceVariant: '#b0a9b9',
  outline: '#8d8696',
  outlineVariant: '#3b3742',
  inverseSurface: '#ebe6ef',
  inverseOnSurface: '#1d1a22',
  inversePrimary: '#7412b8',
  error: '#ffb4ab',
  onError: '#5c0a06',
  errorContainer: '#42191a',
  success: '#72d9ae',
  onSuccess: '#003824',
  successContainer: '#123326',
  warning: '#f2c261',
  warningContainer: '#382b10',
};

export const FLOATING_SHADOW = '0px 4px 12px rgba(34, 6, 63, 0.28)';
