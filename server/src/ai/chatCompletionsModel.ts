import { z } from "zod";
import { getErrorCode } from "../errorCodes.js";
import { type CompletionRequest, type LanguageModel, LanguageModelError } from "./languageModel.js";

export interface ChatCompletionsOptions {
  /** The URL that `/chat/completions` is appended to, usually ending in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string | undefined;
}

/** Fits the largest reply, 12 weeks of tasks, and stops a model that repeats itself. */
const MAX_OUTPUT_TOKENS = 4096;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** A client for any server with the chat-completions protocol, such as llama.cpp or vLLM. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  return {
    async createCompletion(request) {
      const response = await postCompletionRequest(options, request);
      return readContent(response);
    },
  };
}

async function postCompletionRequest(
  { baseUrl, model, apiKey }: ChatCompletionsOptions,
  request: CompletionRequest,
): Promise<Response> {
  const response = await fetch(`${baseUrl.replace(/\/+$/, "")}/chat/completions`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      max_tokens: MAX_OUTPUT_TOKENS,
      messages: [
        { role: "system", content: request.instructions },
        { role: "user", content: JSON.stringify(request.input) },
      ],
      response_format: {
        type: "json_schema",
        json_schema: { name: request.schemaName, strict: true, schema: request.jsonSchema },
      },
    }),
    // A redirect would send the user's text to an address that the operator did not configure.
    redirect: "error",
    signal: request.signal,
  }).catch((error: Error) => {
    // The error's own message can quote the URL's credentials or the API key.
    const reason = getErrorCode(error.cause) ?? error.name;
    throw new LanguageModelError("unavailable", `Request to AI_BASE_URL failed (${reason}).`);
  });

  if (!response.ok) {
    await response.body?.cancel();
    throw new LanguageModelError("unavailable", `AI_BASE_URL returned status ${response.status}.`);
  }
  return response;
}

async function readContent(response: Response): Promise<string> {
  const body = await response.json().catch(() => undefined);
  const completion = completionSchema.safeParse(body);
  if (!completion.success) {
    throw new LanguageModelError("invalidReply", "Response body is not a chat completion.");
  }

  const [{ finish_reason: finishReason, message }] = completion.data.choices;
  if (finishReason === "length") {
    throw new LanguageModelError("invalidReply", 'Reply is truncated: finish_reason is "length".');
  }
  if (message.refusal || !message.content) {
    throw new LanguageModelError("invalidReply", "Reply has a refusal or no content.");
  }
  return message.content;
}
