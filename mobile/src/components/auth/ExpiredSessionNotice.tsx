import { type ReactNode, useState } from "react";

import { formatCount } from "../../domain/format";
import { useUnsyncedCount } from "../../hooks/useUnsyncedCount";
import { Notice } from "../common/Notice";
import { SignOutDialog } from "./SignOutDialog";

export function ExpiredSessionNotice(): ReactNode {
  const unsyncedCount = useUnsyncedCount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <Notice
        icon="key"
        title="Please sign in again"
        message={
          unsyncedCount > 0
            ? `Your data is safe on this phone, with ${formatCount(unsyncedCount, "change")} waiting to sync.`
            : "Your data is safe on this phone."
        }
        action={{ label: "Sign out instead", onPress: () => setIsSigningOut(true) }}
      />
      <SignOutDialog isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}
