import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const FOCUSABLE_SELECTOR = 'input, textarea, button:enabled, [tabindex="0"]';

function trapBrowserFocus(dialog, onClose) {
  const previouslyFocused = document.activeElement;

  function handleKeyDown(event) {
    if (event.key === 'Escape' && !event.isComposing) onClose();
    if (event.key !== 'Tab') return;
    event.preventDefault();
    const controls = [...dialog.querySelectorAll(FOCUSABLE_SELECTOR)];
    const nextIndex = controls.indexOf(document.activeElement) + (event.shiftKey ? -1 : 1);
    controls.at(nextIndex % controls.length).focus();
  }

  dialog.focus({ preventScroll: true });
  document.addEventListener('keydown', handleKeyDown, true);
  return () => {
    document.removeEventListener('keydown', handleKeyDown, true);
    previouslyFocused?.focus({ preventScroll: true });
  };
}

/** Closes an open dialog on Android's back button or on Escape, and keeps keyboard focus in it. */
export function useDialogKeys(openDialog, onClose) {
  const closeDialog = useEffectEvent(onClose);

  useEffect(() => {
    if (!openDialog) return;
    if (Platform.OS === 'web') return trapBrowserFocus(openDialog, () => closeDialog());

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog();
      return true;
    });
    return () => subscription.remove();
  }, [openDialog]);
}
