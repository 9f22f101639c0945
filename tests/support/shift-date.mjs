/** Moves `Date` by whatever `shiftMs` gives, and leaves timers alone. It uses nothing outside itself, so a page can run it. */
export function shiftDate(shiftMs) {
  const RealDate = Date;
  const now = () => RealDate.now() + shiftMs();
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given, subclass) => Reflect.construct(target, given.length ? given : [now()], subclass),
    get: (target, name) => (name === "now" ? now : target[name]),
  });
}
