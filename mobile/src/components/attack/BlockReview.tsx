import type { ReactNode } from "react";
import { type Control, useController, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { BlockList } from "../../domain/attack";
import { sumMinutes } from "../../domain/blocks";
import { MINUTE_MS } from "../../domain/dates";
import { formatCount, formatDuration, formatTimestamp } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { FieldError } from "../common/FieldError";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { EditableText } from "../common/EditableText";

interface BlockFieldProps {
  control: Control<BlockList>;
  index: number;
  minutes: number;
}

function BlockField({ control, index, minutes }: BlockFieldProps): ReactNode {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: `blocks.${index}.label` });
  const { ref, value, onChange } = field;

  return (
    <View style={[styles.field, fieldState.error && styles.invalidField]}>
      <View style={styles.row}>
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
          <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
            {index + 1}
          </AppText>
        </View>
        <EditableText
          ref={ref}
          aria-label={`Block ${index + 1}`}
          placeholder="Type a step…"
          value={value}
          onChangeText={onChange}
        />
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {minutes} min
        </AppText>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** The proposed blocks, each of which can be renamed in place. */
export function BlockReview({ control }: { control: Control<BlockList> }): ReactNode {
  const { fields } = useFieldArray({ control, name: "blocks" });
  const calendar = useCalendar();
  const totalMinutes = sumMinutes(fields);
  const endsAt = useCurrentMinute() + totalMinutes * MINUTE_MS;

  return (
    <>
      <SectionHeader
        title={`${formatCount(fields.length, "block")} in ${formatDuration(totalMinutes)}`}
        detail={`done by ${formatTimestamp(endsAt, calendar)}`}
      />
      <RowGroup>
        {fields.map(({ id, minutes }, index) => (
          <BlockField key={id} control={control} index={index} minutes={minutes} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  invalidField: { paddingBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  badge: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
