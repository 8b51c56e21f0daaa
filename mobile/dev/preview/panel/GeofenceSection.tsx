import type { ReactNode } from "react";

import { Chip } from "../../../src/components/common/Chip";
import { ListRow } from "../../../src/components/common/ListRow";
import { type ControlsProps, EmptyRow, Section } from "./Section";
import { useSystemState } from "./useSystemState";

export function GeofenceSection({ controls }: ControlsProps): ReactNode {
  const { geofence } = controls.fakes;
  const { geofenceRegions } = useSystemState(controls);

  return (
    <Section title="Geofences">
      {geofenceRegions.length === 0 && <EmptyRow text="No place reminder is monitored." />}
      {geofenceRegions.map(({ reminderId, title, radiusM, direction }) => (
        <ListRow
          key={reminderId}
          title={title}
          subtitle={`${radiusM} m · fires at most once in 10 minutes`}
          trailing={
            <Chip
              label={direction === "enter" ? "Enter" : "Leave"}
              onPress={() => void geofence.simulateTransition(reminderId, direction)}
            />
          }
        />
      ))}
    </Section>
  );
}
