import { dateFromSerial, getFormatDateInfo, getFormatInfo, isValidFormat } from "numfmt";

/** The days between the two starts that workbooks count their dates from. */
const DAYS_TO_1904 = 1462;
const OTHER_CURRENCY = /[£€¥₹₩₽]/;

export type NumberWriter = (stored: number) => string;

/** Without the noise of binary fractions, and with no three decimals, which would read as thousands. */
export function plainNumber(stored: number): string {
  return String(Number(stored.toPrecision(15))).replace(/\.\d{3}$/, "$&0");
}

function moment(serial: number): { day: string; time: string } {
  const [year, month, day, hour, minute] = dateFromSerial(serial).map((part) => String(part).padStart(2, "0"));
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** A workbook holds dates, times and percentages as bare numbers. Only a cell's format says which it is. */
export function writerFor(format: string, countsFrom1904: boolean): NumberWriter {
  if (!isValidFormat(format)) return plainNumber;
  const { isDate, isPercent } = getFormatInfo(format);
  if (isPercent) return (stored) => `${plainNumber(stored * 100)}%`;
  // Kept, so that pounds are never read as dollars.
  const currency = OTHER_CURRENCY.exec(format)?.[0] ?? "";
  if (!isDate) return (stored) => currency + plainNumber(stored);

  const shown = getFormatDateInfo(format);
  return (stored) => {
    const { day, time } = moment(stored + (countsFrom1904 ? DAYS_TO_1904 : 0));
    if (!shown.year && !shown.month && !shown.day) return time;
    // "March 2025" is stored as its first day.
    if (!shown.day && day.endsWith("-01")) return day.slice(0, -3);
    return shown.hours && !Number.isInteger(stored) ? `${day} ${time}` : day;
  };
}
