export interface RateLimit {
  points: number;
  durationSeconds: number;
}

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** The limits that a deployment or a test may replace. Limits on one field are in its schema. */
export const DEFAULT_LIMITS = {
  /** Per user and instance. One address, which many users may share, gets ten times as many. */
  requestsPerMinute: 3_000,
  signUpsPerAddress: { points: 200, durationSeconds: HOUR },
  signInsPerAddress: { points: 1_000, durationSeconds: 15 * MINUTE },
  /** Lower than the limit per email, so that one address cannot lock an account for everyone. */
  passwordFailuresPerEmailAndAddress: { points: 10, durationSeconds: 15 * MINUTE },
  passwordFailuresPerEmail: { points: 100, durationSeconds: HOUR },
  resetRequestsPerAddress: { points: 100, durationSeconds: HOUR },
  resetRequestsPerEmail: { points: 5, durationSeconds: HOUR },
  /** A code has six digits, so guesses are counted over a long period. */
  resetAttemptsPerEmail: { points: 15, durationSeconds: 24 * HOUR },
  exportsPerUser: { points: 10, durationSeconds: HOUR },
  rowsPerUser: 500_000,
  eventStreamsPerUser: 20,
  mediaBytesPerUser: 5 * 1024 ** 3,
  aiCallsPerUserPerDay: 100,
  /** Under the app's 20-second timeout, so that the app receives the server's error. */
  aiTimeoutMs: 18_000,
};

export type Limits = typeof DEFAULT_LIMITS;
