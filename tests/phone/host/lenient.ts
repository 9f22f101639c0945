const NOT_METHODS = new Set(["then", "$$typeof", "__esModule"]);

/** A native module with the given members, whose other methods do nothing. */
export function lenient(members) {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name !== "string" || NOT_METHODS.has(name)) return target[name];
      if (name === "getConstants") return () => target;
      return name.endsWith("Async") ? async () => null : () => undefined;
    },
  });
}

/** Modules by name. One that is neither described nor absent exists, and does nothing. */
export function registry(described, isAbsent, base = () => ({})) {
  const made = {};
  return new Proxy(made, {
    get(_target, name) {
      if (typeof name !== "string" || isAbsent(name)) return undefined;
      return (made[name] ??= lenient(Object.assign(base(), described[name])));
    },
  });
}
