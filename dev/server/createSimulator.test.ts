import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSimulator } from './createSimulator';

let dataDirectory;
let unrelatedPath;
let simulator;

function callMethod(serviceName, methodName, ...parameters) {
  return simulator.handleCall({ phoneName: 'first', serviceName, methodName, parameters });
}

beforeEach(() => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'hearthfile-test-'));
  unrelatedPath = join(dataDirectory, 'notes.txt');
  writeFileSync(unrelatedPath, '');
  simulator = createSimulator(dataDirectory);
});

afterEach(async () => {
  await simulator.close();
  rmSync(dataDirectory, { recursive: true });
});

it('refuses a path outside the phone', async () => {
  await expect(callMethod('fileSystem', 'readFile', unrelatedPath)).rejects.toThrow(
    'is outside rootDirectory',
  );
});

it('refuses SQL that opens another file', async () => {
  const { dataDirectory: directory } = await callMethod('fileSystem', 'getDirectories');
  await callMethod('sqlDatabase', 'open', {
    directory,
    fileName: 'a.db',
    encryptionKey: new Uint8Array(32),
  });
  const statement = { sql: 'ATTACH ? AS other', parameters: [unrelatedPath] };

  await expect(callMethod('sqlDatabase', 'execute', statement)).rejects.toThrow(
    'opens another file',
  );
});

it('refuses an inherited methodName', async () => {
  await expect(callMethod('fileSystem', 'toString')).rejects.toThrow('name toString is not one of');
});

it('erases only its own files in dataDirectory', async () => {
  await callMethod('settingsStore', 'setItem', 'colorScheme', 'dark');

  await callMethod('simulator', 'eraseAllData');

  expect(readdirSync(dataDirectory)).toEqual(['notes.txt']);
});
