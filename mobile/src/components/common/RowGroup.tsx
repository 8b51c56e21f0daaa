import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { spacing, type Tone } from "../../theme";
import { Card } from "./Card";

interface RowGroupProps {
  tone?: Tone;
  children: ReactNode;
}

/** A card of rows, with a divider between each two. Each row supplies its own padding. */
export function RowGroup({ tone, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card tone={tone} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: "hidden" },
  divider: { marginHorizontal: spacing.lg },
});
