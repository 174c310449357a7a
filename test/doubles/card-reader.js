/** Spares a test server the card reader's worker processes. It never finds a card. */
export function createCardReaderDouble() {
  const fields = { fullName: null, idNumber: null, nationality: null, birthDate: null };
  return {
    isAvailable: true,
    readCard: async () => ({ ...fields, confidence: 0, hint: 'no_card' }),
    close() {},
  };
}
