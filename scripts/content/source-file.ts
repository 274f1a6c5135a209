import { isUtf8 } from "node:buffer";
import { existsSync, readFileSync } from "node:fs";

import { type Document, isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit } from "yaml";
import type { z } from "zod";

import type { ContentError, SourceLocation } from "./content-error";

export interface SourceFile<Data> {
  path: string;
  data: Data;
  /** Returns the location of the entry at `keyPath`, or of its nearest existing ancestor. */
  getLocation: (...keyPath: PropertyKey[]) => SourceLocation;
}

export interface SourceFileResult<Data> {
  /** Absent when `errors` is not empty. */
  source?: SourceFile<Data>;
  errors: ContentError[];
}

const QUOTING_HINT = 'Put the value in double quotes if it contains ": " or starts with punctuation.';

/** Reads a YAML file in which every scalar is a string, and validates it against `schema`. */
export function readSourceFile<Data>(path: string, schema: z.ZodType<Data>): SourceFileResult<Data> {
  if (!existsSync(path)) {
    return { errors: [{ file: path, line: 1, message: "The file does not exist." }] };
  }
  const bytes = readFileSync(path);
  if (!isUtf8(bytes)) {
    return { errors: [{ file: path, line: 1, message: "The encoding is not UTF-8. Save the file as UTF-8." }] };
  }

  // The parser takes neither a no-break space for a space nor a lone carriage return for a line break.
  const text = new TextDecoder().decode(bytes).replace(/\p{Zs}/gu, " ").replace(/\r\n?/g, "\n");
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: "failsafe", prettyErrors: false, lineCounter });
  const locateOffset = (offset: number): SourceLocation => ({ file: path, line: lineCounter.linePos(offset).line });
  const getLocation = (...keyPath: PropertyKey[]): SourceLocation => locateOffset(findOffset(document, keyPath));

  const syntaxErrors = findSyntaxErrors(text, document).map(({ offset, message }) => ({ ...locateOffset(offset), message }));
  if (syntaxErrors.length > 0) {
    // Further errors on a line follow from its first.
    return { errors: syntaxErrors.filter((error) => error === syntaxErrors.find(({ line }) => line === error.line)) };
  }

  const result = schema.safeParse(document.toJS(), { error: describeMissingValue });
  if (!result.success) {
    return {
      errors: result.error.issues.map((issue) => {
        const fieldName = issue.path.findLast((key) => typeof key === "string");
        const unknownKey = issue.code === "unrecognized_keys" ? issue.keys.slice(0, 1) : [];
        return {
          ...getLocation(...issue.path, ...unknownKey),
          message: fieldName === undefined ? issue.message : `${fieldName}: ${issue.message}`,
        };
      }),
    };
  }
  return { source: { path, data: result.data, getLocation }, errors: [] };
}

function describeMissingValue({ input, path = [] }: z.core.$ZodRawIssue): string | undefined {
  if (input === null) {
    return path.length === 0 ? "The file is empty." : "The value is empty.";
  }
  return input === undefined ? "The field is missing." : undefined;
}

function findSyntaxErrors(text: string, document: Document): { offset: number; message: string }[] {
  // The parser often reports a tab as unrelated errors on other lines.
  const tabOffset = text.search(/^ *\t[ \t]*[^\s#]/m);
  if (tabOffset !== -1) {
    return [{ offset: tabOffset, message: "The line is indented with a tab. Indent the file with spaces." }];
  }
  const errors = [...document.errors, ...document.warnings].map(({ code, pos, message }) => ({
    offset: pos[0],
    message: code === "DUPLICATE_KEY" ? `${message}.` : `${message}. ${QUOTING_HINT}`,
  }));
  // YAML accepts each of these and drops part of the text.
  visit(document, {
    Scalar(_key, { type, comment, anchor, range }) {
      const offset = range?.[0] ?? 0;
      const hasInlineComment = typeof comment === "string" && /^[ \t]*#/.test(text.slice(range?.[1]));
      if (type === "PLAIN" && hasInlineComment) {
        errors.push({
          offset,
          message: `"#${comment}" is read as a comment. Put the value in double quotes, or the comment on its own line.`,
        });
      }
      if (anchor !== undefined) {
        errors.push({ offset, message: `"&${anchor}" is read as an anchor. ${QUOTING_HINT}` });
      }
    },
    Alias(_key, { source, range }) {
      errors.push({ offset: range?.[0] ?? 0, message: `"*${source}" is read as an alias. ${QUOTING_HINT}` });
    },
  });
  return errors;
}

function findOffset(document: Document, keyPath: PropertyKey[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const key of keyPath) {
    const pair = isMap(node) ? node.items.find((item) => isScalar(item.key) && item.key.value === key) : undefined;
    node = isSeq(node) ? node.items[Number(key)] : pair?.value;
    const startNode = pair?.key ?? node;
    if (!isNode(startNode)) {
      break;
    }
    offset = startNode.range?.[0] ?? offset;
  }
  return offset;
}
