import { type ReactNode, useState } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { Appearance } from "../../store/interfaceSlice";
import { setAppearance } from "../../store/settings";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { SegmentedControl } from "../common/SegmentedControl";
import { Sheet } from "../common/Sheet";

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceRow(): ReactNode {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.interface.appearance);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);

  return (
    <>
      <ListRow
        icon="moon-outline"
        title="Appearance"
        value={OPTIONS.find(option => option.value === appearance)?.label}
        trailingIcon="chevron-forward"
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title="Appearance"
        message="System follows your phone's light or dark setting."
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}>
        <SegmentedControl
          label="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={value => dispatch(setAppearance(value))}
        />
      </Sheet>
    </>
  );
}
