import LinkHeader from "http-link-header";
import { jsonDocuments } from "@/server/feeds/formats/json-documents";
import { utf8Of } from "@/server/feeds/formats/text";

type Paging = { page?: unknown; total_pages?: unknown; totalPages?: unknown; next?: unknown };

async function pagingIn(bytes: Buffer): Promise<Paging> {
  if (!bytes.toString("utf8", 0, 1024).trimStart().startsWith("{")) return {};
  const documents = await jsonDocuments(null, utf8Of(null, bytes));
  return documents.length === 1 ? (documents.at(0).value as Paging) : {};
}

/** The page after this one, by a `Link` header, or by `next` or `total_pages` in JSON. */
export async function nextPage(url: URL, link: string | undefined, bytes: Buffer): Promise<URL | null> {
  const [linked] = LinkHeader.parse(link ?? "").rel("next");
  if (linked) return new URL(linked.uri, url);
  const paging = await pagingIn(bytes);
  if (typeof paging.next === "string" && /^(https?:|[/?])/.test(paging.next)) return new URL(paging.next, url);

  const asked = url.searchParams.get("page");
  const page = Number(paging.page ?? asked ?? 1);
  if (!(page < Number(paging.total_pages ?? paging.totalPages))) return null;
  if (asked && Number(asked) !== page)
    throw new Error(`It was asked for page ${Number(asked)}, and sent page ${page}.`);
  const next = new URL(url);
  next.searchParams.set("page", String(page + 1));
  return next;
}
