const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const DEV_FOLDER = path.resolve(__dirname, '../dev') + path.sep;
const SERVICES = path.resolve(__dirname, 'src/services/createServices.ts');
const STAND_IN_SERVICES = path.join(DEV_FOLDER, 'app/createServices.ts');
const usesStandIns = Boolean(process.env.ARENGO_STAND_INS);

// Only settings with this prefix reach the bundle, where the list is read.
if (usesStandIns)
  process.env.EXPO_PUBLIC_STAND_INS = process.env.ARENGO_STAND_INS;

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');

// Settings are inlined when a file is transformed, and Metro would otherwise
// reuse a cached file that holds another build's values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const resolved = context.resolveRequest(context, moduleName, platform);
  if (!usesStandIns && resolved.filePath?.startsWith(DEV_FOLDER))
    throw new Error(
      `${context.originModulePath} imports ${moduleName} from dev/, which a release must not hold.`,
    );
  const isSwapped =
    usesStandIns &&
    resolved.filePath === SERVICES &&
    !context.originModulePath.startsWith(DEV_FOLDER);
  return isSwapped ? { ...resolved, filePath: STAND_IN_SERVICES } : resolved;
};

module.exports = config;
