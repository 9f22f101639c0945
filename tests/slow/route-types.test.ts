import path from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";

const ROUTERS = `import type { Routes, Shared } from "@/server/base/http/route";
import type { Answer } from "@/shared/contracts";
declare const sharing: <T>() => () => Promise<Shared<T>>;
export const open: Routes["GET /lists"] = sharing<Answer<"GET /lists">>();
export const user: Routes["GET /me"] = sharing<Answer<"GET /me">>();
export const admin: Routes["GET /admin/status"] = sharing<Answer<"GET /admin/status">>();`;

test("a user's or an admin's route that shares its answer does not compile", () => {
  const { options } = ts.parseJsonConfigFileContent({ extends: "./tsconfig.json" }, ts.sys, process.cwd());
  const file = path.resolve("routers-on-trial.ts");
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (path.resolve(name) === file ? ROUTERS : ts.sys.readFile(name));
  const program = ts.createProgram([file], options, host);
  const faults = program.getSemanticDiagnostics(program.getSourceFile(file));
  expect(faults.map(({ start, length }) => ROUTERS.slice(start, start + length))).toEqual(["user", "admin"]);
});
