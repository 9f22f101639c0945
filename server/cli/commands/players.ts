import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import { asJson, print, type Output } from "../output";

export function addPlayerCommands(program: Command): void {
  program
    .command("premium")
    .description("manage Premium")
    .command("grant")
    .description("set when an account's Premium ends; a past date ends it")
    .argument("<address>", "its email address or phone number")
    .argument("<until>", "a date or an ISO 8601 instant")
    .addOption(asJson())
    .action(async (address: string, until: string, flags: Output) => {
      print(
        await callAdmin("POST /admin/premium", { body: { address, until } }),
        (user) => [`${user.email ?? user.phone} has Premium until ${user.premiumUntil}.`],
        flags,
      );
    });
}
