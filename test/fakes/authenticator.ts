import { createAuthenticator } from '@hearthfile/dev/stand-ins/authenticator';
import type { PhoneControls } from '@hearthfile/dev/stand-ins/phoneControls';
import type { AuthenticationResult, Authenticator } from '@hearthfile/device';

export interface FakeAuthenticator extends Authenticator {
  /** Applies to one `authenticateUser` call. An Error makes that call reject. */
  setNextResult(result: AuthenticationResult | Error): void;
}

/** The dev stand-in, with a Jest spy on `authenticateUser`. */
export function createFakeAuthenticator(controls: PhoneControls): FakeAuthenticator {
  const authenticator = createAuthenticator(controls);
  const authenticateUser = jest.spyOn(authenticator, 'authenticateUser');

  return {
    ...authenticator,

    setNextResult(result) {
      if (result instanceof Error) authenticateUser.mockRejectedValueOnce(result);
      else authenticateUser.mockResolvedValueOnce(result);
    },
  };
}
