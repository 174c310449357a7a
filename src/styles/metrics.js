export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { control: 12, button: 16, card: 20, topBar: 24, sheet: 28, round: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 58,
  chip: 36,
  barButton: 38,
  topBar: 54,
  tabBar: 52,
  appMaxWidth: 480,
};
