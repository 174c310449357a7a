import { useApiMutation } from './base.js';
import { getPositionInKorea } from '../services/location.js';

export function useLocateDevice() {
  return useApiMutation({ mutationFn: getPositionInKorea });
}
