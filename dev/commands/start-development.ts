import { spawn } from "node:child_process";
import { once } from "node:events";

import { EXPO_CLI_PATH } from "@/scripts/expo-cli";
import { readEnvironment } from "@/server/environment";
import { runCommand } from "@/server/run-command";

import { buildDevelopmentServer } from "./development-server";

runCommand(async () => {
  const environment = readEnvironment();
  const server = await buildDevelopmentServer(environment);
  await server.listen({ host: environment.HOST, port: environment.PORT });

  const appPort = process.env.APP_PORT ?? "8081";
  console.log(`In a browser: http://localhost:${appPort}`);
  console.log("On a phone:   scan the QR code below, on the same network (see docs/phone-builds.md)");
  console.log(`Server:       http://localhost:${environment.PORT}`);

  const expo = spawn(process.execPath, [EXPO_CLI_PATH, "start", "dev", "--port", appPort], {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: String(environment.PORT) },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, "exit");
  process.exit(expo.exitCode ?? 0);
});
