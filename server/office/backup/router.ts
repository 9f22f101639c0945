import type { Routes } from "@/server/base/http/route";
import { backUp, restore } from "./service";

export const backupRoutes = {
  "GET /admin/backup": (ctx) => backUp(ctx),
  "POST /admin/restore": (ctx, { upload }) => restore(ctx, upload),
} satisfies Partial<Routes>;
