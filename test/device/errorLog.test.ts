import { createErrorLog, ERROR_LOG_KEY } from '../../src/device/errorLog';
import { MemoryStorage } from '../support/MemoryStorage';

function waitForWrites() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

test('keeps the last 100 reports', async () => {
  const storage = new MemoryStorage();
  const errorLog = createErrorLog(storage);
  for (let index = 0; index < 105; index += 1) {
    errorLog.report(new Error(), { operation: 'test', id: String(index) });
  }
  await waitForWrites();
  const ids = storage.values
    .get(ERROR_LOG_KEY)
    .split('\n')
    .map(line => JSON.parse(line).id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([100, '5', '104']);
});

test("stores an error's name and never its message", async () => {
  const storage = new MemoryStorage();
  createErrorLog(storage).report(new SyntaxError('Unexpected "private"'), { operation: 'load' });
  await waitForWrites();
  expect(JSON.parse(storage.getAllText())).toEqual({
    reportedAt: expect.any(String),
    errorName: 'SyntaxError',
    operation: 'load',
  });
});

test('appends to a corrupt log without destroying it', async () => {
  const storage = new MemoryStorage([[ERROR_LOG_KEY, '\0{']]);
  createErrorLog(storage).report(new Error(), { operation: 'load' });
  await waitForWrites();
  expect(storage.getAllText().split('\n')).toEqual(['\0{', expect.stringContaining('load')]);
});

test('continues after a failed write', async () => {
  const storage = new MemoryStorage();
  const errorLog = createErrorLog(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  errorLog.report(new Error(), { operation: 'first' });
  errorLog.report(new Error(), { operation: 'second' });
  await waitForWrites();
  expect(storage.getAllText()).toContain('second');
});

test('clearing also removes a report that was still queued', async () => {
  const storage = new MemoryStorage();
  const errorLog = createErrorLog(storage);
  errorLog.report(new Error(), { operation: 'load' });
  await errorLog.clearReports();
  await waitForWrites();
  expect(storage.values.size).toBe(0);
});
