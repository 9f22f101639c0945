/** A growing list of offsets or row numbers, in a fraction of the memory that an array takes while it grows. */
export class Offsets {
  length = 0;
  private values = new Uint32Array(16);

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new Uint32Array(2 * this.length);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length] = value;
    this.length += 1;
  }

  /** 0 before the first. */
  at(index: number): number {
    return this.values[index] ?? 0;
  }
}
