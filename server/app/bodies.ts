import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import type { StorageEngine } from "multer";
import type { Access } from "@/shared/contracts/common";
import { Refusal } from "@/server/base/errors";
import { ByteStore } from "@/server/feeds/formats/byte-store";
import { MAX_FEED_BYTES } from "@/server/feeds/formats/limits";
import type { FeedFile } from "@/server/feeds/formats/rows";
import { MAX_NESTING, outlineJson } from "@/server/base/json-outline";

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_PLAYER_UPLOAD_BYTES = 32 * 1024 * 1024;
const MAX_FILES = 20_000;

function tooLarge(limit: number): Refusal {
  return new Refusal("too_large", `The body is over the limit of ${limit / 2 ** 20} MB.`);
}

function refuseDeep(_request: unknown, _response: unknown, body: Buffer): void {
  if (!outlineJson(body))
    throw new Refusal("too_large", `The body is over the limit of ${MAX_NESTING} levels of nesting.`);
}

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true, verify: refuseDeep }));

async function parseForm(request: Request, response: Response, store: ByteStore): Promise<FeedFile[]> {
  const { default: multer } = await import("multer");
  const storage: StorageEngine = {
    _handleFile: (_request, { stream }, done) => void store.take(stream).then((buffer) => done(null, { buffer }), done),
    _removeFile: (_request, _file, done) => done(null),
  };
  const form = multer({ storage, limits: { files: MAX_FILES, fields: 10 }, defParamCharset: "utf8" });
  await promisify(form.any())(request, response);
  const files = request.files as Express.Multer.File[];
  if (!files.length) throw new Error("the form holds no file");
  return files.map(({ originalname, buffer }) => ({ name: originalname, bytes: buffer }));
}

async function withinLimit<T>(request: Request, limit: number, read: () => Promise<T>): Promise<T> {
  // The parsers would take in the whole body before they refused it.
  if (Number(request.headers["content-length"]) > limit) throw tooLarge(limit);
  return read().catch((error: Error & { status?: number }) => {
    request.resume();
    if (error instanceof Refusal) throw error;
    if (error.status === 413) throw tooLarge(limit);
    throw new Refusal("invalid", `The body could not be read: ${error.message}`);
  });
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await withinLimit(request, MAX_JSON_BYTES, () => parseJson(request, response));
  return request.body ?? {};
}

/** One file as the whole body, or several as a multipart form. */
export function readFiles(request: Request, response: Response, access: Access): Promise<FeedFile[]> {
  const limit = access === "admin" ? MAX_FEED_BYTES : MAX_PLAYER_UPLOAD_BYTES;
  return withinLimit(request, limit, async () => {
    const store = new ByteStore(Number(request.headers["content-length"] ?? limit), () => tooLarge(limit));
    if (request.is("multipart/form-data")) return parseForm(request, response, store);
    if (!request.headers["content-encoding"]) return [{ name: null, bytes: await store.take(request) }];
    await promisify(express.raw({ limit, type: () => true }))(request, response);
    return [{ name: null, bytes: (request.body ?? Buffer.alloc(0)) as Buffer }];
  });
}
