/**
 * Starts work in order of arrival, one piece for each turn of the event loop. Node accepts one connection a turn,
 * so in a rush long turns would serve the connected again and again while newcomers wait for seconds.
 */
export function createTurnstile(): (work: () => void) => void {
  const waiting: (() => void)[] = [];
  function admit(): void {
    const work = waiting.shift();
    if (waiting.length) setImmediate(admit);
    work?.();
  }
  return (work) => void (waiting.push(work) === 1 && setImmediate(admit));
}
