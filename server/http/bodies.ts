import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { Refusal } from "../errors";
import type { FeedFile } from "../feeds/table";

const MAX_JSON = "1mb";
const MAX_FEED = "256mb";

const parseJson = promisify(express.json({ limit: MAX_JSON, type: () => true }));
const parseBytes = promisify(express.raw({ limit: MAX_FEED, type: () => true }));

function refusalFor(error: unknown, limit: string): Refusal {
  return (error as { status?: number }).status === 413
    ? new Refusal("too_large", `The body is over the limit of ${limit.toUpperCase()}.`)
    : new Refusal("invalid", `The body could not be read: ${(error as Error).message}`);
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch((error: unknown) => Promise.reject(refusalFor(error, MAX_JSON)));
  return request.body ?? {};
}

/** One file as the whole body, or several as a multipart form. */
export async function readFiles(request: Request, response: Response): Promise<FeedFile[]> {
  try {
    await parseBytes(request, response);
    const bytes = (request.body ?? Buffer.alloc(0)) as Buffer<ArrayBuffer>;
    if (!request.is("multipart/form-data")) return [{ name: null, bytes }];
    const form = await new globalThis.Response(bytes, {
      headers: { "content-type": request.get("content-type") ?? "" },
    }).formData();
    const files = [...(form as unknown as Iterable<[string, File]>)].map(([, file]) => file);
    return await Promise.all(files.map(async (file) => ({ name: file.name, bytes: await file.arrayBuffer() })));
  } catch (error) {
    throw refusalFor(error, MAX_FEED);
  }
}
