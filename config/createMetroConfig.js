const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(__dirname);

/** Creates the Metro configuration of `projectRoot`: the repository root or its dev/ directory. */
function createMetroConfig(projectRoot) {
  const config = {
    ...getDefaultConfig(projectRoot),
    watchFolders: [repositoryRoot],
    // The default is one worker on a 2-core machine.
    maxWorkers: availableParallelism(),
  };

  return withNativeWind(config, {
    input: path.join(repositoryRoot, "src/styles/global.css"),
    configPath: path.join(repositoryRoot, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
