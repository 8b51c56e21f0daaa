import { type ReactNode, useState } from "react";

import { useAccountRequest } from "../../hooks/useAccountRequest";
import { useAppDispatch } from "../../hooks/useStore";
import { exportData } from "../../store/exportData";
import { FailureNotice } from "../auth/FailureNotice";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import { UserMascot } from "../common/UserMascot";

export function ExportRow(): ReactNode {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { send, clearFailure, failure, isPending } = useAccountRequest({
    sendRequest: () => dispatch(exportData()),
    onSuccess: () => setIsSheetVisible(false),
  });

  function openSheet(): void {
    if (failure) clearFailure();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Export my data"
        value={isPending ? "Preparing…" : undefined}
        trailingIcon="chevron-forward"
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Export my data"
        message="Your sessions, tasks, routines, reminders, photos and videos, in one ZIP file. A big album can take a few minutes."
        mascot={<UserMascot mood={isPending ? "focus" : "idle"} />}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={isPending ? "Preparing…" : "Export"}
            icon="share-outline"
            isLoading={isPending}
            onPress={send}
          />
        }>
        {failure && <FailureNotice title="Couldn't export your data" failure={failure} />}
      </Sheet>
    </>
  );
}
