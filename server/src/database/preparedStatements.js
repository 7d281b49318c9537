import { sql } from 'kysely';
import pg from 'pg';

const statementNamesBySql = new Map();

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

/** Kysely sends only unnamed statements; this client names those of `definePreparedQuery`. */
export class PreparedStatementClient extends pg.Client {
  query(text, values, callback) {
    const name = statementNamesBySql.get(text);
    return super.query(name ? { name, text } : text, values, callback);
  }
}

/** Creates a parameter of a prepared query. It takes `values[name]`, or NULL if that is absent. */
export function createPlaceholder(name) {
  return sql.val(new Placeholder(name));
}

/**
 * Returns `(db, values) => rows` for a hot query. `buildQuery(db)` is compiled once per process,
 * and parsed once per connection. Its result must list its columns instead of using `*`, because a
 * prepared statement fails after a migration changes them.
 */
export function definePreparedQuery(statementName, buildQuery) {
  let compiledQuery;
  return async (db, values) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(db).compile(db);
      statementNamesBySql.set(compiledQuery.sql, statementName);
    }
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await db.executeQuery({ ...compiledQuery, parameters });
    return rows;
  };
}
