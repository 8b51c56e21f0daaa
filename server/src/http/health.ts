import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import { Router } from "express";
import type pg from "pg";
import { z } from "zod";
import { describeJsonResponse, describeProblem } from "./openapi.js";

const healthResponse = describeJsonResponse("Healthy", z.object({ status: z.literal("ok") }));

export const healthPaths: RouteConfig[] = [
  {
    method: "get",
    path: "/healthz",
    operationId: "getLiveness",
    summary: "Report that the process is running",
    security: [],
    responses: { 200: healthResponse },
  },
  {
    method: "get",
    path: "/readyz",
    operationId: "getReadiness",
    summary: "Report that the database responds",
    security: [],
    responses: { 200: healthResponse, 503: describeProblem("service_unavailable") },
  },
];

export function createHealthRouter(pool: pg.Pool): Router {
  const router = Router();
  router.get("/healthz", (_request, response) => {
    response.json({ status: "ok" });
  });
  router.get("/readyz", async (_request, response) => {
    await pool.query("SELECT 1");
    response.json({ status: "ok" });
  });
  return router;
}
