import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { Refusal } from "@/server/base/errors";
import { MAX_FEED_BYTES } from "@/server/feeds/formats/limits";
import type { FeedFile } from "@/server/feeds/formats/rows";
import { MAX_NESTING, outlineJson } from "@/server/base/json-outline";

const MAX_JSON_BYTES = 1024 * 1024;

function refuseDeep(_request: unknown, _response: unknown, body: Buffer): void {
  if (!outlineJson(body))
    throw new Refusal("too_large", `The body is over the limit of ${MAX_NESTING} levels of nesting.`);
}

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true, verify: refuseDeep }));
const parseBytes = promisify(express.raw({ limit: MAX_FEED_BYTES, type: () => true }));

async function parseForm(request: Request, response: Response): Promise<FeedFile[]> {
  const { default: multer } = await import("multer");

  await promisify(multer({ limits: { fileSize: MAX_FEED_BYTES }, defParamCharset: "utf8" }).any())(request, response);
  const files = request.files as Express.Multer.File[];
  if (!files.length) throw new Error("the form holds no file");
  return files.map(({ originalname, buffer }) => ({ name: originalname, bytes: buffer }));
}

async function withinLimit<T>(request: Request, limit: number, read: () => Promise<T>): Promise<T> {
  const tooLarge = (): Refusal => new Refusal("too_large", `The body is over the limit of ${limit / 2 ** 20} MB.`);
  // The parsers would take in the whole body before they refused it.
  if (Number(request.headers["content-length"]) > limit) throw tooLarge();
  return read().catch((error: Error & { status?: number; code?: string }) => {
    if (error instanceof Refusal) throw error;
    if (error.status === 413 || error.code === "LIMIT_FILE_SIZE") throw tooLarge();
    throw new Refusal("invalid", `The body could not be read: ${error.message}`);
  });
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await withinLimit(request, MAX_JSON_BYTES, () => parseJson(request, response));
  return request.body ?? {};
}

/** One file as the whole body, or several as a multipart form. */
export function readFiles(request: Request, response: Response): Promise<FeedFile[]> {
  return withinLimit(request, MAX_FEED_BYTES, async () => {
    if (request.is("multipart/form-data")) return parseForm(request, response);
    await parseBytes(request, response);
    return [{ name: null, bytes: (request.body ?? Buffer.alloc(0)) as Buffer }];
  });
}
