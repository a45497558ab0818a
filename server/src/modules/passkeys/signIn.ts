import type { Session } from '@luumo/contract/auth';
import type { PasskeyAssertion } from '@luumo/contract/passkeys';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { milliseconds } from 'date-fns/milliseconds';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { createSession } from '../auth/sessions';
import { CHALLENGE_LIFETIME, consumeChallenge, saveChallenge } from './challenges';
import { getAllowedOrigins, getRelyingPartyId } from './relyingParty';

/** The options name no credential, so the user types nothing and no account is disclosed. */
export async function createSignInOptions(
  context: AppContext,
  ip: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    timeout: milliseconds(CHALLENGE_LIFETIME),
    userVerification: 'required',
  });
  await context.database
    .transaction()
    .execute((transaction) =>
      saveChallenge(context, transaction, { challenge: options.challenge, sessionId: null, ip }),
    );
  return options;
}

export async function signInWithPasskey(
  context: AppContext,
  assertion: PasskeyAssertion,
): Promise<Session> {
  const { database, clock, settings } = context;
  const passkey = await database
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', assertion.id)
    .executeTakeFirstOrThrow(() => new AppError('passkey_unknown'));

  // The library throws for every kind of invalid response except a wrong signature.
  const verification = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(context, challenge, null),
    expectedOrigin: getAllowedOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(() => undefined);
  if (!verification?.verified) throw new AppError('passkey_invalid');

  await database
    .updateTable('passkeys')
    .set({ signatureCount: verification.authenticationInfo.newCounter, lastUsedAt: clock.now() })
    .where('id', '=', passkey.id)
    .execute();
  return createSession(context, passkey.userId);
}
