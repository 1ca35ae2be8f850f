export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, tile: 16, field: 18, card: 24, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 56,
  tabletBreakpoint: 768,
  minTabletHeight: 560,
  narrowContent: 680,
  wideContent: 1200,
  sidebar: 340,
};

export const shadows = {
  card: '0 4px 16px rgba(91, 18, 168, 0.06)',
  raised: '0 6px 18px rgba(91, 18, 168, 0.3)',
};
