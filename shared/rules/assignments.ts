/** Import options are lists of `name=value`. The value may hold further equals signs. */
export function splitAssignment(assignment: string): [name: string, value: string] {
  const at = assignment.indexOf("=");
  return [assignment.slice(0, at), assignment.slice(at + 1)];
}

export function assignedValue(assignments: string[], name: string): string | undefined {
  return new Map(assignments.map(splitAssignment)).get(name);
}

/** Null takes a name out of the list, and `undefined` leaves it as it is. */
export function withAssignments(assignments: string[], changes: Partial<Record<string, string | null>>): string[] {
  const all = new Map(assignments.map(splitAssignment));
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) all.delete(name);
    else if (value !== undefined) all.set(name, value);
  }
  return [...all].map(([name, value]) => `${name}=${value}`);
}
