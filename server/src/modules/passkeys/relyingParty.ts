import type { AppSettings } from '../../settings';

export function getRelyingPartyId({ PUBLIC_URL }: AppSettings): string {
  return new URL(PUBLIC_URL).hostname;
}

function getAndroidOrigin(certificateFingerprint: string): string {
  const digest = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** The iOS app presents the origin of `PUBLIC_URL`. */
export function getAllowedOrigins(settings: AppSettings): string[] {
  return [
    ...[settings.PUBLIC_URL, ...settings.WEB_ORIGINS].map((url) => new URL(url).origin),
    ...settings.ANDROID_CERT_FINGERPRINTS.map(getAndroidOrigin),
  ];
}
