import type { AppContext } from '../../context';
import { addDuration } from '../../time';
import { createNotices } from '../notices/createNotice';

const WARNING_DAYS = 3;

export async function expireListings({ database, clock }: AppContext): Promise<void> {
  await database
    .updateTable('listings')
    .set({ status: 'expired' })
    .where('status', '=', 'active')
    .where('expiresAt', '<=', clock.now())
    .execute();
}

export async function warnOfExpiry({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const listings = await transaction
      .updateTable('listings')
      .set((eb) => ({ warnedExpiresAt: eb.ref('expiresAt') }))
      .where('status', '=', 'active')
      .where('expiresAt', '>', now)
      .where('expiresAt', '<=', addDuration(now, { days: WARNING_DAYS }))
      .whereRef('warnedExpiresAt', 'is distinct from', 'expiresAt')
      .returning(['id', 'userId', 'title'])
      .execute();

    await createNotices(
      transaction,
      listings.map(({ id, userId, title }) => ({
        userId,
        topic: 'listings',
        kind: 'listing_expiring',
        subject: { type: 'listing', id },
        createdAt: now,
        text: {
          fr: {
            title: 'Votre annonce expire bientôt',
            body: `« ${title} » expire d’ici ${WARNING_DAYS} jours.`,
          },
          en: {
            title: 'Your listing expires soon',
            body: `“${title}” expires within ${WARNING_DAYS} days.`,
          },
        },
      })),
    );
  });
}
