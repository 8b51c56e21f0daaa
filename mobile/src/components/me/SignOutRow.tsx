import { type ReactNode, useState } from "react";

import { SignOutDialog } from "../auth/SignOutDialog";
import { ListRow } from "../common/ListRow";

export function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <SignOutDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
