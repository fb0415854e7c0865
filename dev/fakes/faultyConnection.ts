import type { Connection } from '../../src/database/connection';
import type { Fault } from './fakeDevice';

/** Opens a real connection whose calls fail while the matching fault is in `faults`. */
export async function openFaultyConnection(
  openConnection: () => Promise<Connection>,
  faults: ReadonlySet<Fault>,
): Promise<Connection> {
  function callUnlessFaulty<Result>(fault: Fault, call: () => Promise<Result>): Promise<Result> {
    return faults.has(fault) ? Promise.reject(new Error(`Injected fault: ${fault}`)) : call();
  }

  const connection = await callUnlessFaulty('open-error', openConnection);
  return {
    runAsync: (sql, parameters) =>
      callUnlessFaulty('write-error', () => connection.runAsync(sql, parameters)),
    // Single-row reads keep working, so that the app launches and each screen shows its own error.
    getAllAsync: (sql, parameters) =>
      callUnlessFaulty('read-error', () => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
    execAsync: (sql) => connection.execAsync(sql),
    closeAsync: () => connection.closeAsync(),
  };
}
