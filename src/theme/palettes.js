const sharedColors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  dangerFill: '#B42318',
  chart: '#6366F1',
  overlay: '#05080F',
};

const lightColors = {
  ...sharedColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#E4E7EC',
  borderStrong: '#D0D5DD',
  fill: '#EAECF0',
  pressed: 'rgba(16, 24, 40, 0.08)',
  inverseSurface: '#101828',
  text: '#101828',
  textSecondary: '#475467',
  textTertiary: '#667085',
  accent: '#4F46E5',
  accentTint: '#EEF2FF',
  success: '#067647',
  successTint: '#ECFDF3',
  warning: '#B54708',
  warningTint: '#FFFAEB',
  danger: '#B42318',
  dangerTint: '#FEF3F2',
  info: '#175CD3',
  infoTint: '#EFF8FF',
  purple: '#6941C6',
  purpleTint: '#F4F3FF',
};

const darkColors = {
  ...sharedColors,
  background: '#0C111D',
  surface: '#161B26',
  raised: '#333946',
  border: '#2A303C',
  borderStrong: '#454C5A',
  fill: '#1F242F',
  pressed: 'rgba(245, 245, 246, 0.1)',
  inverseSurface: '#333946',
  text: '#F5F5F6',
  textSecondary: '#CECFD2',
  textTertiary: '#94969C',
  accent: '#A5B4FC',
  accentTint: '#23264D',
  success: '#75E0A7',
  successTint: '#0B2E1F',
  warning: '#FEC84B',
  warningTint: '#3A2408',
  danger: '#FDA29B',
  dangerTint: '#42150F',
  info: '#84CAFF',
  infoTint: '#102A56',
  purple: '#BDB4FE',
  purpleTint: '#27115F',
};

function createTones(colors) {
  return {
    neutral: {color: colors.textSecondary, tint: colors.fill},
    accent: {color: colors.accent, tint: colors.accentTint},
    success: {color: colors.success, tint: colors.successTint},
    warning: {color: colors.warning, tint: colors.warningTint},
    danger: {color: colors.danger, tint: colors.dangerTint},
    info: {color: colors.info, tint: colors.infoTint},
    purple: {color: colors.purple, tint: colors.purpleTint},
  };
}

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
  avatarTones: [
    {color: '#3538CD', tint: '#E0EAFF'},
    {color: '#067647', tint: '#DCFAE6'},
    {color: '#C11574', tint: '#FCE7F6'},
    {color: '#B54708', tint: '#FEF0C7'},
    {color: '#026AA2', tint: '#E0F2FE'},
    {color: '#5925DC', tint: '#EBE9FE'},
  ],
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
  avatarTones: [
    {color: '#C7D7FE', tint: '#2D3282'},
    {color: '#ABEFC6', tint: '#074D31'},
    {color: '#FCCEEE', tint: '#6B1243'},
    {color: '#FEDF89', tint: '#5C2A0C'},
    {color: '#B9E6FE', tint: '#0B4A6F'},
    {color: '#D9D6FE', tint: '#3E1C96'},
  ],
};
