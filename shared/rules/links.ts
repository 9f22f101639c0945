/** Schemes that run code, read the device, or start a call, a message or an arbitrary Android action. */
const UNSAFE =
  /^(javascript|vbscript|data|blob|file|content|filesystem|about|intent|android-app|tel|sms|mailto|facetime.*|itms-services|ms-.*|view-source|jar|ftp|smb|wss?|exps?|boxoffice)$/i;

export function isWebLink(link: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(link);
}

/** A link that opens a streaming service's own app, as in `streamline://title/12`. */
export function isAppLink(link: string): boolean {
  const scheme = /^([a-z][a-z\d+.-]*):\/\/\S+$/i.exec(link)?.[1];
  return scheme !== undefined && !UNSAFE.test(scheme);
}
