export const UNFINISHED_SIM_STATES = [
  'pending_payment',
  'submitted',
  'approved',
  'ready',
  'shipped',
];
export const SIM_STATES = [...UNFINISHED_SIM_STATES, 'activated', 'rejected', 'cancelled'];

function getHandoverState(fulfilment) {
  return fulfilment === 'delivery' ? 'shipped' : 'ready';
}

export function getTrackerStates(fulfilment) {
  return ['submitted', 'approved', getHandoverState(fulfilment), 'activated'];
}

/** Returns the states to which an operator may move the application. */
export function getOperatorMoves({ state, fulfilment }) {
  const movesByState = {
    submitted: ['approved', 'rejected'],
    approved: [getHandoverState(fulfilment), 'cancelled'],
    ready: ['activated', 'cancelled'],
    shipped: ['activated', 'cancelled'],
    activated: ['cancelled'],
  };
  return movesByState[state] ?? [];
}

export function canUserCancel({ state }) {
  return state === 'submitted';
}

export function canOperatorAmend({ state }) {
  return state !== 'pending_payment' && UNFINISHED_SIM_STATES.includes(state);
}
