// Validates the output of autolinking, codegen and Metro.

const FORBIDDEN_PACKAGES = /\/node_modules\/(react-native-web|react-dom)\//;

function findUnlinkedLibraries(libraries, platform) {
  return libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
}

/** Codegen names each library's C++ output after its `codegenConfig.name`. */
function findUngeneratedLibraries(manifests, generatedPaths) {
  return manifests
    .filter(
      ({ codegenConfig }) =>
        codegenConfig &&
        !codegenConfig.includesGeneratedCode &&
        !generatedPaths.some(path => path.includes(codegenConfig.name))
    )
    .map(manifest => manifest.name);
}

function findForbiddenSources(sourcePaths, repositoryDirectory) {
  return sourcePaths.filter(
    path =>
      path.startsWith(`${repositoryDirectory}/dev/`) ||
      FORBIDDEN_PACKAGES.test(path)
  );
}

module.exports = {
  findForbiddenSources,
  findUngeneratedLibraries,
  findUnlinkedLibraries,
};
