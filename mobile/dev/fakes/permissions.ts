import type { PermissionName, Permissions, PermissionStatus } from "../../src/services/permissions";
import type { SystemStore } from "./systemState";

export interface FakePermissions extends Permissions {
  /** The permissions for which a system prompt was shown. */
  readonly promptedNames: PermissionName[];
  readonly openedSettings: PermissionName[];
  isGranted(name: PermissionName): boolean;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** The status after the next prompt for `name`. Without it the prompt grants the permission. */
  setNextAnswer(name: PermissionName, status: PermissionStatus): void;
}

export function createFakePermissions(store: SystemStore): FakePermissions {
  const promptedNames: PermissionName[] = [];
  const openedSettings: PermissionName[] = [];
  const nextAnswers = new Map<PermissionName, PermissionStatus>();

  function getStatus(name: PermissionName): PermissionStatus {
    const { platform, permissionStatuses } = store.getState();
    return platform === "ios" && name === "exactAlarms" ? "granted" : permissionStatuses[name];
  }

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    const { permissionStatuses } = store.getState();
    store.setState({ permissionStatuses: { ...permissionStatuses, [name]: status } });
  }

  return {
    promptedNames,
    openedSettings,
    getStatus: async name => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === "requestable") {
        promptedNames.push(name);
        setStatus(name, nextAnswers.get(name) ?? "granted");
        nextAnswers.delete(name);
      }
      return getStatus(name);
    },
    openSettings: async name => void openedSettings.push(name),
    isGranted: name => getStatus(name) === "granted",
    setStatus,
    setNextAnswer: (name, status) => void nextAnswers.set(name, status),
  };
}
