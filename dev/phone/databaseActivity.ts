import type { Database } from '../../src/services/database';

/** Lets a browser test reload the page between writes instead of during one. */
export function createDatabaseActivity() {
  const pendingCalls = new Set<Promise<unknown>>();

  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCalls.add(call);
    return call.finally(() => pendingCalls.delete(call));
  }

  function trackDatabase(database: Database): Database {
    return {
      execAsync: (sql) => trackCall(database.execAsync(sql)),
      runAsync: (sql, parameters) => trackCall(database.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) => trackCall(database.getAllAsync(sql, parameters)),
      closeAsync: () => trackCall(database.closeAsync()),
    };
  }

  async function waitUntilIdle(): Promise<void> {
    while (pendingCalls.size > 0) {
      await Promise.allSettled(pendingCalls);
      // The next statement of a transaction starts in a microtask, so it is pending by now.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  return { trackDatabase, waitUntilIdle };
}
