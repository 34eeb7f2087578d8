// Gradle and Xcode run this before they compile the app for release.
// Usage: node checkRelease.js android|ios

const { checkReleaseEnvironment } = require('./buildEnvironment');

try {
  checkReleaseEnvironment(process.env, process.argv[2]);
} catch (error) {
  // Xcode lists lines with this prefix as build errors.
  console.error(`error: ${error.message} See docs/phone.md.`);
  process.exitCode = 1;
}
