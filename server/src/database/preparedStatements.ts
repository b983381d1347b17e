import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { DatabasePool } from './pool.js';

// Bounds the memory that prepared statements use on each connection.
const MAX_STATEMENT_COUNT = 500;

function isPreparable(sql: string): boolean {
  // A search is planned for each text, because it can match one row or all of them.
  const isSearch = sql.includes('create_search_query(');
  // Each number of rows is another statement, and these would use up MAX_STATEMENT_COUNT.
  const isMultiRowInsert = sql.includes('), ($');
  return /^\s*(select|insert|update|delete|with)\b/i.test(sql) && !isSearch && !isMultiRowInsert;
}

function getStatementName(statementNames: Map<string, string>, sql: string): string | undefined {
  if (!statementNames.has(sql) && isPreparable(sql) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

/**
 * Names each statement, so that PostgreSQL parses and plans it once per connection.
 * Kysely sends unnamed statements, and planning an indexed lookup takes longer than running it.
 */
export function enablePreparedStatements(pool: DatabasePool): PostgresPool {
  const statementNames = new Map<string, string>();
  return {
    async connect() {
      const client = await pool.acquireClient();
      const runQuery = (text: string, values: unknown[]): unknown =>
        client.query({ name: getStatementName(statementNames, text), text, values });
      return {
        // Kysely calls the other overload of `query` only when a cursor is configured.
        query: runQuery as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
