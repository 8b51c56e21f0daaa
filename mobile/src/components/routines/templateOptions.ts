import type { RoutineDraft } from "../../domain/routines";
import { ROUTINE_TEMPLATES } from "../../domain/routineTemplates";
import type { Tone } from "../../theme";
import type { IconName } from "../common/Icon";

interface TemplateOption {
  label: string;
  icon: IconName;
  tone: Tone;
  draft: RoutineDraft;
}

export const TEMPLATE_OPTIONS: TemplateOption[] = [
  { label: "Morning", icon: "sunny", tone: "break", draft: ROUTINE_TEMPLATES.morning },
  { label: "Deep work", icon: "headset", tone: "primary", draft: ROUTINE_TEMPLATES.deepWork },
  { label: "Wind-down", icon: "moon", tone: "insight", draft: ROUTINE_TEMPLATES.windDown },
];
