/** Work that no one waits for, but that `syncNow` and `close` must see finished. */
export function createBackground(onError: () => void) {
  const tasks = new Set<Promise<unknown>>();
  return {
    run(work: Promise<unknown>): void {
      const task = work.catch(onError).finally(() => tasks.delete(task));
      tasks.add(task);
    },
    isBusy: () => tasks.size > 0,
    async settled(): Promise<void> {
      while (tasks.size > 0) await Promise.all(tasks);
    },
  };
}

export type Background = ReturnType<typeof createBackground>;
