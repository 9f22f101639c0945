import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  schema: "./server/base/db/schema",
  out: "./drizzle",
  casing: "snake_case",
});
