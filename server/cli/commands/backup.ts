import { type Command } from "commander";
import { callAdmin } from "../admin-client";
import { readBackup, writeBackup } from "../backup-file";

import { asJson, print, type Output } from "../output";

export function addBackupCommands(program: Command): void {
  program
    .command("backup")
    .description("write the whole store to a new file, also while it is served")
    .argument("<file>")
    .action(async (file: string) => {
      const bytes = await writeBackup(file, async () => (await callAdmin("GET /admin/backup", {})).body);
      console.log(`Backed up to ${file} (${bytes.toLocaleString("en")} bytes).`);
    });

  program
    .command("restore")
    .description("load a backup into an empty store, embedded or PostgreSQL")
    .argument("<file>")
    .addOption(asJson())
    .action(async (file: string, flags: Output) => {
      print(
        await callAdmin("POST /admin/restore", { upload: readBackup(file) }),
        ({ rows, createdAt }) => [`Restored ${rows.toLocaleString("en")} rows, as they were at ${createdAt}.`],
        flags,
      );
    });
}
