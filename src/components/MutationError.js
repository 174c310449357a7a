import { useState } from 'react';

import { ErrorNote } from './Note.js';

/** Shows a mutation's error inside a sheet, but not one from before the sheet was opened. */
export function MutationError({ mutation: { error } }) {
  const [earlierError] = useState(error);
  return error === earlierError ? null : <ErrorNote error={error} />;
}
