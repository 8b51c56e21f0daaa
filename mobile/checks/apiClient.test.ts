import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { MOBILE_DIRECTORY, resolvePath } from "./projectFiles";

test("the API client matches server/openapi.json", context => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "focus-routine-client-"));
  context.after(() => rmSync(outputDirectory, { recursive: true }));
  execFileSync("npx", ["openapi-ts"], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, API_CLIENT_DIRECTORY: outputDirectory },
  });

  const difference = spawnSync("diff", ["-rq", resolvePath("src/api/generated"), outputDirectory]);

  assert.equal(difference.status, 0, `Run "npm run generate".\n${difference.stdout}`);
});
