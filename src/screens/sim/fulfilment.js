import { joinDetails } from '../../utils/format.js';

export const FULFILMENT_ICONS = { store: 'storefront', airport: 'airplane', delivery: 'cube' };

export function formatOpeningHours({ opensAt, closesAt }, t) {
  return opensAt === closesAt ? t('sim.pickup.allDay') : `${opensAt}–${closesAt}`;
}

/** Staff enter a terminal as a number, which is then worded in the user's language, or as text. */
export function formatPickupPointName({ name, terminal }, t) {
  return joinDetails(
    name,
    /^\d+$/.test(terminal) ? t('sim.pickup.terminal', { terminal }) : terminal,
  );
}
