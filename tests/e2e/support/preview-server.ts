import express from "express";

/** Serves a web export. It is a single-page app, so index.html answers every route. */
export function createPreviewServer(exportDirectory: string) {
  return express()
    .use(express.static(exportDirectory))
    .use((_request, response) => response.sendFile("index.html", { root: exportDirectory }));
}
