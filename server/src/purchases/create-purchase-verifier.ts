import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { systemClock } from '../common/clock.ts';
import { StartupError } from '../common/startup-error.ts';
import type { Config } from '../config/config.ts';
import { AppStoreVerifier } from './app-store-verifier.ts';
import { PlayStoreVerifier } from './play-store-verifier.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';

/** A verification makes up to three requests, and the app waits 15 s. */
const GOOGLE_TIMEOUT_MS = 4_000;
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

type FileSettingName = 'APP_STORE_ROOT_CERTIFICATE_FILE' | 'PLAY_SERVICE_ACCOUNT_KEY_FILE';

function parseSettingFile<Value>(
  config: Config,
  name: FileSettingName,
  parseContent: (content: Buffer) => Value,
): Value {
  try {
    return parseContent(readFileSync(config[name]));
  } catch {
    // The cause is omitted because a parser's message can quote the private key.
    throw new StartupError(`${name} is invalid: ${config[name]} cannot be read or parsed`);
  }
}

export function createPurchaseVerifier(config: Config): PurchaseVerifier {
  const rootCertificate = parseSettingFile(
    config,
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    content => new X509Certificate(content).raw,
  );
  const serviceAccountKey = parseSettingFile(config, 'PLAY_SERVICE_ACCOUNT_KEY_FILE', content =>
    serviceAccountKeySchema.parse(JSON.parse(content.toString())),
  );
  const transporterOptions = { timeout: GOOGLE_TIMEOUT_MS };
  const serviceAccount = new auth.JWT({
    email: serviceAccountKey.client_email,
    key: serviceAccountKey.private_key,
    scopes: PUBLISHER_SCOPE,
    transporterOptions,
  });

  return {
    appStore: new AppStoreVerifier({
      rootCertificate,
      bundleId: config.APP_ID,
      appleId: config.APP_STORE_APPLE_ID,
    }),
    playStore: new PlayStoreVerifier({
      publisherClient: androidpublisher({ version: 'v3', auth: serviceAccount, retry: false }),
      idTokenClient: new auth.OAuth2({ transporterOptions }),
      packageName: config.APP_ID,
      notificationAudience: config.PLAY_NOTIFICATION_AUDIENCE,
      notificationSender: config.PLAY_NOTIFICATION_SENDER,
      clock: systemClock,
    }),
  };
}
