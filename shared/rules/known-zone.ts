/** Zones that were renamed or added lately, and a name with the same clock that older phones know. */
const OLDER_NAMES: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "Etc/GMT+3",
  "America/Nuuk": "America/Godthab",
  "America/Punta_Arenas": "Etc/GMT+3",
  "Asia/Qostanay": "Etc/GMT-5",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

function isKnown(timeZone: string | undefined): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const answers = new Map<string, string | undefined>();

/** A name for the zone that `Intl` here accepts. Undefined, which means the device's zone, where it has none. */
export function knownZone(timeZone: string): string | undefined {
  const key = timeZone.toLowerCase();
  if (!answers.has(key)) answers.set(key, [timeZone, OLDER_NAMES[timeZone]].find(isKnown));
  return answers.get(key);
}
