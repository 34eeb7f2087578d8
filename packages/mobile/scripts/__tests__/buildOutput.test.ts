import {
  findForbiddenSources,
  findUngeneratedLibraries,
  findUnlinkedLibraries,
} from '../buildOutput';

it('reports a library that is linked only on the other platform', () => {
  const libraries = [
    { name: 'linked', platforms: { ios: {}, android: {} } },
    { name: 'android-only', platforms: { ios: null, android: {} } },
  ];

  expect(findUnlinkedLibraries(libraries, 'ios')).toEqual(['android-only']);
});

it('reports a library whose code was not generated', () => {
  const manifests = [
    { name: 'generated', codegenConfig: { name: 'FirstSpec' } },
    { name: 'skipped', codegenConfig: { name: 'SecondSpec' } },
    { name: 'without-codegen' },
  ];

  expect(findUngeneratedLibraries(manifests, ['ios/FirstSpecJSI.h'])).toEqual([
    'skipped',
  ]);
});

it.each([
  '/app/dev/preview/main.tsx',
  '/app/node_modules/react-native-web/dist/index.js',
  '/app/node_modules/react-dom/index.js',
])('forbids %s in a bundle', path => {
  expect(findForbiddenSources([path], '/app')).toEqual([path]);
});

it('allows a repository that is itself inside a directory named dev', () => {
  expect(
    findForbiddenSources(
      ['/home/dev/app/packages/mobile/index.js'],
      '/home/dev/app'
    )
  ).toEqual([]);
});
