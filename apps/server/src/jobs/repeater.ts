/** Runs `work` at once and then after each pause, never twice at the same time, until `signal` aborts. */
export class Repeater {
  readonly finished: Promise<void>;
  private isWoken = false;
  private endPause: (() => void) | undefined;

  constructor(work: () => Promise<void>, pauseMs: number, signal: AbortSignal) {
    signal.addEventListener(
      'abort',
      () => {
        this.wake();
      },
      { once: true },
    );
    this.finished = this.repeat(work, pauseMs, signal);
  }

  /** Cuts the pause short. During a run, it asks for one more. */
  wake(): void {
    this.isWoken = true;
    this.endPause?.();
  }

  private async repeat(work: () => Promise<void>, pauseMs: number, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      this.isWoken = false;
      await work();
      await this.pause(pauseMs);
    }
  }

  private async pause(pauseMs: number): Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.endPause = resolve;
      timer = setTimeout(resolve, this.isWoken ? 0 : pauseMs);
    });
    clearTimeout(timer);
  }
}
