import { execFileSync } from 'node:child_process';
import { parseApplicationId } from '../../config/applicationId.js';

test('the native configuration has the scene manifest and the configured application ID', () => {
  const env = {
    ...process.env,
    APPLICATION_ID: 'com.example.sales',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const cliArguments = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];

  const { ios, android } = JSON.parse(execFileSync(process.execPath, cliArguments, { env }));

  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  expect([ios.bundleIdentifier, android.package]).toEqual(['com.example.sales', 'com.example.sales']);
});

test.each(['tilecase', 'com.stone-and-tile.app', 'com.stone_tile.app', 'com.1tile.app'])(
  'rejects the application ID %s',
  (applicationId) => {
    expect(() => parseApplicationId(applicationId)).toThrow('APPLICATION_ID');
  },
);
