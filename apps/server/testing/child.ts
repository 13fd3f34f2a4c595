import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const running = new Set<() => void>();
process.on('exit', () => {
  for (const kill of running) kill();
});

/** Follows a child's output, and ends it with `lastSignal` if this process exits first. */
export function watch(child: ChildProcessWithoutNullStreams, lastSignal: NodeJS.Signals = 'SIGKILL') {
  const news = new EventEmitter().setMaxListeners(0);
  const kill = () => void child.kill(lastSignal);
  let output = '';
  running.add(kill);

  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      news.emit('news');
    });
  }
  const exited = once(child, 'close').then(() => {
    running.delete(kill);
    news.emit('news');
    return child.exitCode;
  });

  return {
    pid: child.pid ?? 0,
    /** The exit code, or null after a signal. */
    exited,
    output: () => output,
    /** The first match in all that the child has printed after `from` characters. */
    async printed(pattern: RegExp, from = 0): Promise<RegExpExecArray> {
      for (;;) {
        const match = pattern.exec(output.slice(from));
        if (match) return match;
        if (!running.has(kill)) throw new Error(`It ended without printing ${pattern}:\n${output}`);
        await once(news, 'news');
      }
    },
    end(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return exited;
    },
  };
}
