import type { ReactNode } from "react";

import type { PermissionName, PermissionStatus } from "../../../src/services/permissions";
import { ChoiceRow, type ControlsProps, Section } from "./Section";
import { useSystemState } from "./useSystemState";

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: "notifications", label: "Notifications" },
  { name: "exactAlarms", label: "Exact alarms" },
  { name: "camera", label: "Camera" },
  { name: "locationWhenInUse", label: "Location in use" },
  { name: "locationAlways", label: "Location always" },
];

const STATUS_LABELS = { granted: "Granted", requestable: "Ask", blocked: "Blocked" };

export function PermissionSection({ controls }: ControlsProps): ReactNode {
  const { device, permissions } = controls.fakes;
  const { permissionStatuses, platform } = useSystemState(controls);

  // On a phone the user leaves the app for the system settings, and comes back.
  function changeInSettings(name: PermissionName, status: PermissionStatus): void {
    device.setForeground(false);
    permissions.setStatus(name, status);
    device.setForeground(true);
  }

  return (
    <Section title="Permissions">
      {PERMISSIONS.filter(({ name }) => name !== "exactAlarms" || platform === "android").map(
        ({ name, label }) => (
          <ChoiceRow
            key={name}
            label={label}
            options={STATUS_LABELS}
            value={permissionStatuses[name]}
            onChange={status => changeInSettings(name, status)}
          />
        ),
      )}
    </Section>
  );
}
