import { z } from "zod";
import type { PromptRunner } from "./prompt.js";
import { type GoalBreakdown, type GoalBreakdownRequest, goalWeekSchema } from "./schemas.js";

const INSTRUCTIONS = `You coach people with ADHD. Turn "goal" into a plan of exactly "weekCount" weeks.

- Give each week 2 to 4 tasks, in the order to do them.
- A task is one small, concrete action that starts with a verb and has a clear end, such as "Write the first paragraph", never "Work on the essay".
- The very first task takes at most ten minutes and needs no preparation or purchase. No task takes more than an hour.
- Each week builds on the one before, and the last week ends with something to show.
- Be kind and plain: no numbering, no emoji, no "every day", no warnings.
- Keep each title under 80 characters, in the language of "goal".

Reply format: {"weeks":[{"tasks":[{"title":"..."}]}]}`;

export async function breakDownGoal(
  runPrompt: PromptRunner,
  { title, weeks }: GoalBreakdownRequest,
): Promise<GoalBreakdown> {
  return runPrompt({
    schemaName: "goal_breakdown",
    instructions: INSTRUCTIONS,
    input: { goal: title, weekCount: weeks },
    replySchema: z.object({ weeks: z.array(goalWeekSchema).length(weeks) }),
  });
}
