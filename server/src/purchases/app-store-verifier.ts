import {
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '../common/api-error.ts';
import {
  PRO_PLAN_IDS,
  type StoreNotification,
  type StoreVerifier,
  type VerifiedPurchase,
} from './purchase-verifier.ts';

/** Sandbox notifications have no `appAppleId`, so they fail the production check on the identifier. */
const SANDBOX_DATA_STATUSES = new Set([
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
]);

/** The library then asks the OCSP responder that each certificate names. */
const SHOULD_CHECK_REVOCATION = true;

interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appleId: number;
}

function convertTransaction(
  transaction: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload = {},
): VerifiedPurchase | null {
  const { transactionId, originalTransactionId, productId = '' } = transaction;
  const { expiresDate, revocationDate, signedDate } = transaction;
  if (!PRO_PLAN_IDS.has(productId)) return null;
  if (!transactionId || !originalTransactionId || !expiresDate || !signedDate) return null;
  return {
    transactionId,
    subscriptionId: originalTransactionId,
    replacedTransactionId: null,
    accountId: transaction.appAccountToken ?? null,
    planId: productId,
    expiresAt: new Date(Math.min(expiresDate, revocationDate ?? expiresDate)).toISOString(),
    gracePeriodExpiresAt: gracePeriodExpiresDate
      ? new Date(gracePeriodExpiresDate).toISOString()
      : null,
    isRevoked: revocationDate !== undefined,
    statedAt: new Date(signedDate).toISOString(),
    isAcknowledgementDue: false,
  };
}

function convertError(error: unknown): unknown {
  if (!(error instanceof VerificationException)) return error;
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    return new ApiError('service_unavailable', 'The certificate revocation check did not complete');
  }
  const statusName = VerificationStatus[error.status];
  return new ApiError('invalid_purchase', `App Store verification failed with ${statusName}`);
}

export class AppStoreVerifier implements StoreVerifier {
  // The library skips the signature in its other environments, so only these two may exist.
  private readonly productionVerifier: SignedDataVerifier;
  private readonly sandboxVerifier: SignedDataVerifier;

  constructor({ rootCertificate, bundleId, appleId }: AppStoreOptions) {
    const createVerifier = (environment: Environment): SignedDataVerifier =>
      new SignedDataVerifier(
        [rootCertificate],
        SHOULD_CHECK_REVOCATION,
        environment,
        bundleId,
        appleId,
      );
    this.productionVerifier = createVerifier(Environment.PRODUCTION);
    this.sandboxVerifier = createVerifier(Environment.SANDBOX);
  }

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const transaction = await this.runVerification(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    const purchase = convertTransaction(transaction);
    if (!purchase) throw new ApiError('invalid_purchase', 'receipt is not for a Pro subscription');
    return purchase;
  }

  /** Every notification type carries the transaction's current state, so the type is not read. */
  verifyNotification({ payload }: StoreNotification): Promise<VerifiedPurchase | null> {
    return this.runVerification(async verifier => {
      const { data } = await verifier.verifyAndDecodeNotification(payload);
      if (!data?.signedTransactionInfo) return null;
      const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
      if (!data.signedRenewalInfo) return convertTransaction(transaction);
      const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
      return convertTransaction(transaction, renewalInfo);
    });
  }

  /** App Review and TestFlight buy in the sandbox, against the production server. */
  private runVerification<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    return verify(this.productionVerifier)
      .catch((error: unknown) => {
        const canBeSandboxData =
          error instanceof VerificationException && SANDBOX_DATA_STATUSES.has(error.status);
        if (!canBeSandboxData) throw error;
        return verify(this.sandboxVerifier);
      })
      .catch((error: unknown) => {
        throw convertError(error);
      });
  }
}
