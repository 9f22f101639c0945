/** Turns a call's name, such as "GET /titles/{id}", into a method and a path. */
export function requestLine(
  call: string,
  params: Record<string, string | number> = {},
): { method: string; url: string } {
  const [method = "", path = ""] = call.split(" ");
  return { method, url: path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(params[name] ?? "")) };
}
