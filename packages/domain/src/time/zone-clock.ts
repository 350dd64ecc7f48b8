/** Zones with two names, of which Hermes on iOS may know only one. */
const SAME_ZONES = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Etc/UTC', 'UTC'],
];

const FIELDS = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
} as const;

/** Writes a zone's month, day, year, hour and minute; throws a RangeError for an unknown zone. */
export function zoneClock(name: string, Format = Intl.DateTimeFormat): Intl.DateTimeFormat {
  const clockIn = (timeZone?: string) => new Format('en-US', { ...FIELDS, timeZone });
  try {
    return clockIn(name);
  } catch (refusal) {
    const local = clockIn();
    if (local.resolvedOptions().timeZone === name) return local;
    const otherName = SAME_ZONES.find(names => names.includes(name))?.find(one => one !== name);
    if (!otherName) throw refusal;
    return clockIn(otherName);
  }
}
