import { convertIssueToViolation } from '../../domain/validation.js';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

export function formatViolations(violations) {
  return violations.map(({ field, rule }) => (field ? `${field}: ${rule}` : rule));
}

/** Parses `input` and lists what is wrong with it as "field: rule". */
export function listViolations(schema, input) {
  const { error } = schema.safeParse(input, { reportInput: true });
  return formatViolations(error?.issues.map(convertIssueToViolation) ?? []);
}
