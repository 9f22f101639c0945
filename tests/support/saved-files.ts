import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import fc from "fast-check";
import { DateTime } from "luxon";
import Papa from "papaparse";

const grouped = (mark) => (amount) => amount.toLocaleString("en").replaceAll(",", mark);

/** The ways in which people and spreadsheets save one table. The first of each is the plain one. */
export const FORMS = {
  separator: { commas: ",", semicolons: ";", tabs: "\t" },
  lineEnd: { LF: "\n", CRLF: "\r\n", CR: "\r" },
  encoding: {
    "UTF-8": (text) => Buffer.from(text),
    "a byte order mark": (text) => Buffer.from(`\ufeff${text}`),
    "UTF-16": (text) => Buffer.from(`\ufeff${text}`, "utf16le"),
    "big-endian UTF-16": (text) => Buffer.from(`\ufeff${text}`, "utf16le").swap16(),
    "Windows-1252": (text) => Buffer.from(windows1252fromString(text)),
  },
  layout: {
    "no extra rows": (rows) => rows,
    "a title row": (rows) => [["Figures, as of Monday"], [""], ...rows],
    "blank rows": (rows) => rows.flatMap((row) => [row, row.map(() => "")]),
    "a total row": (rows) => [...rows, rows[0].map((_, at) => (at ? "" : "Total"))],
  },
  headings: {
    "field names": (name) => name,
    "upper-case headers": (name) => name.toUpperCase(),
    "spaced headers": (name) => ` ${name.replace(/[A-Z]/g, " $&")} `,
  },
  money: {
    "1234": String,
    "$1,234": (amount) => `$${grouped(",")(amount)}`,
    "1.234.567": grouped("."),
    "1 234": grouped(" "),
    "1\u00a0234 $": (amount) => `${grouped("\u00a0")(amount)} $`,
    "1234.00": (amount) => `${amount}.00`,
  },
  empty: { blanks: "", "- for empty": "-", "— for empty": "—" },
  yes: { true: "true", yes: "yes", "1 for yes": "1", TRUE: "TRUE" },
  dates: {
    "ISO dates": "yyyy-MM-dd",
    "December 18, 2026": "MMMM d, yyyy",
    "Fri 18 Dec 2026": "ccc d MMM yyyy",
    "18.12.2026": "dd.MM.yyyy",
    "12/18/2026": "M/d/yyyy",
  },
};

const PLAIN = Object.fromEntries(Object.entries(FORMS).map(([aspect, forms]) => [aspect, Object.keys(forms)[0]]));

export const anyForm = fc.record(
  Object.fromEntries(Object.entries(FORMS).map(([aspect, forms]) => [aspect, fc.constantFrom(...Object.keys(forms))])),
);

export function savedAs(records, names) {
  const form = Object.fromEntries(
    Object.entries({ ...PLAIN, ...names }).map(([aspect, name]) => [aspect, FORMS[aspect][name]]),
  );
  const write = ([field, value]) => {
    if (value === null) return form.empty;
    if (value === true) return form.yes;
    if (/Gross$/.test(field)) return form.money(value);
    return /Date$|Start$/.test(field) ? DateTime.fromISO(value, { locale: "en" }).toFormat(form.dates) : String(value);
  };
  const rows = [
    Object.keys(records[0]).map(form.headings),
    ...records.map((record) => Object.entries(record).map(write)),
  ];
  return form.encoding(Papa.unparse(form.layout(rows), { delimiter: form.separator, newline: form.lineEnd }));
}
