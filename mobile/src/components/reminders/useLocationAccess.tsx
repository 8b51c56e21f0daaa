import { useCallback, useRef, useState, type ReactNode } from "react";

import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { UserMascot } from "../common/UserMascot";

interface LocationAccess {
  /** Resolves, once the sheet has left the screen, to whether place reminders can work. */
  requestAccess(): Promise<boolean>;
  /** Render this anywhere in the screen. */
  accessSheet: ReactNode;
}

/** Google Play requires this before the prompt, with the words about the app being closed. */
const DISCLOSURE =
  "Focus Routine uses your location to remind you when you arrive at or leave a place, even when " +
  "the app is closed or not in use.";

const ALWAYS_OPTION_NAMES = { android: "Allow all the time", ios: "Change to Always Allow" };

/** The disclosure, then the two system prompts: while using the app, and always. */
export function useLocationAccess(): LocationAccess {
  const { device, permissions } = useServices();
  const whenInUse = usePermission("locationWhenInUse");
  const always = usePermission("locationAlways");
  const [isVisible, setIsVisible] = useState(false);
  const [step, setStep] = useState<"disclosure" | "always">("disclosure");
  const [isPrompting, setIsPrompting] = useState(false);
  const notifyDismissed = useRef<() => void>(null);

  const requestAccess = useCallback(async () => {
    if ((await permissions.getStatus("locationAlways")) === "requestable") {
      setStep("disclosure");
      setIsVisible(true);
      await new Promise<void>(resolve => {
        notifyDismissed.current = resolve;
      });
    }
    return (await permissions.getStatus("locationAlways")) === "granted";
  }, [permissions]);

  async function showSystemPrompt(): Promise<void> {
    setIsPrompting(true);
    try {
      const status = await (step === "disclosure" ? whenInUse : always).request();
      const hasNextStep =
        step === "disclosure" &&
        status === "granted" &&
        (await permissions.getStatus("locationAlways")) === "requestable";
      if (hasNextStep) setStep("always");
      else setIsVisible(false);
    } finally {
      setIsPrompting(false);
    }
  }

  const texts = {
    disclosure: { title: "Let Pip notice this place", message: DISCLOSURE },
    always: {
      title: "One more step",
      message: `Choose “${ALWAYS_OPTION_NAMES[device.platform]}” next, so the reminder works while the app is closed.`,
    },
  };

  return {
    requestAccess,
    accessSheet: (
      <Sheet
        {...texts[step]}
        isVisible={isVisible}
        mascot={<UserMascot />}
        onClose={() => setIsVisible(false)}
        onDismissed={() => notifyDismissed.current?.()}
        footer={
          <>
            <Button
              label="Continue"
              isLoading={isPrompting}
              onPress={() => void showSystemPrompt()}
            />
            <Button label="Not now" variant="plain" onPress={() => setIsVisible(false)} />
          </>
        }>
        {step === "disclosure" && (
          <Notice
            icon="lock-closed"
            tone="primary"
            title="Your phone does the checking"
            message="Your account keeps only your pins and the times they went off."
          />
        )}
      </Sheet>
    ),
  };
}
