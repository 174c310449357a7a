/**
 * @typedef {object} Violation
 * @property {string} field Dotted path of the invalid field.
 * @property {string} rule Key of the message under `validation` in domain/locales.
 * @property {object} [values] Interpolation values for the message.
 */

/** Builds the options of a zod refinement so that its issue maps to a localized message. */
export function createRule(rule, values) {
  return { params: { rule, values } };
}

/** Extends an object schema with cross-field checks. `findViolations` returns Violation[]. */
export function addRules(schema, findViolations) {
  return schema.superRefine((value, context) => {
    for (const { field, rule, values } of findViolations(value)) {
      context.addIssue({ code: 'custom', path: field.split('.'), ...createRule(rule, values) });
    }
  });
}

export function findMissingFields(value, fields) {
  return fields.filter((field) => !value[field]).map((field) => ({ field, rule: 'required' }));
}

/** Maps a zod issue that carries its `input` (see zod's `reportInput`) to a Violation. */
export function convertIssueToViolation(issue) {
  const field = (issue.path ?? []).join('.');
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { field, rule: 'required' };
  }
  return { field, rule: 'invalid', ...issue.params };
}
