/** Runs tasks one at a time, in call order. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }
}

/** Drops a task while another one runs, so that a double tap acts once. */
export class SingleFlight {
  private isRunning = false;

  async run(task: () => Promise<unknown>): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    try {
      await task();
    } finally {
      this.isRunning = false;
    }
  }
}

/** Runs tasks one at a time and skips each one that a later task has superseded. */
export class LatestOnlyQueue {
  private readonly queue = new SerialQueue();
  private latestTaskId = 0;

  run(task: () => Promise<unknown>): Promise<void> {
    const taskId = ++this.latestTaskId;
    return this.queue.run(async () => {
      if (taskId === this.latestTaskId) {
        await task();
      }
    });
  }
}
