import { readdirSync, readFileSync } from 'node:fs';
import app from '../../app.json';
import project from '../../package.json';

const read = path => readFileSync(path, 'utf8');
const xcodeProject = read('ios/Installbay.xcodeproj/project.pbxproj');
const infoPlist = read('ios/Installbay/Info.plist');

test('the version is the same wherever it is written', () => {
  expect(project.version).toBe(app.version);
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([
    app.version,
    app.version,
  ]);
});

test.each(readdirSync('src/assets/fonts'))('iOS ships and loads %s', font => {
  expect(xcodeProject).toContain(`${font} in Resources */,`);
  expect(infoPlist).toContain(`<string>${font}</string>`);
});

test.each(readdirSync('src/assets/fonts'))(
  '%s has no contextual alternates, which would draw 4x as 4×',
  font => {
    expect(readFileSync(`src/assets/fonts/${font}`).includes('calt')).toBe(
      false,
    );
  },
);

test.each(['en', 'es', 'fr'])(
  'iOS explains each permission in %s',
  language => {
    const permissions = text => text.match(/NS\w+UsageDescription/g);

    expect(
      permissions(read(`ios/Installbay/${language}.lproj/InfoPlist.strings`)),
    ).toEqual(permissions(infoPlist));
  },
);
