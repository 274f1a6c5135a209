import { getButton, getPhraseRow, getText, openAsSubscriber } from "./support/app-actions";
import { recordClip } from "./support/audio-probe";
import { FREE_PHRASE, phrasebook, TAXI_PHRASES } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

const EXPECTED_FIRST_PHRASES = {
  "where toilet": /toilet/i,
  "allergic nuts": /nut/i,
  cab: /taxi/i,
  pharmcy: /pharmacy/i,
  "rogor xar": /როგორ ხარ/,
  wyali: /წყალი/,
  Rvino: /ღვინო/,
};

for (const [query, expectedText] of Object.entries(EXPECTED_FIRST_PHRASES)) {
  test(`searching "${query}" lists a matching phrase first`, async ({ page }) => {
    await page.goto("/");
    await page.getByRole("searchbox").pressSequentially(query);
    await expect(page.getByTestId(/^phrase-row-/).first()).toContainText(expectedText);
  });
}

test("a phrase plays from the search results", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("searchbox").fill(FREE_PHRASE.english);
  const clip = await recordClip(page, () =>
    getButton(page, /^Play:/)
      .first()
      .click(),
  );
  expect(clip.src).toContain(FREE_PHRASE.audioKey);
});

test("All words offers to clear a search that finds nothing", async ({ page }) => {
  await page.goto("/words");
  await page.getByRole("searchbox").fill("zzqzz");
  await expect(getText(page, "No words found")).toBeVisible();
  await getButton(page, "Clear search").click();
  await expect(page.getByTestId(`word-row-${phrasebook.pack.words[0].id}`)).toBeVisible();
});

test("a dictionary tile leads to a word grid and a word card", async ({ page }) => {
  await openAsSubscriber(page, "/dictionary");
  await getButton(page, /^Fruit, vegetables and herbs/).click();
  await getButton(page, /^ატამი/).click();
  await expect(page.getByRole("dialog", { name: "Word card" })).toContainText("peach");
});

test("a word card opened from a phrase explains the tapped form", async ({ page }) => {
  const { wordId, surface } = FREE_PHRASE.tokens[1];
  const form = phrasebook.wordsById.get(wordId).forms.find(({ georgian }) => georgian === surface);
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await getText(page, surface).click();
  await expect(getText(page, "In this phrase").locator("..")).toContainText(form.english);
});

test("Detail steps back to the previous phrase", async ({ page }) => {
  await page.goto(`/phrase/${TAXI_PHRASES[1].id}`);
  await getButton(page, "Previous phrase").click();
  await expect(page).toHaveURL(`/phrase/${TAXI_PHRASES[0].id}`);
  await expect(getButton(page, "Previous phrase")).toBeDisabled();
});

test("turning transliteration off hides it", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Off" }).click();
  await page.goto("/situation/taxi");
  await expect(getPhraseRow(page, FREE_PHRASE.id)).toContainText(FREE_PHRASE.georgian);
  await expect(getPhraseRow(page, FREE_PHRASE.id)).not.toContainText(FREE_PHRASE.translit);
});

test("after a double tap, one Back returns", async ({ page }) => {
  await page.goto("/");
  await getButton(page, /^First words/).evaluate((tile: HTMLElement) => {
    tile.click();
    tile.click();
  });
  await getButton(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Alaverdi" })).toBeVisible();
});

for (const routeName of ["topic", "situation", "phrase", "pattern", "show", "words", "licenses", "unknown"]) {
  test(`an unknown id under /${routeName} gets the not-found screen`, async ({ page }) => {
    await page.goto(`/${routeName}/constructor`);
    await getButton(page, "Go to Topics").click();
    await expect(page.getByRole("heading", { name: "Alaverdi" })).toBeVisible();
  });
}

for (const topic of phrasebook.pack.topics) {
  test(`every situation in "${topic.title}" opens and plays`, async ({ page }) => {
    await page.goto(`/topic/${topic.id}`);
    const situations = phrasebook.pack.situations.filter(({ topicId }) => topicId === topic.id);
    for (const situation of situations) {
      const [phrase] = phrasebook.phrasesBySituationId.get(situation.id);
      await getText(page, situation.title).click();
      await getButton(getPhraseRow(page, phrase.id), /^Play:/).click();
      await expect
        .poll(
          () => page.evaluate(() => window.playedClips.findLast(({ highlights }) => highlights.length > 0)?.src ?? ""),
          { intervals: [100] },
        )
        .toContain(phrase.audioKey);
      await getButton(page, "Back").click();
    }
  });
}

test("All words mounts few rows while another screen covers it", async ({ page }) => {
  await page.goto("/words");
  await page
    .getByTestId(/^word-row-/)
    .first()
    .click();
  await getButton(page, "Buy Premium").hover();
  expect(await page.getByTestId(/^word-row-/).count()).toBeLessThan(phrasebook.pack.words.length / 10);
});
