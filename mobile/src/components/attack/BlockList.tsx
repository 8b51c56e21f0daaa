import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { describeBlockChange } from "../../domain/attack";
import { type Block, isBlockEnded, isRunActive, type Run } from "../../domain/blocks";
import { formatDuration } from "../../domain/format";
import { radius } from "../../theme";
import { CheckCircle } from "../common/CheckCircle";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { RUN_LABELS } from "./runLabels";

const STATE_NAMES: Record<Block["state"], string> = {
  done: "done",
  active: "now",
  pending: "to do",
  missed: "over",
};

function BlockMarker({ state }: Pick<Block, "state">): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={STATE_NAMES[state]} style={styles.marker}>
      {state === "active" && (
        <View style={[styles.marker, styles.ring, { borderColor: colors.accent }]} />
      )}
      {state === "missed" && (
        <View style={[styles.marker, { backgroundColor: colors.breakContainer }]}>
          <Icon name="arrow-forward" size={16} color="breakText" />
        </View>
      )}
      {(state === "done" || state === "pending") && <CheckCircle isChecked={state === "done"} />}
    </View>
  );
}

export function BlockList({ run }: { run: Run }): ReactNode {
  function renderBlock(block: Block, index: number): ReactNode {
    const change = isRunActive(run) ? describeBlockChange(run, block) : undefined;
    const state = block.state === "active" && !isRunActive(run) ? "pending" : block.state;
    return (
      <ListRow
        key={index}
        leading={<BlockMarker state={state} />}
        title={block.label}
        titleColor={isBlockEnded(block) ? "textSecondary" : "text"}
        subtitle={state === "missed" ? RUN_LABELS[run.kind].missed : change}
        subtitleColor={change ? "insight" : "textSecondary"}
        value={formatDuration(block.minutes)}
      />
    );
  }

  // Right after a replan the ended blocks make way, so that the changes are in view.
  const isReplanned = isRunActive(run) && run.replanOutcome?.status === "applied";
  const blocks = isReplanned ? run.blocks.filter(block => !isBlockEnded(block)) : run.blocks;
  return <RowGroup>{blocks.map(renderBlock)}</RowGroup>;
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  ring: { borderWidth: 8 },
});
