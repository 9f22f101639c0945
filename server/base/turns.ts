type Turns<Name> = <T>(name: Name, work: () => Promise<T>) => Promise<T>;

/** Work under one name takes turns, within this process. */
export function createTurns<Name>(): Turns<Name> {
  const tails = new Map<Name, Promise<void>>();
  return (name, work) => {
    const turn = (tails.get(name) ?? Promise.resolve()).then(work);
    const leave = (): void => {
      if (tails.get(name) === tail) tails.delete(name);
    };
    const tail = turn.then(leave, leave);
    tails.set(name, tail);
    return turn;
  };
}
