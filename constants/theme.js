export const DARK_COLORS = {
  background: '#0E1116',
  surfaceCard: '#171B22',
  surfaceElevated: '#212630',
  surfaceControl: '#212630',
  surfaceFloating: '#212630',
  surfaceSelected: '#3A4150',
  border: '#2C333E',
  textPrimary: '#FFFFFF',
  textBody: '#D5D9E0',
  textMuted: '#9AA1AD',
  accent: '#3DEFE9',
  accentText: '#3DEFE9',
  accentSurface: '#17353A',
  accentPending: '#35B5B1',
  textOnAccent: '#04302E',
  warning: '#FFBE3D',
  warningSurface: '#2F2819',
  error: '#FF6B6E',
  errorSurface: '#331C21',
};

export const LIGHT_COLORS = {
  background: '#F2F4F7',
  surfaceCard: '#FFFFFF',
  surfaceElevated: '#EEF1F5',
  surfaceControl: '#E3E7ED',
  surfaceFloating: '#FFFFFF',
  surfaceSelected: '#E3E7ED',
  border: '#D8DDE4',
  textPrimary: '#14171C',
  textBody: '#353B45',
  textMuted: '#5F6774',
  accent: '#2EDDD7',
  accentText: '#06716E',
  accentSurface: '#D7F6F4',
  accentPending: '#A4ECE9',
  textOnAccent: '#04302E',
  warning: '#8F5600',
  warningSurface: '#FCEFD2',
  error: '#C62832',
  errorSurface: '#FDECED',
};

/** Colors that are the same in both themes, because they lie on artwork. */
export const ARTWORK_COLORS = {
  chip: 'rgba(14, 17, 22, 0.8)',
  text: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  initials: '#14171C',
  avatars: ['#8FB7F0', '#6FE0A9', '#F7C87E', '#B5AAF0', '#F5A0C0', '#7FDCE8'],
};

export const FONTS = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
};

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)';
