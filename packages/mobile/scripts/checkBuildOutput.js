// Checks the files that .ci/check-phone-builds wrote for one platform.
// Usage: node checkBuildOutput.js android|ios OUTPUT_DIRECTORY

const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const {
  findForbiddenSources,
  findUngeneratedLibraries,
  findUnlinkedLibraries,
} = require('./buildOutput');

function readJson(directory, fileName) {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function reportErrors(description, names) {
  if (names.length === 0) return;
  console.error([`${description}:`, ...names].join('\n  '));
  process.exitCode = 1;
}

const [platform, outputDirectory] = process.argv.slice(2);
const libraries = Object.values(
  readJson(outputDirectory, 'autolinking.json').dependencies
);

reportErrors(
  `Libraries that are not autolinked on ${platform}`,
  findUnlinkedLibraries(libraries, platform)
);
reportErrors(
  `Libraries without generated code on ${platform}`,
  findUngeneratedLibraries(
    libraries.map(library => readJson(library.root, 'package.json')),
    readdirSync(path.join(outputDirectory, `${platform}-codegen`), {
      recursive: true,
    })
  )
);
reportErrors(
  `Development or browser code in the ${platform} release bundle`,
  findForbiddenSources(
    readJson(outputDirectory, `${platform}.bundle.map`).sources,
    path.resolve(__dirname, '../../..')
  )
);
