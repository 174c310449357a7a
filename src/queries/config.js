import { useApiQuery } from './base.js';

export function useConfig() {
  return useApiQuery({ queryKey: ['config'], path: '/config', meta: { isEssentialOffline: true } });
}
