import type { Routes } from "@/server/base/http/route";
import { addHistory, answerQuestion, undoHistory } from "./service";
import { importView, listImports } from "./views";

// Reading and writing files are loaded on first use: their libraries would add to the start of every command.
export const historyRoutes = {
  "GET /imports": async (ctx, { caller }) => ({ imports: await listImports(ctx, caller.id) }),
  async "POST /imports"(ctx, { caller, files, query }) {
    const { previewHistory } = await import("./previewing");
    return importView(ctx, caller.id, await previewHistory(ctx, caller, files, query.dateOrder));
  },
  "GET /imports/{id}": (ctx, { caller, params }) => importView(ctx, caller.id, params.id),
  async "POST /imports/{id}/add"(ctx, { caller, params: { id } }) {
    await addHistory(ctx, { id, userId: caller.id });
    return importView(ctx, caller.id, id);
  },
  async "POST /imports/{id}/answer"(ctx, { caller, params: { id }, body }) {
    await answerQuestion(ctx, { id, userId: caller.id }, body.key, body.titleId);
    return importView(ctx, caller.id, id);
  },
  "POST /imports/{id}/undo": async (ctx, { caller, params: { id } }) => ({
    finished: await undoHistory(ctx, { id, userId: caller.id }),
  }),
  async "GET /export"(ctx, { caller }) {
    const { exportAccount } = await import("./exporting");
    return { body: await exportAccount(ctx, caller), cacheControl: "no-store" };
  },
} satisfies Partial<Routes>;
