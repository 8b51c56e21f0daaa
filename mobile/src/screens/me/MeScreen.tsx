import type { ReactNode } from "react";

import { ListRow } from "../../components/common/ListRow";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { Stepper } from "../../components/common/Stepper";
import { TabHeader } from "../../components/common/TabHeader";
import { AppearanceRow } from "../../components/me/AppearanceRow";
import { DeleteAccountRow } from "../../components/me/DeleteAccountRow";
import { ExportRow } from "../../components/me/ExportRow";
import { NotificationsRow } from "../../components/me/NotificationsRow";
import { ProfileCard } from "../../components/me/ProfileCard";
import { SignOutRow } from "../../components/me/SignOutRow";
import { SyncFailureNotice } from "../../components/me/SyncFailureNotice";
import { BREAK_MINUTES_RANGE, FOCUS_MINUTES_RANGE } from "../../domain/timer";
import { useCalendar } from "../../hooks/useCalendar";
import { useAppDispatch } from "../../hooks/useStore";
import { useUser } from "../../hooks/useUser";
import type { MeStackParamList, TabScreenProps } from "../../navigation/routes";
import { updateProfile } from "../../store/settings";

/** "America/New_York" becomes "New York". */
function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, "").replaceAll("_", " ");
}

export function MeScreen({ navigation }: TabScreenProps<MeStackParamList, "Me">): ReactNode {
  const dispatch = useAppDispatch();
  const { timeZone } = useCalendar();
  const user = useUser();
  if (!user) return null;

  return (
    <Screen header={<TabHeader title="Me" />}>
      <ProfileCard user={user} />
      <SyncFailureNotice />
      <RowGroup>
        <Stepper
          {...FOCUS_MINUTES_RANGE}
          label="Session length"
          value={user.focusMinutes}
          step={5}
          unit="min"
          onChange={focusMinutes => dispatch(updateProfile({ focusMinutes }))}
        />
        <Stepper
          {...BREAK_MINUTES_RANGE}
          label="Break length"
          value={user.breakMinutes}
          unit="min"
          onChange={breakMinutes => dispatch(updateProfile({ breakMinutes }))}
        />
      </RowGroup>
      <RowGroup>
        <AppearanceRow />
        <ListRow icon="earth-outline" title="Time zone" value={formatTimeZone(timeZone)} />
        <NotificationsRow onPress={() => navigation.navigate("Notifications")} />
        <ExportRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title="Change password"
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
