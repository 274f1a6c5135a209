import { createServerClient } from "./server-client";

const server = createServerClient("https://server.invalid/");
let fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("The test set no response."));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("ignores a trailing slash in the server's address", () => {
  expect(server.getClipUrl("clip.mp3")).toBe("https://server.invalid/audio/clip.mp3");
});

it.each([
  ["the version check", () => server.fetchContentVersion()],
  ["a pack request", () => server.fetchPackText(2)],
])("aborts and rejects %s when its body never settles, as on iOS", async (_, sendRequest) => {
  fetchMock.mockResolvedValue(new Response(new ReadableStream()));
  await Promise.all([expect(sendRequest()).rejects.toThrow("aborted"), jest.runAllTimersAsync()]);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

it.each([
  [201, true],
  [200, false],
  [503, false],
])("resolves a report answered with status %i to %s", async (status, isStored) => {
  fetchMock.mockResolvedValue(new Response(null, { status }));
  expect(await server.postReport({})).toBe(isStored);
});

it("leaves no timer after a failed request", async () => {
  await expect(server.fetchContentVersion()).rejects.toThrow();
  expect(jest.getTimerCount()).toBe(0);
});
