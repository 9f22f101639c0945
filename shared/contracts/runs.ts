import { z } from "zod";
import { date, idParam, titleRef, usd, type EndpointTable } from "./common";

const week = z.object({
  weekendStart: date,
  weekNo: z.int(),
  final: z.boolean(),
  rank: z.int(),
  weekendGross: usd,
  changePct: z.number().nullable(),
  theaters: z.int().nullable(),
  totalGross: usd.nullable(),
});
const filmRun = z.object({ title: titleRef, weeks: z.array(week) });

export type FilmRun = z.infer<typeof filmRun>;

export const runEndpoints = {
  "GET /titles/{id}/run": {
    summary: "A film's US weekends, oldest first (Premium)",
    access: "optional",
    params: z.object({ id: idParam }),
    response: filmRun,
  },
} as const satisfies EndpointTable;
