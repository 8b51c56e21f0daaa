import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "../../theme";
import type { IconName } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";

export interface MenuOption {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  /** A false entry is left out. */
  options: (MenuOption | false)[];
  /** Also called when an option is chosen. */
  onClose(): void;
}

export function MenuSheet({ options, ...sheetProps }: MenuSheetProps): ReactNode {
  const chosenAction = useRef<(() => void) | null>(null);

  // While the sheet is presented, a field on the next screen cannot take the keyboard.
  function runChosenAction(): void {
    chosenAction.current?.();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenAction}>
      <View style={styles.options}>
        {options
          .filter(option => option !== false)
          .map(({ title, subtitle, icon, tone, onPress }) => (
            <ListRow
              key={title}
              title={title}
              titleColor={tone === "error" ? "error" : undefined}
              subtitle={subtitle}
              accessibilityLabel={title}
              {...(subtitle ? { leading: <IconTile icon={icon} tone={tone} /> } : { icon })}
              onPress={() => {
                chosenAction.current = onPress;
                sheetProps.onClose();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
});
