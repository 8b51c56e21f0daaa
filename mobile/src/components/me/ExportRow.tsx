import { type ReactNode, useState } from "react";

import { useAccountRequest } from "../../hooks/useAccountRequest";
import { useAppDispatch } from "../../hooks/useStore";
import { exportData } from "../../store/exportData";
import { FailureNotice } from "../auth/FailureNotice";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import { UserMascot } from "../common/UserMascot";

const DESCRIPTION =
  "Your sessions, tasks, routines, reminders, photos and videos, in one ZIP file. A big album can take a few minutes.";

/** The export goes on when its sheet is closed, and a failure opens the sheet again. */
export function ExportRow(): ReactNode {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sendRequest, clearFailure, failure, isPending } = useAccountRequest({
    sendRequest: () => dispatch(exportData()),
    onSuccess: () => setIsSheetVisible(false),
  });

  function closeSheet(): void {
    if (failure) clearFailure();
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Export my data"
        value={isPending ? "Preparing…" : undefined}
        trailingIcon="chevron-forward"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible || failure !== null}
        title="Export my data"
        message={failure ? undefined : DESCRIPTION}
        mascot={<UserMascot mood={isPending ? "focus" : "idle"} />}
        onClose={closeSheet}
        footer={
          <Button
            label={isPending ? "Preparing…" : "Export"}
            icon="share-outline"
            isLoading={isPending}
            onPress={sendRequest}
          />
        }>
        {failure && <FailureNotice title="Couldn't export your data" failure={failure} />}
      </Sheet>
    </>
  );
}
