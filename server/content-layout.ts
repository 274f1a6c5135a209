import path from "node:path";

/** The paths inside a content directory, which the content build and publishing write and the server reads. */
export interface ContentLayout {
  versionFile: string;
  audioDirectory: string;
  archiveDirectory: string;
  packDirectory: string;
}

export function getContentLayout(contentDirectory: string): ContentLayout {
  return {
    versionFile: path.resolve(contentDirectory, "version.json"),
    audioDirectory: path.resolve(contentDirectory, "audio"),
    archiveDirectory: path.resolve(contentDirectory, "archives"),
    packDirectory: path.resolve(contentDirectory, "packs"),
  };
}

export function getPackFileName(version: number): string {
  return `${version}.json.gz`;
}
