import type { ReactNode } from "react";

import { usePermission } from "../../hooks/usePermission";
import type { PermissionName } from "../../services/permissions";
import type { IconName } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

interface PermissionRowProps {
  name: PermissionName;
  icon: IconName;
  title: string;
  /** What the permission is for, shown while it is granted. */
  purpose: string;
  /** What does not work without it. */
  consequence: string;
  /** Being off is then no reason for a warning color. */
  isOptional?: boolean;
}

/** Shows the state of a permission, and opens its page in the system settings. */
export function PermissionRow(props: PermissionRowProps): ReactNode {
  const { name, icon, title, purpose, consequence, isOptional = false } = props;
  const { status, openSettings } = usePermission(name);
  if (!status) return null;

  const subtitle = status === "granted" ? `On · ${purpose}` : `Off · ${consequence}`;
  const offTone = isOptional ? "muted" : "break";
  const tone = status === "granted" ? "primary" : offTone;
  // iOS lists a permission in the settings only after the app has requested it.
  const settingsLink = status !== "requestable" && {
    trailingIcon: "open-outline" as const,
    accessibilityLabel: `${title}, ${subtitle}. Open settings`,
    onPress: openSettings,
  };
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      subtitleColor={tone === "break" ? "breakText" : "textSecondary"}
      {...settingsLink}
    />
  );
}
