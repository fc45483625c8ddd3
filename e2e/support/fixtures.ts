import { expect, test as base } from '@playwright/test';

/** Makes IndexedDB throw while a flag is set in sessionStorage, which survives a reload. */
function installStorageFaults() {
  const openTransaction = IDBDatabase.prototype.transaction;
  IDBDatabase.prototype.transaction = function (storeNames, mode, options) {
    if (sessionStorage.getItem(mode === 'readwrite' ? 'write' : 'read') === 'fail') {
      throw new DOMException(`Injected failure of a ${mode} transaction`, 'UnknownError');
    }
    return openTransaction.call(this, storeNames, mode, options);
  };
}

/** Every test fails on a console error or an uncaught exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.addInitScript(installStorageFaults);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
