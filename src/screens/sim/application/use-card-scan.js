import { useScanCard } from '../../../queries/sim.js';

const SCANNED_FIELDS = ['fullName', 'idNumber', 'nationality', 'birthDate'];

/** Reads a card photo into `form`. A field that the user edits during the scan is left alone. */
export function useCardScan(form) {
  const scanCard = useScanCard();

  function scanPhoto(photoUri) {
    const valuesBeforeScan = { ...form.getValues() };

    function fillFields(result) {
      if (!result.idNumber || form.getValues('idType') !== 'residence_card') return;
      const untouchedFields = SCANNED_FIELDS.filter(
        (field) => form.getValues(field) === valuesBeforeScan[field],
      );
      untouchedFields.forEach((field) => form.setValue(field, result[field]));
      form.clearErrors(untouchedFields);
    }

    scanCard.mutate(photoUri, { onSuccess: fillFields });
  }

  return { scanCard, scanPhoto };
}
