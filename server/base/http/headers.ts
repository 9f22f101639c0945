import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";
import helmet from "helmet";

function helmetHeaders(): [string, string][] {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  helmet({
    // Upgrading would break a phone that reaches a development server over plain HTTP.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", "data:", "blob:"] } },
    // Google's sign-in window must be able to answer the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: "same-site" },
  })(request, response, () => undefined);
  return Object.entries(response.getHeaders()).map(([name, value]) => [name, String(value)]);
}

/** Helmet's headers, worked out once so that answers which bypass Express carry them too. */
export const SECURITY_HEADERS = helmetHeaders();
