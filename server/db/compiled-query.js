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

function createRowBuilder(fields) {
  const keys = fields.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
  const template = Object.fromEntries(keys.map((key) => [key, null]));
  return (cells) => {
    // Unlike a spread, this gives rows one hidden class, which halves the cost of a reply.
    const row = Object.assign({}, template);
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  };
}

/**
 * Compiles a hot Kysely query to SQL once, because building it costs more than running it.
 * Returns a function that takes the placeholders' values by name and resolves to the rows.
 * With `statementName` PostgreSQL also reuses the plan, which suits only look-ups by key.
 */
export function compileQuery(pool, query, statementName) {
  const { sql: text, parameters } = query.compile();
  let buildRow;

  return async (valuesByName) => {
    const values = parameters.map((parameter) =>
      parameter instanceof Placeholder ? valuesByName[parameter.name] : parameter,
    );
    const result = await pool.query({ name: statementName, text, values, rowMode: 'array' });
    buildRow ??= createRowBuilder(result.fields);
    return result.rows.map(buildRow);
  };
}
