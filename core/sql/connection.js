/**
 * The one SQL interface of app, server and builder. Statements run in the order
 * of their calls, and none from outside can slip into an open transaction.
 * Inside `transaction`, use only the `tx` that it hands over.
 */
export const createConnection = driver => {
  let last = Promise.resolve();
  const inTurn = work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };

  const direct = {
    all: async (sql, params = []) => driver.all(sql, params),
    get: async (sql, params = []) => (await driver.all(sql, params))[0] ?? null,
    run: async (sql, params = []) => driver.run(sql, params),
    exec: async sql => driver.exec(sql),
  };

  const transaction = async work => {
    await direct.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(direct);
      await direct.exec('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      await direct.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  return {
    all: (sql, params) => inTurn(() => direct.all(sql, params)),
    get: (sql, params) => inTurn(() => direct.get(sql, params)),
    run: (sql, params) => inTurn(() => direct.run(sql, params)),
    exec: sql => inTurn(() => direct.exec(sql)),
    transaction: work => inTurn(() => transaction(work)),
    close: () => inTurn(() => driver.close()),
  };
};
