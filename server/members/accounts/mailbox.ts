const GMAIL = ["gmail.com", "googlemail.com"];

/** Where an address's mail ends up: name+2@ reaches name@, and Gmail also ignores dots. */
export function mailboxOf(email: string): string {
  const [tagged = "", domain = ""] = email.split("@");
  const name = tagged.replace(/\+.*/, "");
  return GMAIL.includes(domain) ? `${name.replaceAll(".", "")}@gmail.com` : `${name}@${domain}`;
}
