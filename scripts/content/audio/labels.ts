import { parse } from "csv-parse/sync";

import { formatCount } from "@/lib/format";
import { getWordForm, splitTokens } from "@/lib/georgian/tokens";
import type { TimeSpan } from "@/lib/pack/schema";

import { normalizeText } from "../source-schema";

export interface LabelResult {
  times: TimeSpan[];
  errors: { line: number; message: string }[];
}

interface Label extends TimeSpan {
  text: string;
  line: number;
}

/** Parses an Audacity label track that has one region for each token of `georgian`. */
export function parseLabels(labelText: string, georgian: string, durationMs: number): LabelResult {
  const labels = readLabels(labelText);
  const forms = splitTokens(georgian).map(getWordForm);
  const errors = labels.flatMap((label, index) => {
    const message = findLabelError(label, labels[index - 1], durationMs);
    return message === undefined ? [] : [{ line: label.line, message }];
  });

  if (labels.length !== forms.length) {
    errors.push({ line: 1, message: `The file has ${formatCount(labels.length, "label")}, but "${georgian}" has ${formatCount(forms.length, "word")}.` });
  } else {
    labels.forEach(({ text, line }, index) => {
      if (text !== "" && getWordForm(text) !== forms[index]) {
        errors.push({ line, message: `The label is "${text}", but word ${index + 1} is "${forms[index]}".` });
      }
    });
  }
  return { times: labels.map(({ startMs, endMs }) => ({ startMs, endMs })), errors };
}

function readLabels(labelText: string): Label[] {
  const rows: string[][] = parse(labelText, {
    delimiter: "\t",
    record_delimiter: ["\r\n", "\n", "\r"],
    quote: false,
    relax_column_count: true,
  });
  return rows.flatMap((cells, index) => {
    const [start = "", end = "", text = ""] = cells.map(normalizeText);
    // Audacity writes a label's frequency range on a row of its own, which starts with a backslash.
    const isLabelRow = start + end + text !== "" && start !== "\\";
    return isLabelRow ? [{ startMs: parseSeconds(start), endMs: parseSeconds(end), text, line: index + 1 }] : [];
  });
}

/** Converts seconds to milliseconds. Audacity writes a decimal comma in some locales. */
function parseSeconds(seconds: string): number {
  return /^\d+([.,]\d+)?$/.test(seconds) ? Math.round(Number(seconds.replace(",", ".")) * 1000) : NaN;
}

function findLabelError(label: Label, previousLabel: Label | undefined, durationMs: number): string | undefined {
  if (Number.isNaN(label.startMs) || Number.isNaN(label.endMs)) {
    return "Expected start seconds, end seconds and the word, separated by tabs, in UTF-8.";
  }
  if (label.endMs <= label.startMs) {
    return "The label does not end after it starts. Select the whole word before adding its label.";
  }
  if (previousLabel && label.startMs < previousLabel.endMs) {
    return `The label starts at ${label.startMs} ms, before the previous label ends at ${previousLabel.endMs} ms.`;
  }
  if (label.endMs > durationMs) {
    return `The label ends at ${label.endMs} ms, after the recording ends at ${durationMs} ms.`;
  }
  return undefined;
}
