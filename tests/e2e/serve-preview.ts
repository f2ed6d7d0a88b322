import path from "node:path";
import express from "express";

const outputDirectory = path.join(__dirname, "../../dev/dist");

express()
  .use(express.static(outputDirectory))
  // The preview is a single-page app, so every route is served by index.html.
  .use((_request, response) => response.sendFile("index.html", { root: outputDirectory }))
  .listen(Number(process.env.PORT), "127.0.0.1");
