import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { LISTING_FIELDS, publishListing } from '../../support/listings';
import { reportListing, suspendAccount } from '../../support/moderation';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function fetchSharePage({ url }: TestStack, listingId: string, locale = 'en-GB') {
  const response = await fetch(`${url}/l/${listingId}`, { headers: { 'accept-language': locale } });
  return { status: response.status, html: await response.text() };
}

function getOpenGraphValue(html: string, property: string) {
  return html.match(new RegExp(`property="og:${property}" content="([^"]*)"`))?.[1] ?? '';
}

test('the preview tags give the title, price, place and address', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const { html } = await fetchSharePage(stack, id);
  expect(getOpenGraphValue(html, 'title')).toBe(LISTING_FIELDS.title);
  expect(getOpenGraphValue(html, 'description')).toMatch(/^15,000\sFCFA.*Douala, Littoral$/);
  expect(getOpenGraphValue(html, 'url')).toBe(`${stack.url}/l/${id}`);
});

test('the preview image is a public JPEG', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const { html } = await fetchSharePage(stack, id);
  const response = await fetch(getOpenGraphValue(html, 'image'));
  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('the page links to the listing in the app and in the web app', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const { html } = await fetchSharePage(stack, id);
  expect(html).toContain(`href="luumo://ad/${id}"`);
  expect(html).toContain(`href="${stack.url}/ad/${id}"`);
});

test('a locale other than English gets French', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  expect((await fetchSharePage(stack, id, 'de-DE')).html).toContain('Ouvrir dans l’application');
});

test('the seller’s markup stays text', async ({ stack }) => {
  const markup = '"><script>{{unit}}</script>';
  const seller = await createAccount(stack, { displayName: markup });
  const { id } = await publishListing(seller, { title: markup, description: markup, unit: markup });
  const { html } = await fetchSharePage(stack, id);
  expect(html).not.toContain('<script');
  expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;{{unit}}');
});

test('the longest page is under 30 KB', async ({ stack }) => {
  const fields = { title: '"'.repeat(80), description: '"'.repeat(2000), unit: '"'.repeat(30) };
  const { id } = await publishListing(await createAccount(stack), fields);
  expect(Buffer.byteLength((await fetchSharePage(stack, id)).html)).toBeLessThan(30_000);
});

test('the page does not hold the seller’s number', async ({ stack }) => {
  const seller = await createAccount(stack);
  await verifyPhone(stack, seller, '+237677123456');
  const { id } = await publishListing(seller);
  expect((await fetchSharePage(stack, id)).html).not.toMatch(/6\s?77\s?12\s?34\s?56/);
});

test('a sold listing says so', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  await seller.api.patch(`/listings/${id}`, { status: 'sold' });
  const { html } = await fetchSharePage(stack, id);
  expect(getOpenGraphValue(html, 'title')).toBe(`Sold · ${LISTING_FIELDS.title}`);
});

test('an expired listing says so before the sweep has run', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  stack.clock.advance({ days: 31 });
  expect((await fetchSharePage(stack, id)).html).toContain('<b>Expired.</b>');
});

test('a hidden listing looks like an unknown one', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  await reportListing(stack, id, 3);
  expect(await fetchSharePage(stack, id)).toEqual(await fetchSharePage(stack, randomUUID()));
});

test('a suspended seller’s listing looks like an unknown one', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  await suspendAccount(stack, seller);
  expect(await fetchSharePage(stack, id)).toEqual(await fetchSharePage(stack, randomUUID()));
});

test.for(['00000000-0000-4000-8000-000000000000', 'truncated'])(
  'the unknown id %s gets a 404 page',
  async (listingId, { stack }) => {
    expect(await fetchSharePage(stack, listingId)).toEqual({
      status: 404,
      html: expect.stringContaining('Listing not found'),
    });
  },
);
