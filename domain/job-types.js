export const JOB_TYPES = ['restaurant', 'cafe', 'convenience_store', 'delivery', 'other'];
