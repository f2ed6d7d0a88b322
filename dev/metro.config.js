const path = require("node:path");
const { createMetroConfig } = require("../metro.base");

const repositoryRoot = path.dirname(__dirname);
const config = createMetroConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, "node_modules")];

module.exports = config;
