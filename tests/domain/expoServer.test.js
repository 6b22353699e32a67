import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { startExpoServer } from '../../dev/server/expoServer.js';

jest.mock('node:child_process', () => ({ spawn: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  { isLanEnabled: false, userVariables: {}, expected: '1' },
  { isLanEnabled: true, userVariables: {}, expected: undefined },
  { isLanEnabled: true, userVariables: { EXPO_OFFLINE: '1' }, expected: '1' },
])(
  'EXPO_OFFLINE is $expected with isLanEnabled $isLanEnabled and $userVariables',
  ({ isLanEnabled, userVariables, expected }) => {
    jest.replaceProperty(process, 'env', userVariables);
    spawn.mockReturnValue(new EventEmitter());

    startExpoServer({ host: '127.0.0.1', isLanEnabled });

    expect(spawn.mock.lastCall[2].env.EXPO_OFFLINE).toBe(expected);
  },
);
