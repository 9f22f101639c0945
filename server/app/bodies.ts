import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import type { StorageEngine } from "multer";
import type { Access } from "@/shared/contracts/common";
import { Refusal } from "@/server/base/errors";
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

/** Holds a form's files in memory, up to one limit for all of them together. */
function storageUpTo(limit: number): StorageEngine {
  let held = 0;
  return {
    _handleFile(_request, { stream }, done) {
      const chunks: Buffer[] = [];
      stream.on("data", (chunk: Buffer) => {
        const wasWithin = held <= limit;
        held += chunk.length;
        if (held <= limit) chunks.push(chunk);
        else if (wasWithin) done(tooLarge(limit));
      });
      stream.on("end", () => held <= limit && done(null, { buffer: Buffer.concat(chunks.splice(0)) }));
    },
    _removeFile: (_request, _file, done) => done(null),
  };
}

async function parseForm(request: Request, response: Response, limit: number): Promise<FeedFile[]> {
  const { default: multer } = await import("multer");
  const form = multer({
    storage: storageUpTo(limit),
    limits: { files: MAX_FILES, fields: 10 },
    defParamCharset: "utf8",
  });
  await promisify(form.any())(request, response);
  const files = request.files as Express.Multer.File[];
  if (!files.length) throw new Error("the form holds no file");
  return files.map(({ originalname, buffer }) => ({ name: originalname, bytes: buffer }));
}

async function withinLimit<T>(request: Request, limit: number, read: () => Promise<T>): Promise<T> {
  // The parsers would take in the whole body before they refused it.
  if (Number(request.headers["content-length"]) > limit) throw tooLarge(limit);
  return read().catch((error: Error & { status?: number; code?: string }) => {
    if (error instanceof Refusal) throw error;
    if (error.status === 413 || error.code === "LIMIT_FILE_SIZE") throw tooLarge(limit);
    throw new Refusal("invalid", `The body could not be read: ${error.message}`);
  });
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await withinLimit(request, MAX_JSON_BYTES, () => parseJson(request, response));
  return request.body ?? {};
}

/** One file as the whole body, or several as a multipart form. */
export function readFiles(request: Request, response: Response, access: Access = "admin"): Promise<FeedFile[]> {
  const limit = access === "admin" ? MAX_FEED_BYTES : MAX_PLAYER_UPLOAD_BYTES;
  return withinLimit(request, limit, async () => {
    if (request.is("multipart/form-data")) return parseForm(request, response, limit);
    await promisify(express.raw({ limit, type: () => true }))(request, response);
    return [{ name: null, bytes: (request.body ?? Buffer.alloc(0)) as Buffer }];
  });
}
