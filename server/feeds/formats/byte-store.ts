import type { Readable } from "node:stream";

/** Gathers streams one after another into one buffer, so that no byte is held twice. Its unused end takes no memory. */
export class ByteStore {
  private readonly room: Buffer;
  private filled = 0;
  private last: Promise<unknown> = Promise.resolve();

  constructor(
    size: number,
    private readonly tooLarge: () => Error,
  ) {
    this.room = Buffer.allocUnsafeSlow(size);
  }

  take(stream: Readable): Promise<Buffer> {
    const taken = this.last.then(() => this.read(stream));
    this.last = taken;
    return taken;
  }

  private async read(stream: Readable): Promise<Buffer> {
    const start = this.filled;
    // The stream is left open, so that its sender can still be told why it was refused.
    for await (const chunk of stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (this.filled + chunk.length > this.room.length) throw this.tooLarge();
      this.filled += chunk.copy(this.room, this.filled);
    }
    return this.room.subarray(start, this.filled);
  }
}
