import { eraseAllData } from '../../src/store/eraseAllData';
import { writeExportFile } from '../../src/store/exportFile';
import { INITIAL_STATE } from '../../src/store/rootReducer';
import expectedState from '../fixtures/schema-1.state.json';
import storedValues from '../fixtures/schema-1.storage.json';
import { openTestDatabase } from '../support/database';
import { MemoryStorage } from '../support/MemoryStorage';
import { createTestServices } from '../support/services';

// schema-1.storage.json is what version 1.0.0 wrote. It must never be edited or regenerated.
async function openFixture() {
  const storage = new MemoryStorage(Object.entries(storedValues));
  return { database: await openTestDatabase(storage), services: createTestServices(storage) };
}

const SLICE_NAMES = Object.keys(INITIAL_STATE);

test('data stored with schemaVersion 1 opens whole', async () => {
  const { database } = await openFixture();
  expect(await database.readCommittedState()).toEqual(expectedState);
});

test.each(SLICE_NAMES)('the fixture has data for the %s slice', name => {
  expect(expectedState[name] ?? INITIAL_STATE[name]).not.toEqual(INITIAL_STATE[name]);
});

test.each(SLICE_NAMES)('the export includes the %s slice', async name => {
  const { database, services } = await openFixture();
  const { fileName } = await writeExportFile(services.exportFiles, database);
  expect(JSON.parse(services.exportFiles.files.get(fileName))[name]).toEqual(expectedState[name]);
});

test.each(SLICE_NAMES)('erasing resets the %s slice', async name => {
  const { database, services } = await openFixture();
  await eraseAllData(services, database);
  expect(database.store.getState()[name]).toEqual(INITIAL_STATE[name]);
});
