// A worker thread does not inherit the TypeScript loader of the main thread.
require("tsx/cjs");

module.exports = require("./clip-worker.ts").writeClip;
