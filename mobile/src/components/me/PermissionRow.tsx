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
}

/** Shows the state of a permission, and opens its page in the system settings. */
export function PermissionRow(props: PermissionRowProps): ReactNode {
  const { name, icon, title, purpose, consequence } = props;
  const { status, openSettings } = usePermission(name);
  if (!status) return null;

  const isGranted = status === "granted";
  const subtitle = isGranted ? `On · ${purpose}` : `Off · ${consequence}`;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isGranted ? "primary" : "break"} />}
      title={title}
      subtitle={subtitle}
      subtitleColor={isGranted ? "textSecondary" : "breakText"}
      trailingIcon="open-outline"
      accessibilityLabel={`${title}, ${subtitle}. Open settings`}
      onPress={openSettings}
    />
  );
}
