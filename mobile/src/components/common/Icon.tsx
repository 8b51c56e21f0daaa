import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import { memo, type ReactNode } from "react";

import { useTheme } from "../../contexts/ThemeContext";
import type { ColorName } from "../../theme";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control that holds it supplies the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  // The glyph is empty until the icon font has loaded, so its width is reserved.
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ minWidth: size }}
    />
  );
});
