import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import type { Account, ApiTarget } from '../../dev/apiClient';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;

function encodeBase64Url(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64url');
}

/** The signature counter stays at 0, as it does for the synced passkeys of phones. */
function buildAuthenticatorData(relyingPartyId: string, flags: number) {
  return Buffer.concat([
    hash('sha256', relyingPartyId, 'buffer'),
    Buffer.of(flags),
    Buffer.alloc(4),
  ]);
}

/** A software WebAuthn authenticator that holds one ES256 credential. */
export function createAuthenticator(defaultOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBase64Url(credentialId);
  const credential = { id, rawId: id, type: 'public-key' };

  function encodeCoseKey() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const parameters = new Map<number, number | Uint8Array>()
      .set(1, 2) // kty: EC2
      .set(3, -7) // alg: ES256
      .set(-1, 1) // crv: P-256
      .set(-2, Buffer.from(x!, 'base64url'))
      .set(-3, Buffer.from(y!, 'base64url'));
    return isoCBOR.encode(parameters);
  }

  return {
    createCredential({ rp, challenge }) {
      const authData = Buffer.concat([
        buildAuthenticatorData(
          rp.id,
          USER_PRESENT_FLAG | USER_VERIFIED_FLAG | CREDENTIAL_DATA_FLAG,
        ),
        Buffer.alloc(16), // AAGUID
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const clientData = { type: 'webauthn.create', challenge, origin: defaultOrigin };
      const response = {
        clientDataJSON: encodeBase64Url(Buffer.from(JSON.stringify(clientData))),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      };
      return { ...credential, response };
    },

    createAssertion({ rpId, challenge, origin = defaultOrigin, isUserVerified = true }) {
      const flags = USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0);
      const authenticatorData = buildAuthenticatorData(rpId, flags);
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
      const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedData, privateKey)),
      };
      return { ...credential, response };
    },
  };
}

export async function addPasskey(
  target: ApiTarget,
  { api }: Account,
  authenticator = createAuthenticator(target.url),
) {
  const { data: options } = await api.post('/me/passkeys/options', {});
  const credential = authenticator.createCredential(options);
  const { data: passkey } = await api.post('/me/passkeys', { credential, platform: 'android' });
  return { authenticator, passkey };
}
