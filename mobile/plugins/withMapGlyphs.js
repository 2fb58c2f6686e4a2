const { cp } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const DIRECTORY_NAME = 'glyphs';
const SOURCE_DIRECTORY = path.join(__dirname, '../assets/map/generated', DIRECTORY_NAME);

function copyGlyphs(parentDirectory) {
  return cp(SOURCE_DIRECTORY, path.join(parentDirectory, DIRECTORY_NAME), { recursive: true });
}

async function addToAndroidAssets(modConfig) {
  await copyGlyphs(path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/assets'));
  return modConfig;
}

async function addToIosResources(modConfig) {
  const { platformProjectRoot, projectName } = modConfig.modRequest;
  const project = modConfig.modResults;
  const filepath = `${projectName}/${DIRECTORY_NAME}`;
  await copyGlyphs(path.join(platformProjectRoot, projectName));
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath,
    groupName: projectName,
    project,
    isBuildFile: true,
  });

  // Only a folder reference keeps the font subdirectories in the app bundle.
  const reference = Object.values(project.pbxFileReferenceSection()).find(
    (entry) => entry.path?.replaceAll('"', '') === filepath,
  );
  reference.lastKnownFileType = 'folder';
  return modConfig;
}

/** Bundles the glyph files where MapLibre resolves `asset://glyphs/`. */
module.exports = function withMapGlyphs(config) {
  return withXcodeProject(
    withDangerousMod(config, ['android', addToAndroidAssets]),
    addToIosResources,
  );
};
