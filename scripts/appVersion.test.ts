import {readFileSync} from 'node:fs';

import {version} from '../app.json';
import {version as packageVersion} from '../package.json';

test('package.json has the version of app.json', () => {
  expect(packageVersion).toBe(version);
});

test('each Xcode configuration has the version of app.json', () => {
  const project = readFileSync('ios/Speakbound.xcodeproj/project.pbxproj', 'utf8');

  expect(new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(new Set([version]));
});
