import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";

export type KeyServer = Awaited<ReturnType<typeof startKeyServer>>;

/** Stands in for Google's or Apple's key server, on loopback. */
export async function startKeyServer() {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const published = JSON.stringify({ keys: [await exportJWK(publicKey)] });
  const server = http.createServer((_request, response) => response.end(published));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sign: (payload: JWTPayload, key = privateKey) =>
      new SignJWT(payload).setProtectedHeader({ alg: "RS256" }).sign(key),
    stop: () => void server.close(),
  };
}
