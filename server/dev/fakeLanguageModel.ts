import { AsyncLocalStorage } from "node:async_hooks";
import { once } from "node:events";
import express, { Router } from "express";
import { z } from "zod";
import { type LanguageModel, LanguageModelError } from "../src/ai/languageModel.js";
import { parseInput } from "../src/http/validation.js";
import { buildFakeReply } from "./fakeReplies.js";

const aiModeSchema = z.enum(["valid", "malformed", "timeout", "unavailable"]);

type AiMode = z.infer<typeof aiModeSchema>;

export interface FakeAi {
  languageModel: LanguageModel;
  /** Mount before the app. Serves /dev/ai-mode, and applies the X-Dev-AI-Mode request header. */
  router: Router;
}

export function createFakeLanguageModel(getMode: () => AiMode = () => "valid"): LanguageModel {
  return {
    async createCompletion(request) {
      switch (getMode()) {
        case "valid":
          return JSON.stringify(buildFakeReply(request));
        case "malformed":
          return '{"weeks": [{"tasks": ';
        case "timeout":
          if (!request.signal.aborted) await once(request.signal, "abort");
          throw request.signal.reason;
        case "unavailable":
          throw new LanguageModelError("unavailable", 'The fake model\'s mode is "unavailable".');
      }
    },
  };
}

export function createFakeAi(): FakeAi {
  let serverMode: AiMode = "valid";
  const requestMode = new AsyncLocalStorage<AiMode | undefined>();

  const router = Router();
  router.get("/dev/ai-mode", (_request, response) => {
    response.json({ mode: serverMode });
  });
  router.put("/dev/ai-mode", express.json(), (request, response) => {
    serverMode = parseInput(z.object({ mode: aiModeSchema }), request.body).mode;
    response.json({ mode: serverMode });
  });
  router.use("/v1/ai", (request, _response, next) => {
    requestMode.run(parseInput(aiModeSchema.optional(), request.get("X-Dev-AI-Mode")), next);
  });

  const languageModel = createFakeLanguageModel(() => requestMode.getStore() ?? serverMode);
  return { languageModel, router };
}
