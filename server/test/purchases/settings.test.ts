import { expect, it } from 'vitest';
import { createDevDependencies } from '../../dev/dev-dependencies.ts';
import { createPurchaseVerifier } from '../../src/purchases/create-purchase-verifier.ts';
import { createTestClock } from '../support/test-clock.ts';

it('names the setting of a file that cannot be read', () => {
  const { config } = createDevDependencies(
    { APP_STORE_ROOT_CERTIFICATE_FILE: 'missing.cer' },
    createTestClock(),
  );

  expect(() => createPurchaseVerifier(config)).toThrow(
    'APP_STORE_ROOT_CERTIFICATE_FILE is invalid: missing.cer',
  );
});
