import type { Passkey } from '../../src/services/api/passkeysApi';
import type { Schemas, SignInResult, User } from '../../src/services/api/types';
import { formatIsoTime } from '../../src/utils/localDate';
import { getToken } from './rows';
import type { InMemoryApi } from './types';

/** Every assertion signs in `user`. The mocked passkey client does not read the options. */
export function addPasskeyRoutes(api: InMemoryApi, user: User): void {
  const passkeys = new Map<string, Passkey>();

  api.addRoute('post', '/auth/passkey/options', () => ({}));
  api.addRoute('post', '/auth/passkey', (): SignInResult => ({ token: getToken(user), user }));
  api.addRoute('post', '/passkeys/options', () => ({}));
  api.addRoute<Schemas['RegisterPasskeyRequest']>('post', '/passkeys', ({ body }) => {
    const { id } = body.credential;
    passkeys.set(id, {
      id,
      name: body.name,
      createdAt: formatIsoTime(api.clock.now()),
      lastUsedAt: null,
    });
    return passkeys.get(id);
  });
  api.addRoute('get', '/passkeys', () => ({ passkeys: [...passkeys.values()] }));
  api.addRoute('delete', '/passkeys/{id}', ({ id }) => {
    passkeys.delete(id);
  });
}
