// Calls a PhotoChecker with the defaults that most tests need.

export function checkBytes(checker, bytes, { shouldBlurFaces = false } = {}) {
  return checker.checkPhoto(
    { bytes, fileName: 'photo.jpg' },
    { shouldBlurFaces }
  );
}
