import { createTestStorage } from '../../test/createTestStorage';
import { LOG_MAX_ENTRIES } from '../constants/limits';

test('a full log drops its oldest entry', async () => {
  const { log } = await createTestStorage('fresh');
  const messages = Array.from({ length: LOG_MAX_ENTRIES + 1 }, (_, index) => `Entry ${index}`);
  await Promise.all(messages.map(message => log.appendEntry(message)));
  expect((await log.listEntries()).map(entry => entry.message)).toEqual(
    messages.slice(1).reverse(),
  );
});

test('a failed write does not reject', async () => {
  const { log, recorder } = await createTestStorage('fresh');
  recorder.faults = { 'INSERT INTO LogEntry': 'UNKNOWN' };
  await expect(log.appendEntry('Session active')).resolves.toBeUndefined();
});
