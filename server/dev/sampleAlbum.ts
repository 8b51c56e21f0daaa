import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { type AlbumDependencies, storeAlbumItem } from "../src/media/albumItems.js";
import { withStagingDirectory } from "../src/media/mediaFiles.js";
import { drawSamplePhoto, type SceneName } from "./drawSamplePhoto.js";

interface DoneTask {
  id: string;
  title: string;
  doneAt: Date;
}

const PHOTO_COUNT = 26;

const TITLE_PATTERNS: [SceneName, RegExp][] = [
  ["guitar", /guitar|chord|song|strum/i],
  ["book", /read|library/i],
  ["hills", /walk|sketch/i],
  ["plant", /plant/i],
  ["salad", /cook|groceries/i],
  ["laundry", /laundry/i],
  ["mug", /morning|mail pile|plan the week/i],
  ["desk", /write|desk|invoice/i],
];

/** Attaches an illustration to some of the user's done tasks, through the real upload path. */
export async function seedSampleAlbum(
  dependencies: AlbumDependencies,
  userId: string,
): Promise<void> {
  const { rows: doneTasks } = await dependencies.pool.query<DoneTask>(
    `SELECT id, title, done_at AS "doneAt" FROM tasks
     WHERE user_id = $1 AND done AND done_at IS NOT NULL ORDER BY done_at DESC`,
    [userId],
  );
  await Promise.all(
    selectTasks(doneTasks).map(async ({ task, sceneName }, photoIndex) => {
      const photo = await drawSamplePhoto(sceneName, photoIndex);
      await withStagingDirectory(dependencies.mediaDirectory, async stagingDirectory => {
        const filePath = path.join(stagingDirectory, "upload");
        await fs.writeFile(filePath, photo);
        const fields = { id: randomUUID(), taskId: task.id, takenAt: task.doneAt.toISOString() };
        await storeAlbumItem(
          dependencies,
          { userId },
          { fields, files: { filePath }, stagingDirectory },
        );
      });
    }),
  );
}

/** Selects tasks that have a fitting scene: more of the recent ones, and no scene twice in a row. */
function selectTasks(latestTasksFirst: DoneTask[]): { task: DoneTask; sceneName: SceneName }[] {
  const candidates = latestTasksFirst.flatMap(task => {
    const sceneName = TITLE_PATTERNS.find(([, pattern]) => pattern.test(task.title))?.[0];
    return sceneName ? [{ task, sceneName }] : [];
  });

  const selection: typeof candidates = [];
  for (const [index, candidate] of candidates.entries()) {
    const minIndex = (selection.length / PHOTO_COUNT) ** 2 * candidates.length;
    const isRecentScene = selection
      .slice(-3)
      .some(({ sceneName }) => sceneName === candidate.sceneName);
    if (index >= minIndex && !isRecentScene) selection.push(candidate);
  }
  return selection;
}
