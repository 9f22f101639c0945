import { addWeeks } from "@/shared/rules/weekends";

/** Final charts up to `last`. Two films open each weekend, and halve twice. Returns the rows. */
export async function seedPastWeekends(world, count, last = "2027-01-01") {
  const rows = [];
  for (let back = count - 1; back >= 0; back -= 1) {
    const opened = addWeeks(last, -back);
    for (const [kind, theaters] of Object.entries({ Epic: 3100 + 10 * back, Caper: 1800 + 10 * back })) {
      const opening = 2 * theaters ** 2 + 444;
      for (let age = 0; age <= Math.min(2, back); age += 1) {
        const weekendGross = opening / 2 ** age;
        const row = {
          name: `${kind} of ${opened} Fame`,
          theaters,
          weekNo: age + 1,
          totalGross: 2 * opening - weekendGross,
        };
        rows.push({ ...row, weekendStart: addWeeks(opened, age), weekendGross, final: true });
      }
    }
  }
  await world.import("charts", rows);
  return rows;
}
