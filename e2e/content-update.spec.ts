import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readCurrentPack } from "@/scripts/content/content-directory";
import { runEditorCli } from "@/test/editor-process";

import {
  DOWNLOAD_TIMEOUT_MS,
  downloadAudio,
  getButton,
  getText,
  playDetail,
  submitReport,
  waitForDownload,
} from "./support/app-actions";
import { FREE_PHRASE } from "./support/built-pack";
import { databaseTest, expect } from "./support/fixtures";

const CORRECTED_GEORGIAN = FREE_PHRASE.georgian.replace(/\.$/, ", გთხოვთ.");
const ADDED_TOKEN = "გთხოვთ.";
const DETAIL_PATH = `/phrase/${FREE_PHRASE.id}`;

/** A copy of the real sources and their build, beside a content directory that serves the app's own pack. */
function createEditorWorkspace(databaseUrl: string) {
  const directory = mkdtempSync(path.join(tmpdir(), "alaverdi-"));
  const [sourceDirectory, buildDirectory, contentDirectory] = ["content", "build", "build/content"].map(
    (original, index) => {
      const copy = path.join(directory, String(index));
      cpSync(original, copy, { recursive: true });
      return copy;
    },
  );
  const environment = { DATABASE_URL: databaseUrl, CONTENT_DIR: contentDirectory };

  async function runEditor(...args: string[]) {
    const { exitCode, stdout, stderr } = await runEditorCli(args, { sourceDirectory, buildDirectory, environment });
    expect(exitCode, stderr).toBe(0);
    return stdout;
  }

  async function publishCorrection() {
    const sourceFile = path.join(sourceDirectory, "situations/city/taxi.yaml");
    writeFileSync(sourceFile, readFileSync(sourceFile, "utf8").replace(FREE_PHRASE.georgian, CORRECTED_GEORGIAN));
    await runEditor("publish");
    return readCurrentPack(contentDirectory).phrases.find(({ id }) => id === FREE_PHRASE.id);
  }

  return { directory, environment, runEditor, publishCorrection };
}

const test = databaseTest.extend<{ workspace: ReturnType<typeof createEditorWorkspace> }>({
  workspace: async ({ database }, use) => {
    const workspace = createEditorWorkspace(database.url);
    await use(workspace);
    rmSync(workspace.directory, { recursive: true });
  },
  serverSettings: ({ workspace }, use) => use(workspace.environment),
});

test.describe.configure({ timeout: 3 * DOWNLOAD_TIMEOUT_MS });

test(
  "a reported phrase is corrected, published, shown and played",
  { tag: "@database" },
  async ({ page, workspace }) => {
    await page.goto(DETAIL_PATH);
    await submitReport(page, "It needs a please");
    await page.goto("/settings");
    await expect(getText(page, "Sent")).toBeVisible();

    const listing = await workspace.runEditor("reports", "list");
    expect(listing).toContain("It needs a please");
    expect(listing).toContain(FREE_PHRASE.georgian);
    const correctedPhrase = await workspace.publishCorrection();

    await page.goto(DETAIL_PATH);
    await expect(getText(page, ADDED_TOKEN)).toBeVisible();
    const clip = await playDetail(page);
    expect(clip.src).toContain(correctedPhrase.audioKey);
    expect(clip.highlights.at(-1).text).toContain(ADDED_TOKEN);
  },
);

test(
  "a subscriber with the download keeps the old phrase until the update",
  { tag: "@database" },
  async ({ page, workspace }) => {
    await downloadAudio(page);
    await workspace.publishCorrection();
    await page.reload();
    await expect(getText(page, "Update available")).toBeVisible();

    await page.goto(DETAIL_PATH);
    expect((await playDetail(page)).src).toMatch(/^blob:/);
    await expect(getText(page, ADDED_TOKEN)).toBeHidden();

    await page.goto("/settings");
    await getButton(page, "Update").click();
    await waitForDownload(page);
    await page.goto(DETAIL_PATH);
    await expect(getText(page, ADDED_TOKEN)).toBeVisible();
    expect((await playDetail(page)).src).toMatch(/^blob:/);
  },
);
