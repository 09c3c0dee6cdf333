import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { parseProTransaction } from './appStoreTransaction';
import {
  createInvalidReceiptError,
  createStoreFailureError,
  type AppStore,
} from './stores';

/** App Review buys in the sandbox against the production server. Xcode's environments are unsigned, so never accepted. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  /** Asks Apple whether a signing certificate is revoked. */
  checksRevocation: boolean;
}

export function createAppStore({
  rootCertificate,
  bundleId,
  appAppleId,
  checksRevocation,
}: AppStoreOptions): AppStore {
  const verifiers = ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        checksRevocation,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  async function decodeInAnyEnvironment(
    decode: (verifier: SignedDataVerifier) => Promise<unknown>,
  ): Promise<unknown> {
    const failures: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (
          !(error instanceof VerificationException) ||
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw createStoreFailureError(error);
        }
        failures.push(VerificationStatus[error.status]);
      }
    }
    throw createInvalidReceiptError(failures.join(', '));
  }

  return {
    async verifyTransaction(signedTransaction) {
      const transaction = await decodeInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      return parseProTransaction(transaction);
    },
    async verifyNotification(signedPayload) {
      const transaction = await decodeInAnyEnvironment(async verifier => {
        const { data } =
          await verifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo
          ? verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)
          : null;
      });
      return parseProTransaction(transaction);
    },
  };
}
