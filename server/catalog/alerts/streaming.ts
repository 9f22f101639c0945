import { unique } from "@/shared/lists";
import { addDays, utcDate } from "@/shared/rules/calendar";
import type { Context } from "@/server/base/context";
import { notify } from "@/server/members/notifications/service";
import { listedAmong, subscribers } from "@/server/members/sync/service";
import { titlesById } from "../titles/service";
import * as queries from "./queries";

/** An offer that has been gone for longer has really left and come back. A shorter gap is more likely the feed's. */
const RETURN_DAYS = 90;

type Offer = Omit<queries.LapsedOffer, "lapsedOn">;

/** Some titles' offers, as they were and as they are. `newRegions` had none at all before this import. */
type OfferChanges = { before: Offer[]; after: Offer[]; newRegions: string[] };

function missingFrom(others: Offer[], offers: Offer[]): Offer[] {
  const keyOf = ({ titleId, region, service, type }: Offer): string => `${titleId} ${region} ${type} ${service}`;
  const missing = new Map(offers.map((offer) => [keyOf(offer), offer]));
  for (const other of others) missing.delete(keyOf(other));
  return [...missing.values()];
}

/** A region's first availability says what was there already, which is no news. */
export async function regionsWithoutOffers(ctx: Context, regions: string[]): Promise<string[]> {
  const without: string[] = [];
  for (const region of unique(regions)) if (!(await queries.hasHadOffers(ctx.db, region))) without.push(region);
  return without;
}

/** Remembers the offers that went, and sends one message for a title, however many of a user's services it reaches. */
export async function noteOffers(ctx: Context, { before, after, newRegions }: OfferChanges): Promise<void> {
  const today = utcDate(ctx.now());
  const gone = missingFrom(after, before);
  await queries.saveLapsed(
    ctx.db,
    gone.map(({ titleId, region, service, type }) => ({ titleId, region, service, type, lapsedOn: today })),
  );

  const arrived = missingFrom(before, after).filter(
    ({ type, region }) => type === "stream" && !newRegions.includes(region),
  );
  const listed = await titlesById(
    ctx,
    await listedAmong(
      ctx,
      arrived.map(({ titleId }) => titleId),
    ),
  );
  const regions = unique(arrived.map(({ region }) => region));
  const returning = await queries.lapsedSince(ctx.db, regions, [...listed.keys()], addDays(today, -RETURN_DAYS));
  for (const { titleId, region, service } of missingFrom(returning, arrived)) {
    const name = listed.get(titleId)?.name;
    if (!name) continue;
    const notice = { kind: "streaming", details: { titleId, name, service } } as const;
    await notify(ctx, `streaming ${titleId} ${today}`, notice, subscribers(titleId, region, service));
  }
}
