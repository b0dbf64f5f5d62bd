import { randomSignInCodeGenerator } from './auth/sign-in-code-generator.ts';
import { createSmtpMailer } from './auth/smtp-mailer.ts';
import { systemClock } from './common/clock.ts';
import { exitWithError } from './common/startup-error.ts';
import { configSchema } from './config/config.ts';
import { parseSettings } from './config/parse-settings.ts';
import { createApp } from './create-app.ts';
import { createPurchaseVerifier } from './purchases/create-purchase-verifier.ts';
import { createTutorModel } from './tutor/create-tutor-model.ts';

async function startServer(): Promise<void> {
  const config = parseSettings(configSchema, process.env);
  const app = await createApp({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    signInCodeGenerator: randomSignInCodeGenerator,
    tutorModel: createTutorModel(config),
    purchaseVerifier: createPurchaseVerifier(config),
  });
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
}

await startServer().catch(exitWithError);
