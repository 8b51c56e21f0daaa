import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Run } from "../../domain/blocks";
import { Button } from "../common/Button";
import { RunDial } from "./RunDial";
import { RUN_LABELS } from "./runLabels";

/** Takes the place of the focus timer while `run` is active. */
export function ActiveRunPanel({ run }: { run: Run }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <RunDial run={run} />
      <Button
        label={`Open ${RUN_LABELS[run.kind].name.toLowerCase()}`}
        icon={run.kind === "attack" ? "flash" : "repeat"}
        onPress={() => navigation.navigate("Run")}
      />
    </>
  );
}
