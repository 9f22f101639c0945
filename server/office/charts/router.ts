import type { Routes } from "@/server/base/http/route";
import { moveChart, publishedChart, putBack, removeChart, removeRow, saveRow, setStage } from "./service";

export const chartEditRoutes = {
  "GET /admin/charts/{market}/{weekend}": (ctx, { params }) => publishedChart(ctx, params),
  "PATCH /admin/charts/{market}/{weekend}": (ctx, { params, body }) => setStage(ctx, params, body.final),
  "DELETE /admin/charts/{market}/{weekend}": (ctx, { params }) => removeChart(ctx, params),
  "POST /admin/charts/{market}/{weekend}/move": (ctx, { params, body }) =>
    moveChart(ctx, params, body.to, body.restore),
  "POST /admin/charts/{market}/{weekend}/revert": (ctx, { params }) => putBack(ctx, params),
  "PUT /admin/charts/{market}/{weekend}/rows/{titleId}": (ctx, { params, body }) =>
    saveRow(ctx, params, params.titleId, body),
  "DELETE /admin/charts/{market}/{weekend}/rows/{titleId}": (ctx, { params }) => removeRow(ctx, params, params.titleId),
} satisfies Partial<Routes>;
