import { Command, Option } from "commander";

import { indexById } from "@/lib/collections";
import { reportTypeSchema, targetKindSchema } from "@/lib/reports/schema";
import { type Database, describeDatabaseError, openDatabase } from "@/server/database/database";
import {
  eraseReports,
  listReports,
  type ReportFilter,
  resolveReports,
  type StoredReport,
} from "@/server/database/reports";
import { readEnvironment } from "@/server/environment";

import type { BuildOptions } from "../content/build-content";
import { readSources, type Sources } from "../content/sources";
import { formatCsv } from "./csv";

type ReportRow = StoredReport & { targetText: string };

export const reportsCommand = new Command("reports").description("triage the reports in DATABASE_URL");

reportsCommand
  .command("list", { isDefault: true })
  .description("list reports beside the text that they concern, oldest first")
  .addOption(new Option("--status <status>").choices(["open", "resolved", "all"]).default("open"))
  .addOption(new Option("--type <type>").choices(reportTypeSchema.options))
  .addOption(new Option("--kind <kind>").choices(targetKindSchema.options))
  .option("--target <id>", "the id of a phrase, word or situation")
  .option("--csv", "print CSV")
  .action(async (_options, command: Command) => {
    const options = command.optsWithGlobals<ReportFilter & BuildOptions & { csv?: boolean }>();
    const reports = await runWithDatabase((database) => listReports(database, options));
    const rows = addTargetText(reports, readSources(options.sourceDirectory));
    process.stdout.write(
      options.csv ? formatReportCsv(rows) : `${rows.map(formatReport).join("")}Reports: ${rows.length}\n`,
    );
  });

reportsCommand
  .command("resolve")
  .description("mark reports as resolved")
  .argument("<ids...>")
  .action(async (ids: string[]) => {
    const resolvedIds = await runWithDatabase((database) => resolveReports(database, ids));
    console.log(`Resolved: ${resolvedIds.length}`);
    const unknownIds = ids.filter((id) => !resolvedIds.includes(id));
    if (unknownIds.length > 0) {
      throw new Error(`Unknown report ids: ${unknownIds.join(", ")}`);
    }
  });

reportsCommand
  .command("erase")
  .description("delete one person's reports, including those sent from the same install without an address")
  .argument("<email-or-install-id>")
  .action(async (emailOrInstallId: string) => {
    console.log(`Erased: ${await runWithDatabase((database) => eraseReports(database, emailOrInstallId.trim()))}`);
  });

async function runWithDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  const database = openDatabase(readEnvironment().DATABASE_URL);
  try {
    return await operation(database);
  } catch (error) {
    throw new Error(`The database at DATABASE_URL is unavailable: ${describeDatabaseError(error)}`);
  } finally {
    await database.close();
  }
}

/** Takes the text from the sources, not the pack, so that listing works while a correction is unfinished. */
function addTargetText(reports: StoredReport[], sources: Sources): ReportRow[] {
  const targets = {
    phrase: indexById(sources.phrases),
    word: indexById(sources.words),
    situation: indexById(sources.situations),
  };
  return reports.map((report) => {
    const target = targets[report.targetKind].get(report.targetId) ?? { title: "(not in the current content)" };
    return { ...report, targetText: "title" in target ? target.title : `${target.ka} | ${target.en}` };
  });
}

function formatReport(row: ReportRow): string {
  return [
    `${row.id}  ${row.status}  ${row.type}  ${row.receivedAt.toISOString()}  content version ${row.contentVersion}`,
    `  ${row.targetKind} ${row.targetId}: ${row.targetText}`,
    `  comment: ${escapeControlCharacters(row.comment)}`,
    `  from: ${row.email ?? "no e-mail"}, install ${row.installId}`,
    "\n",
  ].join("\n");
}

/** Escapes the characters that a terminal would act on: control codes, line breaks and bidirectional overrides. */
function escapeControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, (character) =>
    character === "\n" ? "\\n" : `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

function formatReportCsv(rows: ReportRow[]): string {
  return formatCsv(rows, [
    "id",
    "status",
    "type",
    "targetKind",
    "targetId",
    "targetText",
    "comment",
    "email",
    "installId",
    "contentVersion",
    "createdAt",
    "receivedAt",
  ]);
}
