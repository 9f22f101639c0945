import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startJobs } from "@/server/app/scheduler";
import { MINUTE_MS } from "@/shared/rules/calendar";

beforeEach(() => vi.useFakeTimers({ now: new Date("2027-01-05T12:00:30Z") }));
afterEach(() => vi.useRealTimers());

function eachMinute(work = async () => {}) {
  const run = vi.fn(work);
  startJobs({ now: () => new Date(), log: { error() {} } }, [{ name: "job", pattern: "* * * * *", run }]);
  return run;
}

test.each([
  ["back", "2027-01-05T11:01:30Z", 3],
  ["forward", "2027-01-05T13:01:30Z", 4],
])("jobs go on when the clock steps %s an hour", async (_way, instant, runs) => {
  const run = eachMinute();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  vi.setSystemTime(instant);
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(run).toHaveBeenCalledTimes(runs);
});

test("a job that failed runs again, and one that is still running is not started twice", async () => {
  const failing = eachMinute(() => Promise.reject(new Error("fault")));
  const endless = eachMinute(() => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect([failing.mock.calls.length, endless.mock.calls.length]).toEqual([3, 1]);
});
