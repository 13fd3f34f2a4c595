const FIRST_BYTES = 64 * 1024;
const UTF8_BYTES_PER_UNIT = 3;
/** Below this, a loop beats the cost of a call into Node. */
const SHORT = 40;

/**
 * Gathers the bytes of a file. A row has a hundred cells, and joining them as strings that are then encoded
 * takes several times as long, most of it in the garbage collector.
 */
export class Output {
  private buffer = Buffer.allocUnsafe(FIRST_BYTES);
  private length = 0;

  text(text: string): this {
    const buffer = this.roomFor(text.length * UTF8_BYTES_PER_UNIT);
    const start = this.length;
    let copied = 0;
    if (text.length < SHORT)
      for (let code; copied < text.length && (code = text.charCodeAt(copied)) < 0x80; copied++)
        buffer[start + copied] = code;
    this.length += copied === text.length ? copied : buffer.write(text, start);
    return this;
  }

  /** Copies a range of text that is already encoded. */
  bytes(bytes: Buffer, from = 0, to = bytes.length): this {
    const buffer = this.roomFor(to - from);
    const shift = this.length - from;
    if (to - from < SHORT)
      for (let index = from; index < to; index++) buffer[shift + index] = bytes[index] ?? 0;
    else bytes.copy(buffer, this.length, from, to);
    this.length += to - from;
    return this;
  }

  /** All that was written since the last call. */
  take(): Buffer {
    const taken = Buffer.from(this.buffer.subarray(0, this.length));
    this.length = 0;
    return taken;
  }

  private roomFor(bytes: number): Buffer {
    const needed = this.length + bytes;
    if (needed > this.buffer.length) this.buffer = Buffer.concat([this.buffer], 2 * needed);
    return this.buffer;
  }
}
