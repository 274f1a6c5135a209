import * as z from "zod/mini";

const MIN_COMMENT_LENGTH = 5;
export const MAX_COMMENT_LENGTH = 500;
const MAX_EMAIL_LENGTH = 254;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

/** Counts code points, so that an emoji or a Georgian letter counts the same in the app, the server and PostgreSQL. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export const reportTypeSchema = z.enum(["translation", "audio", "transliteration", "picture", "other"]);

export const commentSchema = z.string().check(
  z.trim(),
  z.refine((text) => countCharacters(text) >= MIN_COMMENT_LENGTH, `Write at least ${MIN_COMMENT_LENGTH} characters.`),
  z.refine((text) => countCharacters(text) <= MAX_COMMENT_LENGTH, `Write at most ${MAX_COMMENT_LENGTH} characters.`),
  // PostgreSQL's text type cannot hold U+0000.
  z.refine((text) => !text.includes("\0"), "The comment has an invisible character that cannot be sent."),
);

const EMAIL_MESSAGE = "Enter a valid e-mail address, or leave it empty.";
export const emailSchema = z.email(EMAIL_MESSAGE).check(z.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE));

export const targetKindSchema = z.enum(["phrase", "word", "situation"]);

/** The body of `POST /reports`. */
export const reportSchema = z.object({
  id: z.uuid(),
  targetKind: targetKindSchema,
  targetId: z.string().check(z.regex(/^[\w-]{1,100}$/)),
  type: reportTypeSchema,
  comment: commentSchema,
  email: z.optional(emailSchema),
  contentVersion: z.int().check(z.nonnegative(), z.maximum(MAX_POSTGRES_INTEGER)),
  installId: z.uuid(),
  createdAt: z.iso.datetime({ offset: true }),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportType = Report["type"];
export type ReportTarget = Pick<Report, "targetKind" | "targetId">;
