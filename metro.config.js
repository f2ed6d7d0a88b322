const path = require("node:path");
const { createMetroConfig } = require("./metro.base");

const config = createMetroConfig(__dirname);

// Importing anything from dev/ fails the release build.
const devDirectory = path.join(__dirname, "dev", path.sep);
const devDirectoryPattern = new RegExp(`^${devDirectory.replace(/[^\w]/g, "\\$&")}`);
config.resolver.blockList = [config.resolver.blockList, devDirectoryPattern].flat();

module.exports = config;
