import type { Db } from './schema';

const BATCH_MAX = 200;

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

interface Queue<Input, Output> {
  waiting: Waiting<Input, Output>[];
  running: number;
}

/**
 * Turns calls that arrive together into one statement, and so one round trip and one flush of the disk.
 * A lone call waits for nobody. `run` answers in the order of its inputs; up to `lanes` batches run at once.
 */
export function batched<Input, Output>(lanes: number, run: (db: Db, inputs: Input[]) => Promise<Output[]>) {
  const queues = new WeakMap<Db, Queue<Input, Output>>();

  async function settle(db: Db, batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await run(
        db,
        batch.map(({ input }) => input),
      );
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
  }

  async function drain(db: Db, queue: Queue<Input, Output>): Promise<void> {
    queue.running++;
    while (queue.waiting.length > 0) await settle(db, queue.waiting.splice(0, BATCH_MAX));
    queue.running--;
  }

  return (db: Db, input: Input) =>
    new Promise<Output>((resolve, reject) => {
      const queue = queues.get(db) ?? { waiting: [], running: 0 };
      queues.set(db, queue);
      if (queue.waiting.push({ input, resolve, reject }) > 1) return;
      // The other requests that this turn of the event loop has read join the batch first.
      setImmediate(() => {
        if (queue.running < lanes) void drain(db, queue);
      });
    });
}
