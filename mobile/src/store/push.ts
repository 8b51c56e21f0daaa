import { defineLocalValue } from "../database/localValue";
import type { Services } from "../services";
import { appLaunched } from "./events";
import { hasReconnected, selectCanReachServer } from "./sync";
import type { StartListening } from "./types";

const installationTokenValue = defineLocalValue<string | null>("installationToken", null);

function getInstallationToken({ database, device }: Services): string {
  const storedToken = installationTokenValue.read(database);
  if (storedToken !== null) return storedToken;

  const token = device.generateId();
  installationTokenValue.write(database, token);
  return token;
}

export function addPushListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectCanReachServer(state) &&
      state.device.isInForeground &&
      (appLaunched.match(action) || hasReconnected(state, previousState)),
    effect: async (_action, { extra: { services } }) => {
      const token = getInstallationToken(services);
      // Push only makes a sync come sooner, and the next foreground registers again.
      await services.pushGateway.register(token, services.device.platform).catch(() => undefined);
    },
  });
}
