import { LatestOnlyQueue, SerialQueue, SingleFlight } from './concurrency';

const failTask = () => Promise.reject(new Error('task failed'));

/** Submits one task for each delay and returns the delays in completion order. */
async function runTasks(runner, delaysMs) {
  const completedDelays = [];
  for (const delayMs of delaysMs) {
    runner.run(async () => {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      completedDelays.push(delayMs);
    });
    await jest.advanceTimersByTimeAsync(0);
  }
  await jest.runAllTimersAsync();
  return completedDelays;
}

test('SerialQueue completes tasks in call order', async () => {
  expect(await runTasks(new SerialQueue(), [30, 20, 10])).toEqual([30, 20, 10]);
});

test('SingleFlight drops the tasks that arrive while one runs', async () => {
  expect(await runTasks(new SingleFlight(), [30, 20, 10])).toEqual([30]);
});

test('LatestOnlyQueue skips a waiting task when a later one arrives', async () => {
  expect(await runTasks(new LatestOnlyQueue(), [30, 20, 10])).toEqual([30, 10]);
});

test.each([SerialQueue, SingleFlight, LatestOnlyQueue])(
  '%p runs a task after a failed one',
  async Runner => {
    const runner = new Runner();
    await expect(runner.run(failTask)).rejects.toThrow('task failed');
    expect(await runTasks(runner, [10])).toEqual([10]);
  },
);
