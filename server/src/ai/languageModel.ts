export interface CompletionRequest {
  /** Identifies `jsonSchema`; letters, digits, underscores and hyphens. */
  schemaName: string;
  /** The system prompt. It never contains text that a user typed. */
  instructions: string;
  /** The data to work on, sent as one JSON document. */
  input: object;
  jsonSchema: object;
  signal: AbortSignal;
}

export interface LanguageModel {
  /**
   * Resolves to the model's unvalidated text. Rejects with a `LanguageModelError` on failure, and
   * rejects as soon as `request.signal` aborts.
   */
  createCompletion(request: CompletionRequest): Promise<string>;
}

export type LanguageModelFailure = "unavailable" | "timeout" | "invalidReply";

/** The message is logged, so it never quotes the model's input or reply. */
export class LanguageModelError extends Error {
  readonly failure: LanguageModelFailure;

  constructor(failure: LanguageModelFailure, message: string) {
    super(message);
    this.name = "LanguageModelError";
    this.failure = failure;
  }
}
