import {readFileSync} from 'node:fs';
import {createConfig} from './createConfig';

test.each([
  ['drops a trailing slash', 'https://a.test/', true, 'https://a.test'],
  ['is empty without SERVER_URL', undefined, true, ''],
  ['is empty for HTTP in a release', 'http://a.test', true, ''],
  ['keeps HTTP in a debug build', 'http://a.test', false, 'http://a.test'],
])('defaultServerUrl %s', (_, SERVER_URL, isRelease, expected) => {
  const actual = createConfig({variables: {SERVER_URL}, isRelease});

  expect(actual.defaultServerUrl).toBe(expected);
});

test.each([
  ['package.json', /"version": "(.+)"/g],
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Crewline.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('appVersion equals the version in %s', (path, pattern) => {
  const expected = createConfig({variables: {}, isRelease: true}).appVersion;

  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];
  const actual = new Set(matches.map(match => match[1]));

  expect(actual).toEqual(new Set([expected]));
});
