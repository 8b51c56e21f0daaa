import type { ReactNode } from "react";

import { IconButton } from "../../components/common/IconButton";
import { LoadingState } from "../../components/common/LoadingState";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { BestLengthCard } from "../../components/insights/BestLengthCard";
import { FocusTimesCard } from "../../components/insights/FocusTimesCard";
import { InsightSource } from "../../components/insights/InsightSource";
import { InsightThreshold } from "../../components/insights/InsightThreshold";
import { RoutineCard } from "../../components/insights/RoutineCard";
import { SuggestionCard } from "../../components/insights/SuggestionCard";
import { addUpSessionTotals } from "../../domain/insights";
import { buildRoutineDraft, describeRoutine } from "../../domain/insightTexts";
import { useInsightRefresh, useInsights } from "../../hooks/useInsights";
import { useUser } from "../../hooks/useUser";
import type { FocusStackParamList, TabScreenProps } from "../../navigation/routes";

function formatRefreshCount(count: number): string {
  if (count === 0) return "More refreshes tomorrow";
  return `${count} ${count === 1 ? "refresh" : "refreshes"} left today`;
}

export function InsightsScreen({
  navigation,
}: TabScreenProps<FocusStackParamList, "Insights">): ReactNode {
  const user = useUser();
  const insights = useInsights();
  const refresh = useInsightRefresh(insights);
  const { history, findings, aiInsight } = insights;
  const { failure, isPending, remainingCount } = refresh;
  if (!user) return null;

  if (!findings) {
    return (
      <Screen header={<StackHeader title="Insights" />}>
        <InsightThreshold
          completedCount={addUpSessionTotals(history.lengths).completedCount}
          onStartFocus={() => navigation.popTo("Focus")}
        />
      </Screen>
    );
  }

  const refreshButton = (
    <IconButton
      icon="refresh"
      label="Refresh"
      isDisabled={isPending || remainingCount === 0}
      onPress={refresh.refreshInsight}
    />
  );
  const header = (
    <StackHeader
      title="Insights"
      subtitle={formatRefreshCount(remainingCount)}
      action={refreshButton}
    />
  );

  if (isPending) {
    return (
      <Screen header={header}>
        <LoadingState
          title="Looking for your patterns…"
          message="The AI sees totals only, never your tasks."
          onCancel={refresh.cancelRequest}
        />
      </Screen>
    );
  }

  const routineDraft = buildRoutineDraft(findings, user.breakMinutes);
  return (
    <Screen header={header}>
      {failure && (
        <Notice
          icon={failure.code === "offline" ? "cloud-offline" : "alert-circle"}
          tone={aiInsight ? "break" : "muted"}
          title={failure.message}
          message={
            aiInsight
              ? "Your earlier insight is still here."
              : "Showing what your phone calculated."
          }
          onDismiss={refresh.cancelRequest}
        />
      )}
      <SuggestionCard insights={insights} findings={findings} />
      <BestLengthCard
        history={history}
        minutes={findings.bestSessionMinutes}
        defaultMinutes={user.focusMinutes}
      />
      <FocusTimesCard history={history} findings={findings} />
      <RoutineCard
        description={aiInsight?.recommendedRoutine ?? describeRoutine(findings)}
        onCreate={() => navigation.navigate("RoutineEditor", { draft: routineDraft })}
      />
      <InsightSource aiInsight={aiInsight} />
    </Screen>
  );
}
