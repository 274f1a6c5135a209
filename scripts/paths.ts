import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, "content");
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "build");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
