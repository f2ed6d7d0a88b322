import path from "node:path";

import { createPreviewServer } from "./support/preview-server";

const exportDirectory = path.join(__dirname, "../../dev/dist");

createPreviewServer(exportDirectory).listen(Number(process.env.PORT), "127.0.0.1");
