import { setImmediate } from 'node:timers/promises';
import { inspect } from 'node:util';

import { buildErrorResponse } from '@hearthfile/test/fakes/googleDriveApi';
import { setUpGoogleDrive } from '@hearthfile/test/fakes/setUpGoogleDrive';
import { delay } from 'es-toolkit';

import { createGoogleDrive } from './createGoogleDrive';

// The backoff resolves at once, with a constant jitter of 250 ms.
jest.mock('es-toolkit', () => ({
  ...jest.requireActual('es-toolkit'),
  delay: jest.fn(),
  randomInt: () => 250,
}));

let server;
let drive;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  delay.mockClear();
  const fixture = await setUpGoogleDrive();
  server = fixture.server;
  drive = fixture.createDrive();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

describe('access tokens', () => {
  it('discards an expired token and retries with a new one', async () => {
    await drive.put('a.chunk', Uint8Array.of(1));
    server.state.validToken = 'renewed-token';

    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(1));
  });

  it('rejects with unavailable when the new token is rejected too', async () => {
    server.interceptRequests('list', () => buildErrorResponse(401, 'authError'), Infinity);

    await expect(drive.list()).rejects.toMatchObject({ code: 'unavailable' });
    expect(server.operations).toEqual(['list', 'list']);
  });

  it('does not overlap token calls of concurrent requests', async () => {
    const events = [];
    async function getAccessToken() {
      events.push('start');
      await setImmediate();
      events.push('end');
      return server.state.validToken;
    }
    const { baseUrl } = server;
    drive = createGoogleDrive({ baseUrl, getAccessToken, discardAccessToken: jest.fn() });

    await Promise.all([drive.list(), drive.list()]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it.each([
    ['an error response', () => buildErrorResponse(401, 'authError')],
    ['a closed connection', () => 'disconnect'],
    ['an invalid body', () => ({ status: 200, body: Buffer.from('{}') })],
  ])('omits the token from the error for %s', async (_description, interceptor) => {
    server.state.validToken = 'secret-token';
    server.interceptRequests('list', interceptor, Infinity);

    const [{ reason }] = await Promise.allSettled([drive.list()]);

    expect(reason.name).toBe('DeviceError');
    expect(inspect(reason, { depth: null, showHidden: true })).not.toContain('secret-token');
  });
});

describe.each([
  [403, 'userRateLimitExceeded', 'refused'],
  [403, 'rateLimitExceeded', 'refused'],
  [429, 'rateLimitExceeded', 'refused'],
  [500, 'backendError', 'unavailable'],
  [503, 'backendError', 'unavailable'],
])('status %d with reason %s', (status, reason, expectedCode) => {
  it('is retried until a download succeeds', async () => {
    await drive.put('a.chunk', Uint8Array.of(1));
    server.interceptRequests('download', () => buildErrorResponse(status, reason), 3);

    expect(await drive.get('a.chunk')).toEqual(Uint8Array.of(1));
  });

  it(`rejects with ${expectedCode} after three increasing delays`, async () => {
    server.interceptRequests('list', () => buildErrorResponse(status, reason), Infinity);

    await expect(drive.list()).rejects.toMatchObject({ code: expectedCode });
    expect(delay.mock.calls).toEqual([[1_250], [2_250], [4_250]]);
  });
});

describe('other error responses', () => {
  it('retries a gateway error that has an HTML body', async () => {
    server.interceptRequests('list', () => ({ status: 502, body: Buffer.from('<html>') }));

    expect(await drive.list()).toEqual([]);
  });

  it('creates one file when a server error follows a stored upload', async () => {
    server.interceptRequests('create', (request, forwardRequest) => {
      forwardRequest(request);
      return buildErrorResponse(500, 'backendError');
    });

    await drive.put('a.chunk', Uint8Array.of(1));

    expect(server.state.files).toHaveLength(1);
  });

  it.each([
    [403, 'storageQuotaExceeded', 'driveFull'],
    [403, 'dailyLimitExceeded', 'refused'],
    [403, 'domainPolicy', 'refused'],
    [404, 'notFound', 'refused'],
  ])(
    'rejects a put with status %d and reason %s as %s, with no retry',
    async (status, reason, expectedCode) => {
      server.interceptRequests('create', () => buildErrorResponse(status, reason));

      await expect(drive.put('a.chunk', Uint8Array.of(1))).rejects.toMatchObject({
        code: expectedCode,
        message: `POST /upload/drive/v3/files failed with status ${status}, reason ${reason}`,
      });
    },
  );
});

describe('connection failures', () => {
  it('retries a request whose connection closed', async () => {
    server.interceptRequests('list', () => 'disconnect');

    expect(await drive.list()).toEqual([]);
  });

  it('rejects with unavailable and no backoff when the retry fails too', async () => {
    server.interceptRequests('list', () => 'disconnect', 2);

    await expect(drive.list()).rejects.toMatchObject({ code: 'unavailable' });
    expect(delay).not.toHaveBeenCalled();
  });

  it('accepts a response after 29 s', async () => {
    server.interceptRequests('list', (request, forwardRequest) => {
      jest.advanceTimersByTime(29_000);
      return forwardRequest(request);
    });

    expect(await drive.list()).toEqual([]);
    expect(server.operations).toEqual(['list']);
  });

  it('rejects with timeout when no response arrives in 30 s', async () => {
    server.interceptRequests('list', (request, forwardRequest) => {
      jest.advanceTimersByTime(30_000);
      return forwardRequest(request);
    });

    await expect(drive.list()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with timeout for a network error after 30 s, as Android reports one', async () => {
    server.interceptRequests('list', () => {
      jest.setSystemTime(Date.now() + 30_000);
      return 'disconnect';
    });

    await expect(drive.list()).rejects.toMatchObject({ code: 'timeout' });
  });
});
