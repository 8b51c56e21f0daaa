import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../src/components/common/AppText";
import { ServicesContext } from "../../../src/contexts/ServicesContext";
import { useTheme } from "../../../src/contexts/ThemeContext";
import { spacing } from "../../../src/theme";
import type { PreviewControls } from "../controls";
import { PHONE_STARTED_EVENT, phoneNumber } from "../settings";
import { DeviceSection } from "./DeviceSection";
import { GeofenceSection } from "./GeofenceSection";
import { LoginSection } from "./LoginSection";
import { MailSection } from "./MailSection";
import { NotificationSection } from "./NotificationSection";
import { PermissionSection } from "./PermissionSection";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const BEZEL_WIDTH = 8;

/** The phone is an iframe of this same page, so that its modals and dimensions are its own. */
export function Workbench(): ReactNode {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const readControls = (): void => setControls(frameRef.current?.contentWindow?.preview);
    window.addEventListener(PHONE_STARTED_EVENT, readControls);
    return () => window.removeEventListener(PHONE_STARTED_EVENT, readControls);
  }, []);

  const frameStyle = {
    width: PHONE_WIDTH,
    height: Math.min(PHONE_HEIGHT, windowHeight - 2 * (BEZEL_WIDTH + spacing.md)),
    flexShrink: 0,
    alignSelf: "center",
    border: `${BEZEL_WIDTH}px solid ${colors.textSecondary}`,
    borderRadius: 48,
    backgroundColor: colors.background,
  };

  return (
    <View style={[styles.workbench, { backgroundColor: colors.background }]}>
      <iframe ref={frameRef} title="Phone" src={location.href} style={frameStyle} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <View>
          <AppText role="heading" variant="title">
            Focus Routine preview
          </AppText>
          <AppText color="textSecondary">
            Phone {phoneNumber}. These controls stand in for its operating system.
          </AppText>
        </View>
        {controls && (
          <ServicesContext value={controls.runtime.services}>
            <View style={styles.columns}>
              <View style={styles.column}>
                <LoginSection controls={controls} />
                <DeviceSection
                  controls={controls}
                  onRelaunch={() => {
                    setControls(undefined);
                    frameRef.current?.contentWindow?.location.reload();
                  }}
                />
                <MailSection />
              </View>
              <View style={styles.column}>
                <NotificationSection controls={controls} />
                <GeofenceSection controls={controls} />
                <PermissionSection controls={controls} />
              </View>
            </View>
          </ServicesContext>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  workbench: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  panel: { maxWidth: 960 },
  panelContent: { gap: spacing.lg, paddingVertical: spacing.xl },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: spacing.page },
  column: { flexGrow: 1, flexBasis: 380, gap: spacing.lg },
});
