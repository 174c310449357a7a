import { sql } from 'kysely';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

/** Marks a value that is supplied each time a query from `compileQuery` runs. */
export function createPlaceholder(name) {
  return sql.val(new Placeholder(name));
}

/**
 * Compiles a hot query to SQL once, because building it costs more than running it.
 * Returns a function that takes the placeholders' values by name and resolves to the rows.
 */
export function compileQuery(db, query) {
  const compiled = query.compile();
  return async (values) => {
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await db.executeQuery({ ...compiled, parameters });
    return rows;
  };
}
