import type { Schemas, SignInResult } from '../../src/services/api/types';
import { formatIsoTime } from '../../src/utils/localDate';
import { buildUser } from '../builders';
import { getToken, insertAccount, refuseRequest } from './rows';
import type { InMemoryApi } from './types';

const SIGN_IN_CODE = '123456';

export function addAccountRoutes(api: InMemoryApi): void {
  api.addRoute('post', '/auth/code', () => undefined);
  api.addRoute('post', '/auth/sign-out', () => undefined);
  api.addRoute<Schemas['VerifySignInCodeRequest']>(
    'post',
    '/auth/verify',
    ({ body: { email, code } }): SignInResult => {
      if (code !== SIGN_IN_CODE) {
        refuseRequest(400, 'invalid_code');
      }
      const { user } =
        Object.values(api.accounts).find(account => account.user.email === email) ??
        insertAccount(
          api,
          buildUser({ id: `user-${email}`, email, displayName: '', disclaimerAcceptedAt: null }),
        );
      return { token: getToken(user), user };
    },
  );

  api.addRoute('get', '/entitlements', ({ account }) => account.entitlement);
  api.addRoute('get', '/me', ({ account }) => account.user);
  api.addRoute<Schemas['UpdateUserRequest']>('patch', '/me', ({ account, body }) => {
    const { hasTutorConsent, ...fields } = body;
    if (hasTutorConsent !== undefined) {
      account.user.tutorConsentAt = hasTutorConsent ? formatIsoTime(api.clock.now()) : null;
    }
    return Object.assign(account.user, fields);
  });
}
