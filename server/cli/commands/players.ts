import { type Command } from "commander";
import { callAdmin } from "../admin-client";

import { asJson, print, type Output } from "../output";

function addOrganiserCommand(parent: Command, name: string, description: string, organiser: boolean): void {
  parent
    .command(name)
    .description(description)
    .argument("<address>", "its email address or phone number")
    .addOption(asJson())
    .action(async (address: string, flags: Output) => {
      print(
        await callAdmin("POST /admin/organisers", { body: { address, organiser } }),
        (user) => [`${user.email ?? user.phone} is ${user.organiser ? "an" : "not an"} organiser.`],
        flags,
      );
    });
}

export function addPlayerCommands(program: Command): void {
  const organiser = program.command("organiser").description("manage who can open the back office");
  addOrganiserCommand(organiser, "add", "give an account access to the back office", true);
  addOrganiserCommand(organiser, "remove", "take an account's access to the back office", false);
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
