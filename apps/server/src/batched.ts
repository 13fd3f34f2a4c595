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
 * Turns calls on one target that arrive together into one run, and so one round trip or one flush of the
 * disk. A lone call waits for nobody, and none joins a run that began before it. `run` answers in the order
 * of its inputs, and up to `lanes` runs go on at once.
 */
export function batched<Target extends object, Input, Output>(
  lanes: number,
  run: (target: Target, inputs: Input[]) => Promise<Output[]>,
) {
  const queues = new WeakMap<Target, Queue<Input, Output>>();

  async function settle(target: Target, batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await run(
        target,
        batch.map(({ input }) => input),
      );
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
  }

  async function drain(target: Target, queue: Queue<Input, Output>): Promise<void> {
    queue.running++;
    while (queue.waiting.length > 0) await settle(target, queue.waiting.splice(0, BATCH_MAX));
    queue.running--;
  }

  return (target: Target, input: Input) =>
    new Promise<Output>((resolve, reject) => {
      const queue = queues.get(target) ?? { waiting: [], running: 0 };
      queues.set(target, queue);
      if (queue.waiting.push({ input, resolve, reject }) > 1) return;
      // The other requests that this turn of the event loop has read join the batch first.
      setImmediate(() => {
        if (queue.running < lanes) void drain(target, queue);
      });
    });
}
