import { type ReactNode, useState } from "react";

import { ListRow } from "../../../src/components/common/ListRow";
import { Switch } from "../../../src/components/common/Switch";
import { phoneNumber } from "../settings";
import { ChoiceRow, type ControlsProps, Section } from "./Section";
import { useSystemState } from "./useSystemState";

const AI_MODES = { valid: "Valid", malformed: "Malformed", timeout: "Slow", unavailable: "Off" };

interface DeviceSectionProps extends ControlsProps {
  onRelaunch(): void;
}

function openNextPhone(): void {
  const url = new URL(location.href);
  url.searchParams.set("phone", String(phoneNumber + 1));
  window.open(url, "_blank", "popup,width=1000,height=900");
}

export function DeviceSection({ controls, onRelaunch }: DeviceSectionProps): ReactNode {
  const { connectivity, device, systemStore } = controls.fakes;
  const { isOnline, isInForeground, platform } = useSystemState(controls);
  const [aiMode, setAiMode] = useState(controls.getAiMode);
  const [hasLargeText, setHasLargeText] = useState(false);

  const switches = [
    { label: "Online", isOn: isOnline, onChange: connectivity.setOnline },
    { label: "In the foreground", isOn: isInForeground, onChange: device.setForeground },
    {
      label: "Large text",
      isOn: hasLargeText,
      onChange(isOn: boolean) {
        controls.setFontScale(isOn ? 2 : 1);
        setHasLargeText(isOn);
      },
    },
  ];

  return (
    <Section title="Phone">
      {switches.map(props => (
        <ListRow key={props.label} title={props.label} trailing={<Switch {...props} />} />
      ))}
      <ChoiceRow
        label="Platform"
        options={{ android: "Android", ios: "iOS" }}
        value={platform}
        onChange={newPlatform => {
          // Triggers differ by platform. The app schedules them again when it starts.
          systemStore.setState({ platform: newPlatform, pendingNotifications: [] });
          onRelaunch();
        }}
      />
      <ChoiceRow
        label="AI reply"
        options={AI_MODES}
        value={aiMode}
        onChange={mode => {
          controls.setAiMode(mode);
          setAiMode(mode);
        }}
      />
      <ListRow title="Kill and relaunch the app" trailingIcon="refresh" onPress={onRelaunch} />
      <ListRow title="Open another phone" trailingIcon="open-outline" onPress={openNextPhone} />
    </Section>
  );
}
