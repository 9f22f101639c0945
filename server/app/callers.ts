import type { IncomingMessage } from "node:http";
import type { Access } from "@/shared/contracts/common";
import type { Context } from "@/server/base/context";
import { Refusal } from "@/server/base/errors";
import { sameSecret } from "@/server/base/secrets";
import { identify, type Caller } from "@/server/members/accounts/service";

export function tokenOf(request: IncomingMessage): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

/** Says who makes a request. The rate limit and the route both ask, and the store is asked once. */
export class Callers {
  private readonly identified = new WeakMap<IncomingMessage, Promise<Caller>>();

  constructor(
    private readonly ctx: Context,
    private readonly adminTokens: string[],
  ) {}

  isOperator(request: IncomingMessage): boolean {
    const token = tokenOf(request);
    return this.adminTokens.some((known) => sameSecret(known, token));
  }

  accountOf(request: IncomingMessage): Promise<Caller> {
    const caller = this.identified.get(request) ?? identify(this.ctx, tokenOf(request));
    this.identified.set(request, caller);
    return caller;
  }

  async authorise(request: IncomingMessage, access: Access): Promise<Caller | null> {
    if (access === "public" || (access === "optional" && !request.headers.authorization)) return null;
    if (access === "optional" || access === "user") return this.accountOf(request);
    if (this.isOperator(request)) return null;
    const needs = `This call needs the admin token${access === "admin" ? ", or an organiser's sign-in" : ""}.`;
    const caller = await this.accountOf(request).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal("unauthenticated", needs) : error;
    });
    if (access === "operator" || !caller.organiser) throw new Refusal("forbidden", needs);
    return caller;
  }
}
