export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  surfaceRaised: '#1C1C26',
  surfaceControl: '#242432',
  divider: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.13)',
  scrim: 'rgba(0, 0, 0, 0.6)',

  foreground: '#F0EFE8',
  foregroundSecondary: '#A9A7B1',
  foregroundTertiary: '#908E9B',

  accent: '#D9B85C',
  /** Text and icons on the accent and on the mode colours. */
  onAccent: '#0A0A0F',
  success: '#34C97E',
  warning: '#F5A04A',
  danger: '#F27474',

  train: '#6AA9EC',
  bus: '#45C7B6',
  shuttle: '#B7A0F6',
  bike: '#9BD35A',
  car: '#F08FB4',

  ticketPaper: '#FFFFFF',
  ticketInk: '#0A0A0F',
  ticketInkSecondary: '#55545E',

  mapLand: '#1B1C25',
  mapWater: '#0C1420',
  mapRoad: '#30313F',
  mapRail: '#46536B',
};

export const gradients = {
  accent: ['#C9A84C', '#E8C76B'],
  card: ['#1C1C26', '#17171F'],
  accentCard: ['#2A2518', '#171511'],
  eastPass: ['#2A5F9A', '#173557'],
  widePass: ['#EBCD78', '#C9A84C'],
};

/** Returns a six-digit hex colour at the given opacity. Tags and icon tiles use the default. */
export function applyOpacity(hexColor, opacity = 0.15) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
