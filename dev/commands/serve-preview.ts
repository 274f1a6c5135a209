import { readEnvironment } from "@/server/environment";
import { runCommand } from "@/server/run-command";

import { addPreviewPages } from "../preview-pages";
import { buildDevelopmentServer } from "./development-server";

runCommand(async () => {
  const environment = readEnvironment();
  const server = await buildDevelopmentServer(environment);
  addPreviewPages(server);
  await server.listen({ host: environment.HOST, port: environment.PORT });
  console.log(`Preview: http://localhost:${environment.PORT}`);
});
