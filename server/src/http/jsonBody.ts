import express from "express";

/** For the routes that need no token. */
export const parseSmallJsonBody = express.json({ limit: "16kb" });

/** Holds 500 changes of any ordinary size; the app splits a batch that is refused. */
export const parseJsonBody = express.json({ limit: "2mb" });
