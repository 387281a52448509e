import type { FieldRule, FieldRules } from '../kinds/DocumentKind';
import { collectParagraph } from '../layout/neighbors';
import type { Reading, Readings } from '../Reading';
import type { ScannedDocument } from '../ScannedDocument';
import { parseText } from '../values/parseText';
import {
  listValueCandidates,
  MAX_CONFIDENT_COST,
  type ValueCandidate,
} from './listValueCandidates';
import type { Cell } from './splitIntoCells';

const MAX_COST = 2.6;
/** A different value whose cost is within this margin of the best one makes the best one doubtful. */
const RIVAL_COST_MARGIN = 0.2;
/** Prefers a well-formed value to a damaged one at a similar distance. */
const DAMAGED_VALUE_COST = 0.3;
const MAX_VALUE_LINE_COUNT = 4;

interface Assignment extends ValueCandidate {
  key: string;
  labelCell: Cell;
  reading: Reading;
}

function getFullText(cells: Cell[], { cell, text }: ValueCandidate, rule: FieldRule): string {
  if (!rule.isMultiline) return text;
  const lines = collectParagraph(
    cells,
    cell,
    MAX_VALUE_LINE_COUNT,
    (line) => !line.label && !line.previous,
  );
  return [text, ...lines.slice(1).map((line) => line.text)].join('\n');
}

function isCredible(rule: FieldRule, { label }: Cell, { cost, text }: ValueCandidate): boolean {
  const isInSentence = !label?.hasColon && (label?.isQualified || /^\p{Ll}/u.test(text));
  if (isInSentence && !/\d.*\d.*\d|@/.test(text)) return false;
  // Any words pass as free text, so only a clear label beside them is evidence.
  return rule.parseValue === parseText
    ? cost <= MAX_CONFIDENT_COST && !isInSentence
    : cost <= MAX_COST;
}

function listAssignments(scan: ScannedDocument, rules: FieldRules, labelCell: Cell): Assignment[] {
  const keys = labelCell.label?.keys.filter((key) => key in rules) ?? [];
  if (keys.length === 0) return [];
  return listValueCandidates(scan.cells, labelCell).flatMap((candidate) =>
    keys.flatMap((key) => {
      const rule = rules[key];
      const reading =
        rule &&
        isCredible(rule, labelCell, candidate) &&
        rule.parseValue?.(getFullText(scan.cells, candidate, rule), scan);
      if (!reading) return [];
      const isDamaged = !reading.isConfident && !reading.ambiguousDate;
      return [
        {
          ...candidate,
          key,
          labelCell,
          reading,
          cost: candidate.cost + (isDamaged ? DAMAGED_VALUE_COST : 0),
        },
      ];
    }),
  );
}

/** Pairs labels with values, closest pairs first, so that no value is given to two labels. */
export function readLabeledValues(scan: ScannedDocument, rules: FieldRules): Readings {
  const assignments = scan.cells
    .flatMap((cell) => listAssignments(scan, rules, cell))
    .sort((first, second) => first.cost - second.cost);
  const assignmentsByKey = new Map<string, Assignment>();
  const assignmentsByCell = new Map<Cell, Assignment>();
  const readings: Readings = {};

  for (const assignment of assignments) {
    const { key, cell, cost, reading } = assignment;
    const owner = assignmentsByCell.get(cell);
    if (owner && owner.labelCell !== assignment.labelCell && owner.text === assignment.text)
      continue;

    const best = assignmentsByKey.get(key);
    if (!best) {
      assignmentsByKey.set(key, assignment);
      assignmentsByCell.set(cell, assignment);
      readings[key] = {
        ...reading,
        isConfident: reading.isConfident && cost <= MAX_CONFIDENT_COST,
      };
    } else if (reading.value !== best.reading.value && cost - best.cost < RIVAL_COST_MARGIN) {
      readings[key] = { ...best.reading, isConfident: false };
    }
  }
  return readings;
}
