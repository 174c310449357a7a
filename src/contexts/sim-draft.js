import { createContext, useContext, useState } from 'react';

const EMPTY_DRAFT = {
  idType: 'residence_card',
  consent: false,
  fullName: '',
  idNumber: '',
  nationality: '',
  birthDate: '',
  phoneContact: '',
  isInKorea: null,
  arrivalDate: '',
  fulfilment: '',
  pickupPointId: '',
  arrivalTime: '',
  delivery: { postcode: '', street: '', unit: '' },
};

const SimDraftContext = createContext(null);

function createDraft() {
  let values = EMPTY_DRAFT;
  return {
    getValues: () => values,
    updateValues(changes) {
      values = { ...values, ...changes };
    },
    clearValues() {
      values = EMPTY_DRAFT;
    },
  };
}

/** Carries the application between steps and plans. It holds the ID number, so is never stored. */
export function SimDraftProvider({ children }) {
  const [draft] = useState(createDraft);
  return <SimDraftContext.Provider value={draft}>{children}</SimDraftContext.Provider>;
}

export function useSimDraft() {
  return useContext(SimDraftContext);
}
