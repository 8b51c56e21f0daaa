import { formatCount } from "../../domain/format";

export function formatSessionResult(minutes: number): string {
  return `You focused for ${formatCount(minutes, "minute")}`;
}
