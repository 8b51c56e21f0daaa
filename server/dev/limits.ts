import { DEFAULT_LIMITS, type Limits } from "../src/limits.js";

const UNREACHABLE_LIMIT = { points: 1_000_000, durationSeconds: 60 };

/** Every client of a dev or test server has the loopback address. */
export const LOOPBACK_LIMITS: Limits = {
  ...DEFAULT_LIMITS,
  requestsPerMinute: UNREACHABLE_LIMIT.points,
  signUpsPerAddress: UNREACHABLE_LIMIT,
  signInsPerAddress: UNREACHABLE_LIMIT,
  resetRequestsPerAddress: UNREACHABLE_LIMIT,
};
