// The panel is deliberately unlike the app's themes, so that nobody takes it for part of the product.
export const COLORS = {
  background: '#16181D',
  option: '#2A2E37',
  text: '#F2F3F5',
  textSecondary: '#A9AFBC',
  accent: '#FFC857',
};
