import { foldText } from '@hearthfile/domain';
import { range } from 'es-toolkit';

import type { Span } from '../layout/TextBox';

/** English, French, Spanish, German, Italian, Portuguese and Dutch. */
const MONTH_NAMES = [
  'january janvier enero januar gennaio janeiro januari',
  'february fevrier febrero februar febbraio fevereiro februari',
  'march mars marzo marz marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juin junio juni giugno junho',
  'july juillet julio juli luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october octobre octubre oktober ottobre outubro',
  'november novembre noviembre novembro',
  'december decembre diciembre dezember dicembre dezembro',
];

const MONTHS_BY_PREFIX = new Map(
  MONTH_NAMES.flatMap((names, monthIndex) =>
    names
      .split(' ')
      .flatMap((name) =>
        range(3, name.length + 1).map((length) => [name.slice(0, length), monthIndex + 1] as const),
      ),
  ),
);

export interface PrintedDate extends Span {
  text: string;
  /** Two or four digits. */
  year: string;
  month: number;
  /** Undefined when only the month is printed. */
  day: number | undefined;
  /** The format does not tell whether the month or the day comes first. */
  canSwapDayAndMonth: boolean;
}

interface DateFormat {
  pattern: RegExp;
  /** What the capture groups hold, in order: year, month, day. */
  groups: string;
  canSwapDayAndMonth?: boolean;
}

/** A month name, and its translation if any: "JUL/JUIL". */
const MONTH = String.raw`(?:[^\s\d/]{1,9} ?/ ?)??([\p{L}0]\p{L}{2,9})\.?(?: ?/ ?\p{L}{2,10}\.?)?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er)?`;
const YEAR = String.raw`((?:19|20)\d\d)`;

function compilePattern(source: string): RegExp {
  return new RegExp(String.raw`(?<!\d)${source}(?!\d)`, 'giu');
}

/** Where two formats match the same text, the earlier one wins. */
const DATE_FORMATS: DateFormat[] = [
  {
    groups: 'mdy',
    pattern: compilePattern(String.raw`(\d\d?) ?[/-] ?(\d\d?) ?[/-] ?${YEAR}`),
    canSwapDayAndMonth: true,
  },
  { groups: 'dmy', pattern: compilePattern(String.raw`(\d\d?) ?[.,] ?(\d\d?) ?[.,] ?${YEAR}`) },
  { groups: 'ymd', pattern: compilePattern(String.raw`${YEAR} ?[./-] ?(\d\d?) ?[./-] ?(\d\d?)`) },
  { groups: 'dmy', pattern: compilePattern(String.raw`(\d\d)[ .](\d\d)[ .]${YEAR}`) },
  {
    groups: 'mdy',
    pattern: compilePattern(String.raw`(?<!\d-)(\d\d?)-(\d\d?)-(\d\d)(?!-\d)`),
    canSwapDayAndMonth: true,
  },
  {
    groups: 'mdy',
    pattern: compilePattern(String.raw`(\d\d?) ?/ ?(\d\d?) ?/ ?(\d\d)`),
    canSwapDayAndMonth: true,
  },
  { groups: 'dmy', pattern: compilePattern(String.raw`(?<!\d\d\.)(\d\d)\.(\d\d)\.(\d\d)(?!\.\d)`) },
  {
    groups: 'dmy',
    pattern: compilePattern(
      String.raw`${DAY}(?: de | of |[ ./-]{0,2})${MONTH}(?: de |[ ,/-]{0,2})((?:19|20)?\d\d)(?!:)`,
    ),
  },
  {
    groups: 'dmy',
    pattern: compilePattern(String.raw`${DAY} ?[^\s/]{1,9} ?/ ?(\p{L}{3,9}) ?((?:19|20)?\d\d)`),
  },
  {
    groups: 'mdy',
    pattern: compilePattern(String.raw`(?<!\p{L})(\p{L}{3,9})[ ./-]{0,2}${DAY}[ ,./-]{1,2}${YEAR}`),
  },
  { groups: 'ymd', pattern: compilePattern(String.raw`${YEAR}[ ./-]?${MONTH}[ ./-]?(\d\d?)`) },
  {
    groups: 'my',
    pattern: compilePattern(String.raw`(?<![/.-] ?|\w)(\d\d?)[/.-]${YEAR}(?![/.-]\d)`),
  },
  {
    groups: 'my',
    pattern: compilePattern(String.raw`(?<!\p{L}|\d[ ./-]?)(\p{L}{3,9})[ ,./-]{0,2}${YEAR}`),
  },
];

/** Restores digits that were read as letters inside a numeric date: "O3/l4/2031". */
function repairDigits(text: string): string {
  return text.replace(/(?<![A-Za-z])[\dOoIl]{1,2}[./-][\dOoIl]{1,2}[./-][\dOoIl]{2,4}/g, (date) =>
    date.replace(/o/gi, '0').replace(/[Il]/g, '1'),
  );
}

function parseMonth(text: string): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : MONTHS_BY_PREFIX.get(foldText(text).replace('0', 'o'));
}

/** Finds what is written like a date, from left to right. It may not exist in the calendar. */
export function findDates(printedText: string): PrintedDate[] {
  if (!/\d\d/.test(printedText)) return [];
  const text = repairDigits(printedText);
  const dates: PrintedDate[] = [];
  for (const { pattern, groups, canSwapDayAndMonth = false } of DATE_FORMATS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const [matchedText, ...parts] = match;
      const [year = '', monthText = '', day] = ['y', 'm', 'd'].map(
        (group) => parts[groups.indexOf(group)],
      );
      const [start, end] = [match.index, match.index + matchedText.length];
      const month = parseMonth(monthText);
      if (month === undefined || dates.some((date) => date.start < end && start < date.end)) {
        // A date can start inside the rejected text: "3 DOB 14 JUL 81".
        pattern.lastIndex = start + 2;
        continue;
      }
      dates.push({
        start,
        end,
        text: printedText.slice(start, end),
        year,
        month,
        day: day === undefined ? undefined : Number(day),
        canSwapDayAndMonth,
      });
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}
