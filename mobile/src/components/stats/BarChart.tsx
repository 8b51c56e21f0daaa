import { Canvas, Rect } from "@shopify/react-native-skia";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatCount } from "../../domain/format";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { AnimatedBar } from "./AnimatedBar";
import { findPeakIndex, type ChartBar } from "./statsLabels";

interface BarChartProps {
  bars: ChartBar[];
  /** A new value resets the selection and grows the bars again. The canvas stays mounted. */
  periodKey: string;
  /** The chart in one sentence, for screen readers. It is shown when every bar is empty. */
  summary: string;
}

const PLOT_HEIGHT = 184;
const VALUE_LABEL_HEIGHT = 26;
const AXIS_LABEL_WIDTH = 64;
const EMPTY_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT = 8;
const GAP_RATIO = 0.22;
/** A short session should not fill the chart. */
const MIN_SCALE_MINUTES = 30;
const MAX_LABEL_SCALE = 1.3;

/** A tap or a horizontal drag selects a bar and shows its value. The tallest starts selected. */
export function BarChart({ bars, periodKey, summary }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const [pick, setPick] = useState<{ periodKey: string; index: number } | null>(null);
  const pickedIndex = pick?.periodKey === periodKey ? pick.index : null;
  const peakIndex = findPeakIndex(bars);
  const selectedIndex = peakIndex === null ? -1 : (pickedIndex ?? peakIndex);
  const selectedBar = bars[selectedIndex];

  const columnWidth = width / (bars.length - GAP_RATIO);
  const barWidth = columnWidth * (1 - GAP_RATIO);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...bars.map(bar => bar.minutes));
  // Narrow bars have their value above the whole plot, where it covers no neighbor.
  const isDense = bars.length > 7;

  function getCenterX(index: number): number {
    return index * columnWidth + barWidth / 2;
  }

  function getBarHeight({ minutes }: ChartBar): number {
    if (minutes === 0) return EMPTY_BAR_HEIGHT;
    return Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * (PLOT_HEIGHT - VALUE_LABEL_HEIGHT));
  }

  function getBarColor({ minutes }: ChartBar, index: number): string {
    if (index === selectedIndex) return colors.chartSelection;
    return minutes === 0 ? colors.surfaceMuted : colors.accent;
  }

  function selectBar(index: number): void {
    if (index === selectedIndex || !bars[index]) return;
    haptics.playHaptic("selection");
    setPick({ periodKey, index });
  }

  function renderValueLabel(bar: ChartBar): ReactNode {
    const labelWidth = isDense ? 150 : 80;
    const centeredLeft = getCenterX(selectedIndex) - labelWidth / 2;
    const left = isDense ? Math.min(Math.max(0, centeredLeft), width - labelWidth) : centeredLeft;
    const clampedAlignment = left > centeredLeft ? "left" : "right";
    const bottom = isDense ? PLOT_HEIGHT - VALUE_LABEL_HEIGHT : getBarHeight(bar);
    return (
      <AppText
        variant="captionStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        numberOfLines={1}
        style={[
          styles.valueLabel,
          { left, bottom, width: labelWidth },
          { textAlign: Math.abs(left - centeredLeft) < spacing.xl ? "center" : clampedAlignment },
        ]}>
        {bar.valueLabel}
      </AppText>
    );
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .onUpdate(event => selectBar(Math.floor(event.x / columnWidth)));

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <View accessible role="img" aria-label={summary} style={styles.plot}>
        <Canvas style={styles.plot}>
          {selectedBar && isDense && (
            <Rect
              x={getCenterX(selectedIndex) - 0.75}
              y={VALUE_LABEL_HEIGHT}
              width={1.5}
              height={PLOT_HEIGHT - VALUE_LABEL_HEIGHT}
              color={colors.divider}
            />
          )}
          {bars.map((bar, index) => (
            <AnimatedBar
              key={`${periodKey}:${index}`}
              x={index * columnWidth}
              baselineY={PLOT_HEIGHT}
              width={barWidth}
              height={getBarHeight(bar)}
              color={getBarColor(bar, index)}
            />
          ))}
        </Canvas>
        {selectedBar ? (
          renderValueLabel(selectedBar)
        ) : (
          <AppText color="textSecondary" isCentered style={styles.emptyMessage}>
            {summary}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {bars.map(
          ({ axisLabel }, index) =>
            axisLabel !== undefined && (
              <AppText
                key={index}
                variant={index === selectedIndex ? "captionStrong" : "caption"}
                color={index === selectedIndex ? "text" : "textSecondary"}
                isCentered
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[styles.axisLabel, { left: getCenterX(index) - AXIS_LABEL_WIDTH / 2 }]}>
                {axisLabel}
              </AppText>
            ),
        )}
      </View>
      {selectedBar && (
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
          <View role="radiogroup" aria-label="Bars" style={styles.targets}>
            {bars.map((bar, index) => (
              <Pressable
                key={index}
                role="radio"
                aria-label={`${bar.name}, ${formatCount(bar.minutes, "minute")}`}
                aria-checked={index === selectedIndex}
                onPress={() => selectBar(index)}
                style={styles.target}
              />
            ))}
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  plot: { height: PLOT_HEIGHT },
  valueLabel: { position: "absolute", paddingBottom: 2 },
  emptyMessage: { position: "absolute", top: "35%", left: 0, right: 0 },
  axis: { height: 26 },
  axisLabel: { position: "absolute", top: 6, width: AXIS_LABEL_WIDTH },
  targets: { position: "absolute", inset: 0, flexDirection: "row" },
  target: { flex: 1 },
});
