import type { FakeReceipt } from '../../dev/fakes/createFakeBilling';
import type { Entitlement, Schemas } from '../../src/services/api/types';
import { formatIsoTime } from '../../src/utils/localDate';
import { refuseRequest } from './rows';
import type { InMemoryApi } from './types';

const PERIOD_END = '2028-01-10T17:00:00.000Z';

export function addPurchaseRoutes(api: InMemoryApi): void {
  api.addRoute<Schemas['VerifyPurchaseRequest']>(
    'post',
    '/purchases',
    ({ account, body }): Entitlement => {
      const { accountId, isExpired }: FakeReceipt = JSON.parse(body.receipt);
      if (accountId !== account.user.id) {
        refuseRequest(409, 'purchase_of_another_account');
      }
      const expiresAt = isExpired ? formatIsoTime(api.clock.now()) : PERIOD_END;
      account.entitlement = { pro: !isExpired, expiresAt, source: body.store };
      return account.entitlement;
    },
  );
}
