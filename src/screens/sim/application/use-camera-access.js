import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useModuleQuery } from '../../../queries/modules.js';
import { LAZY_MODULES } from '../../lazy-modules.js';

/** Loads the camera module and tracks its permission, which the user may change in Settings. */
export function useCameraAccess() {
  const cameraModule = useModuleQuery(LAZY_MODULES.camera).data;
  const [isDenied, setIsDenied] = useState(false);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!cameraModule) return;
    const refreshPermission = () => cameraModule.isCameraDenied().then(setIsDenied);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [cameraModule]);

  async function open() {
    const isGranted = await cameraModule.requestCameraPermission();
    setIsDenied(!isGranted);
    setIsOpen(isGranted);
  }

  return {
    CardCamera: cameraModule?.CardCamera,
    isDenied,
    isOpen,
    open,
    close: () => setIsOpen(false),
  };
}
