import { colors, gradients } from './colors';

/** @typedef {{ gradient: string[], ink: string, stripe?: string, land?: string }} TicketTheme */

/** @type {Record<string, TicketTheme>} */
export const ticketThemes = {
  east: { gradient: gradients.eastPass, ink: '#FFFFFF', stripe: '#22456F', land: '#3470B0' },
  wide: { gradient: gradients.widePass, ink: colors.onAccent, stripe: '#54461C', land: '#B6943A' },
  attraction: { gradient: ['#7FE0D0', '#3DB5A5'], ink: colors.onAccent, stripe: '#1B524B' },
  upcoming: { gradient: ['#565666', '#3A3A47'], ink: '#FFFFFF', stripe: '#34343F' },
  past: { gradient: ['#30303D', '#242432'], ink: colors.foreground },
  paymentCard: { gradient: ['#38384C', '#1C1C26'], ink: colors.foreground },
};

export const itemStatusAppearances = {
  active: { icon: 'checkmark-circle', color: '#4FE39A' },
  upcoming: { icon: 'time', color: colors.warning },
  expired: { icon: 'close-circle', color: colors.foregroundSecondary },
  refunded: { icon: 'arrow-undo', color: colors.danger },
  used: { icon: 'checkmark-done', color: colors.bus },
};

/** Returns the colours of a pass's area, or of an attraction ticket. */
export function getProductTheme({ area }) {
  return ticketThemes[area ?? 'attraction'];
}

/** Only an active item is coloured, so staff cannot mistake any other for it. */
export function getStatusTheme(item) {
  if (item.status === 'active') return getProductTheme(item);
  return item.status === 'upcoming' ? ticketThemes.upcoming : ticketThemes.past;
}
