import { createPack } from "@/test/search-pack";

import { loadSearchIndex } from "./search-index";

test("builds the index of a pack once", () => {
  const pack = createPack({});
  expect(loadSearchIndex(pack)).toBe(loadSearchIndex(pack));
});

test("builds a new index for another pack object", async () => {
  expect(await loadSearchIndex(createPack({}))).not.toBe(await loadSearchIndex(createPack({})));
});
