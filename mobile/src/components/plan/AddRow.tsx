import type { ReactNode } from "react";

import { ListRow } from "../common/ListRow";

interface AddRowProps {
  title: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** The last row of a `RowGroup` that the user can add to. */
export function AddRow(props: AddRowProps): ReactNode {
  return <ListRow {...props} icon="add" titleColor="primary" />;
}
