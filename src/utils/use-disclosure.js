import { useMemo, useState } from 'react';

/** Holds whether a sheet is open. Pass the result to the sheet as its `disclosure`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(
    () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...actions };
}
