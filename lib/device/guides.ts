import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import { api } from "@/lib/api/client";
import { i18n } from "@/lib/i18n/translator";
import type { GuideUpdate } from "@/shared/contracts/tv";
import { chunks } from "@/shared/lists";
import { MAX_GUIDES_PER_CALL } from "@/shared/rules/guide";
import type { Language } from "@/shared/rules/languages";
import { GuideShelf, type KeptGuide } from "./guide-shelf";
import { guideStorage } from "./guide-storage";
import { accountKey, onOwnerChange } from "./session";

type Guides = { guides: ReadonlyMap<number, KeptGuide>; allSaved: boolean };

/** The episode lists of the followed shows, by show. */
export const useGuides = create<Guides>(() => ({ guides: new Map(), allSaved: true }));

const shelf = new GuideShelf(guideStorage);
let loading: Promise<void> | undefined;
let refreshing: Promise<unknown> = Promise.resolve();

const byShow = (guides: KeptGuide[]): Guides["guides"] => new Map(guides.map((kept) => [kept.show.id, kept]));
const held = (showId: number): KeptGuide | undefined => useGuides.getState().guides.get(showId);

/** Read when first needed, so that the app's start does not wait for them. */
function loadGuides(): Promise<void> {
  loading ??= shelf.load().then((guides) => useGuides.setState({ guides: byShow(guides) }));
  return loading;
}

function keep(guides: KeptGuide[]): void {
  const isSame = guides.length === useGuides.getState().guides.size && guides.every((one) => held(one.show.id) === one);
  if (!isSame) useGuides.setState({ guides: byShow(guides) });
  void shelf.save(guides).then((allSaved) => useGuides.setState({ allSaved }));
}

function updated({ guide, ...update }: GuideUpdate, before: KeptGuide | undefined): KeptGuide[] {
  if (guide) return [{ ...update, guide }];
  return before ? [replaceEqualDeep(before, { ...update, guide: before.guide })] : [];
}

async function fetchGuides(showIds: number[]): Promise<KeptGuide[]> {
  const shows = showIds.map((id) => ({ id, revision: held(id)?.revision }));
  const answer = await api("POST /tv/guides", { body: { shows }, query: { lang: i18n.language as Language } });
  const guides = answer.shows.flatMap((update) => updated(update, held(update.show.id)));
  if (!answer.more) return guides;
  const answered = new Set(answer.shows.map(({ show }) => show.id));
  return [...guides, ...(await fetchGuides(showIds.filter((id) => !answered.has(id))))];
}

/** Brings these shows' lists up to date, and drops all others. Calls take turns, so the last one decides. */
export function refreshGuides(showIds: number[]): Promise<null> {
  const account = accountKey();
  const refreshed = Promise.all([refreshing, loadGuides()]).then(async () => {
    const guides = (await Promise.all(chunks(showIds, MAX_GUIDES_PER_CALL).map(fetchGuides))).flat();
    // Stored before they are shown, so that whatever was seen opens offline.
    if (accountKey() === account) await shelf.save(guides);
    if (accountKey() === account) keep(guides);
    return null;
  });
  refreshing = refreshed.catch(() => undefined);
  return refreshed;
}

/** Keeps the part of a list that came with a show's page, until the whole can be fetched. */
export async function keepMeanwhile(partial: Omit<KeptGuide, "revision">): Promise<void> {
  await loadGuides();
  if (!held(partial.show.id)) keep([...useGuides.getState().guides.values(), { ...partial, revision: "" }]);
}

// The lists tell which shows an account follows, so they leave the device with it.
onOwnerChange(() => void loadGuides().then(() => keep([])));
