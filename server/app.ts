import express, { type ErrorRequestHandler, type Response } from "express";

import type { PackSummary } from "@/lib/packs/schema";

import type { PublishedPack } from "./validate-packs";

const CACHE_MAX_AGE_SECONDS = 300;

function sendError(response: Response, status: number, error: string): void {
  response.status(status).set("Cache-Control", "no-store").json({ error });
}

function sendCacheable(response: Response, body: unknown): void {
  response.set("Cache-Control", `public, max-age=${CACHE_MAX_AGE_SECONDS}`).json(body);
}

function summarizePack({ id, title, description, version, rules }: PublishedPack): PackSummary {
  return { id, title, description, version, ruleCount: rules.length };
}

// Express recognizes an error handler by its four parameters.
const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (error instanceof URIError) return sendError(response, 400, "Malformed URL encoding");
  console.error(error);
  return sendError(response, 500, "Internal server error");
};

/** The read-only catalogue API. It logs nothing about a request, because clients are anonymous. */
export function createApp(packs: readonly PublishedPack[]) {
  const catalogue = packs.map(summarizePack);
  const packsById = new Map(packs.map((pack) => [pack.id, pack]));
  const app = express().disable("x-powered-by");

  app.use((_request, response, next) => {
    response.set("X-Content-Type-Options", "nosniff");
    next();
  });

  app.get("/health", (_request, response) => {
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });
  app.get("/packs", (_request, response) => sendCacheable(response, catalogue));
  app.get("/packs/:id", (request, response) => {
    const pack = packsById.get(request.params.id);
    if (pack) sendCacheable(response, pack);
    else sendError(response, 404, "Pack not found");
  });
  app.all(["/health", "/packs", "/packs/:id"], (_request, response) => {
    sendError(response.set("Allow", "GET, HEAD"), 405, "Method not allowed");
  });

  app.use((_request, response) => sendError(response, 404, "Route not found"));
  app.use(handleError);
  return app;
}
