/** Returns a function that runs work once its bytes fit in the budget, first come first served. */
export function byteBudget(totalBytes: number) {
  const waiting: { bytes: number; start: () => void }[] = [];
  let freeBytes = totalBytes;

  function admit(): void {
    for (let next = waiting[0]; next && next.bytes <= freeBytes; next = waiting[0]) {
      waiting.shift();
      freeBytes -= next.bytes;
      next.start();
    }
  }

  return async <Result>(bytes: number, work: () => Promise<Result>): Promise<Result> => {
    await new Promise<void>((start) => {
      waiting.push({ bytes, start });
      admit();
    });
    try {
      return await work();
    } finally {
      freeBytes += bytes;
      admit();
    }
  };
}
