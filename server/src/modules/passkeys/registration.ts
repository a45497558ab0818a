import type { Passkey, PasskeyRegistration } from '@luumo/contract/passkeys';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { milliseconds } from 'date-fns/milliseconds';

import type { AppContext } from '../../context';
import type { Database, Row } from '../../database/connection';
import { AppError } from '../../errors';
import type { Viewer } from '../../viewer';
import { getUser } from '../accounts/users';
import { lockSession } from '../auth/sessions';
import { CHALLENGE_LIFETIME, consumeChallenge, saveChallenge } from './challenges';
import { getAllowedOrigins, getRelyingPartyId } from './relyingParty';

const MAX_PASSKEY_COUNT = 10;
/** ES256 and RS256, as COSE identifiers. */
const ALGORITHM_IDS = [-7, -257];
// No attestation is requested. To verify other formats, the library would fetch the revocation
// lists that the client's certificates name.
const ATTESTATION_FORMATS = ['none', 'packed'];

export function listPasskeys(database: Database, userId: string): Promise<Row<'passkeys'>[]> {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function deletePasskey(database: Database, userId: string, id: string): Promise<void> {
  await database.deleteFrom('passkeys').where('userId', '=', userId).where('id', '=', id).execute();
}

function assertBelowLimit(passkeys: Passkey[]): void {
  if (passkeys.length >= MAX_PASSKEY_COUNT) throw new AppError('passkey_limit_reached');
}

export function createRegistrationOptions(
  context: AppContext,
  viewer: Viewer,
  ip: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  return context.database.transaction().execute(async (transaction) => {
    await lockSession(transaction, viewer);
    const user = await getUser(transaction, viewer.userId);
    const passkeys = await listPasskeys(transaction, user.id);
    assertBelowLimit(passkeys);
    const options = await generateRegistrationOptions({
      rpName: 'Luumo',
      rpID: getRelyingPartyId(context.settings),
      userID: Buffer.from(user.id),
      userName: user.email,
      userDisplayName: user.displayName,
      timeout: milliseconds(CHALLENGE_LIFETIME),
      excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      preferredAuthenticatorType: 'localDevice',
      supportedAlgorithmIDs: ALGORITHM_IDS,
    });
    const { challenge } = options;
    await saveChallenge(context, transaction, { challenge, sessionId: viewer.sessionId, ip });
    // In a browser, react-native-passkeys raises an alert for each unsupported extension.
    return { ...options, extensions: undefined };
  });
}

async function verifyCredential(
  context: AppContext,
  sessionId: string,
  credential: PasskeyRegistration['credential'],
): Promise<WebAuthnCredential | undefined> {
  const attestation = isoBase64URL.toBuffer(credential.response.attestationObject);
  if (!ATTESTATION_FORMATS.includes(decodeAttestationObject(attestation).get('fmt')))
    return undefined;
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(context, challenge, sessionId),
    expectedOrigin: getAllowedOrigins(context.settings),
    expectedRPID: getRelyingPartyId(context.settings),
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  return registrationInfo?.credential;
}

export async function registerPasskey(
  context: AppContext,
  viewer: Viewer,
  { credential, platform }: PasskeyRegistration,
): Promise<Passkey> {
  // The library throws for every kind of invalid response.
  const verified = await verifyCredential(context, viewer.sessionId, credential).catch(
    () => undefined,
  );
  if (verified?.id !== credential.id) throw new AppError('passkey_invalid');

  return context.database.transaction().execute(async (transaction) => {
    await lockSession(transaction, viewer);
    assertBelowLimit(await listPasskeys(transaction, viewer.userId));
    return transaction
      .insertInto('passkeys')
      .values({
        userId: viewer.userId,
        credentialId: verified.id,
        publicKey: Buffer.from(verified.publicKey),
        signatureCount: verified.counter,
        platform,
        createdAt: context.clock.now(),
      })
      .onConflict((conflict) => conflict.column('credentialId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new AppError('passkey_invalid'));
  });
}
