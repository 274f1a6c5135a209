import { phoneFileStore } from "./phone-file-store";

/** The native file system, reduced to the behaviour in expo-file-system's iOS and Android sources. */
const mockDisk = { files: new Map(), documentsUri: "", maxWriteBytes: Infinity };

const mockListUris = (uri) => [...mockDisk.files.keys()].filter((fileUri) => `${fileUri}/`.startsWith(`${uri}/`));

jest.mock("expo-file-system", () => {
  class Directory {
    constructor(...segments) {
      this.uri = segments.join("/");
    }
    get exists() {
      return mockListUris(this.uri).length > 0;
    }
  }
  class File extends Directory {
    get size() {
      return mockDisk.files.get(this.uri).length;
    }
    create() {
      mockDisk.files.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      mockDisk.files.set(this.uri, bytes.slice(0, mockDisk.maxWriteBytes));
    }
    async move(destination) {
      mockDisk.files.set(destination.uri, mockDisk.files.get(this.uri));
      mockDisk.files.delete(this.uri);
    }
  }
  const Paths = {
    get document() {
      return mockDisk.documentsUri;
    },
  };
  return { Directory, File, Paths };
});

jest.mock("expo-file-system/legacy", () => ({
  async readDirectoryAsync(uri) {
    if (mockListUris(uri).length === 0) {
      throw new Error(`Location ${uri} could not be read.`);
    }
    return mockListUris(uri).map((fileUri) => fileUri.slice(uri.length + 1));
  },
  deleteAsync: async (uri) => mockListUris(uri).forEach((fileUri) => mockDisk.files.delete(fileUri)),
}));

const bytes = new Uint8Array([1, 2, 3]);

beforeEach(() => {
  Object.assign(mockDisk, { files: new Map(), documentsUri: "file:///documents", maxWriteBytes: Infinity });
});

it("writes one file, under the directory that Android's backup excludes", async () => {
  await phoneFileStore.writeFile("audio", "clip.mp3", bytes);
  expect([...mockDisk.files]).toEqual([["file:///documents/offline/audio/clip.mp3", bytes]]);
});

it("does not give a short write its name", async () => {
  mockDisk.maxWriteBytes = 2;
  await expect(phoneFileStore.writeFile("audio", "clip.mp3", bytes)).rejects.toThrow("Wrote 2 bytes");
  expect(await phoneFileStore.getFileUri("audio", "clip.mp3")).toBeNull();
});

it("lists nothing in a directory that does not exist", async () => {
  expect(await phoneFileStore.listFiles("audio")).toEqual([]);
});

it("builds a URI from the current documents directory", async () => {
  mockDisk.documentsUri = "file:///moved";
  mockDisk.files.set("file:///moved/offline/audio/clip.mp3", bytes);
  expect(await phoneFileStore.getFileUri("audio", "clip.mp3")).toBe("file:///moved/offline/audio/clip.mp3");
});

it("keeps the packs when it deletes the audio", async () => {
  await phoneFileStore.writeFile("audio", "clip.mp3", bytes);
  await phoneFileStore.writeFile("packs", "2.json", bytes);
  await phoneFileStore.deleteDirectory("audio");
  expect(await phoneFileStore.listFiles("audio")).toEqual([]);
  expect(await phoneFileStore.listFiles("packs")).toEqual(["2.json"]);
});
