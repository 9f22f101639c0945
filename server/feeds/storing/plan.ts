// An import is checked whole and then stored in short steps, so that the embedded store, which has one connection,
// answers others in between. The steps wait in a table. The last one is written only when the whole input has passed,
// so after a kill its presence says whether to finish the import or to forget it.
import { promisify } from "node:util";
import { deserialize, serialize } from "node:v8";
import { gunzip, gzip } from "node:zlib";
import { changeLockedContent, type Context } from "@/server/base/context";
import { loggable, Refusal } from "@/server/base/errors";
import { highestTitleId } from "@/server/catalog/titles/service";
import { playedRounds } from "@/server/game/predictions/closing";
import { ROWS_PER_STEP } from "../progress";
import * as queries from "../queries";
import { storeChanges, type Changes } from "./changes";

/** PostgreSQL's classes of error for a value that it will never take, however often it is tried. */
const BAD_DATA = /^(21|22|23|54)/;

async function storeStep(transaction: Context, step: Changes[]): Promise<void> {
  await queries.preferIndexes(transaction.db);
  for (const changes of step) await storeChanges(transaction, changes);
}

async function storeWaitingSteps(ctx: Context, onStored?: (position: number) => Promise<void>): Promise<void> {
  for (let step = await queries.stepAfter(ctx.db, 0); step; step = await queries.stepAfter(ctx.db, step.position)) {
    const { position, changes } = step;
    const unpacked = deserialize(await promisify(gunzip)(changes)) as Changes[];
    await changeLockedContent(ctx, async (inner) => {
      await storeStep(inner, unpacked);
      await queries.deleteStep(inner.db, position);
    }).catch((error: unknown) => giveUpIfHopeless(ctx, error));
    await onStored?.(position);
  }
}

/** A step that can never be stored would otherwise block every later import. */
async function giveUpIfHopeless(ctx: Context, error: unknown): Promise<never> {
  if (!BAD_DATA.test((error as { cause?: { code?: string } }).cause?.code ?? "")) throw error;
  await queries.deleteSteps(ctx.db);
  throw new Refusal(
    "invalid",
    `Only part of the import was stored, because the database refused a value: ${loggable(error).cause}. Mend it and import again.`,
  );
}

/** Finishes or forgets an import that was cut off. The caller holds the `content` lock. Returns whether it stored any. */
export async function recoverImport(ctx: Context): Promise<boolean> {
  const last = await queries.lastStep(ctx.db);
  if (!last) return false;
  await (last.isLast ? storeWaitingSteps(ctx) : queries.deleteSteps(ctx.db));
  ctx.log.warn(`an interrupted import was ${last.isLast ? "finished" : "undone"}`);
  return last.isLast;
}

/** One short change to titles or episodes. It comes after any import that is still to be finished, which was planned without it. */
export function changeCatalogue<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.store.exclusively("content", async () => {
    await recoverImport(ctx);
    return changeLockedContent(ctx, work);
  });
}

/** The changes that an import would make. */
export class Plan {
  /** Of a dry run, the changes that settlement would see. They are stored, scored and rolled back. */
  readonly bearingOnRounds: Changes[] = [];
  private step: Changes[] = [];
  private fullness = 0;
  private stepsWaiting = 0;
  private isChecked = false;

  private constructor(
    private readonly ctx: Context,
    private readonly dryRun: { playedWeekends: string[] } | null,
    readonly lastStoredId: number,
    private lastId = lastStoredId,
  ) {}

  /** The caller holds the `content` lock until the plan is stored or discarded. */
  static async begin(ctx: Context, isDryRun: boolean): Promise<Plan> {
    await recoverImport(ctx);
    const dryRun = isDryRun ? { playedWeekends: (await playedRounds(ctx)).map(({ weekend }) => weekend) } : null;
    return new Plan(ctx, dryRun, await highestTitleId(ctx));
  }

  newTitleId(): number {
    this.lastId += 1;
    return this.lastId;
  }

  isNewTitle(id: number): boolean {
    return id > this.lastStoredId;
  }

  /** Changes that are added together are stored together. */
  async add(changes: Changes, rows: number, rowsPerStep = ROWS_PER_STEP): Promise<void> {
    if (this.dryRun || rows === 0) return;
    if (this.step.length && this.fullness + rows / rowsPerStep > 1) await this.setAside(false);
    this.step.push(changes);
    this.fullness += rows / rowsPerStep;
  }

  noteForRounds(weekends: (string | null)[], changes: Changes): void {
    if (this.dryRun?.playedWeekends.some((weekend) => weekends.includes(weekend))) this.bearingOnRounds.push(changes);
  }

  async store(onProgress: (share: number) => Promise<void>): Promise<void> {
    if (!this.step.length) return;
    if (!this.stepsWaiting) return changeLockedContent(this.ctx, (inner) => storeStep(inner, this.step));
    await this.setAside(true);
    this.isChecked = true;
    await storeWaitingSteps(this.ctx, (position) => onProgress(position / this.stepsWaiting));
  }

  /** Once storing has begun, a failure leaves the remaining steps for `recoverImport`. */
  async discardUnlessChecked(): Promise<void> {
    if (!this.stepsWaiting || this.isChecked) return;
    await this.ctx.store.confirmHeld("content");
    await queries.deleteSteps(this.ctx.db);
  }

  private async setAside(isLast: boolean): Promise<void> {
    const changes = await promisify(gzip)(serialize(this.step), { level: 1 });
    this.stepsWaiting += 1;
    await this.ctx.store.confirmHeld("content");
    await queries.addStep(this.ctx.db, { position: this.stepsWaiting, isLast, changes });
    this.step = [];
    this.fullness = 0;
  }
}
