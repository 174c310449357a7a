/** `fields` tells which step shows a field that the server refused. */
export const STEPS = [
  {
    name: 'identity',
    fields: ['idType', 'consent', 'fullName', 'idNumber', 'nationality', 'birthDate'],
  },
  { name: 'contact', fields: ['phoneContact', 'arrivalDate'] },
  { name: 'fulfilment', fields: ['fulfilment', 'pickupPointId', 'arrivalTime', 'delivery'] },
  { name: 'review', fields: [] },
];

/** Returns the index of the first step with one of the dotted `fieldPaths`, or -1. */
export function findStepIndex(fieldPaths) {
  const fieldNames = fieldPaths.map((path) => path.split('.')[0]);
  return STEPS.findIndex(({ fields }) => fields.some((field) => fieldNames.includes(field)));
}
