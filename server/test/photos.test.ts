import { LIMITS } from '@noonplate/contracts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  advanceClock,
  createDispatchedOrder,
  createTestImage,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  setUpTestServer,
  startTestDelivery,
  uploadProofPhoto,
} from './support';

const server = setUpTestServer();

async function createPhotoUploader() {
  const { courier, order } = await createDispatchedOrder(server);
  await startTestDelivery(courier, order.id);
  return (content?: Buffer) => uploadProofPhoto(courier, order.id, content);
}

test('a signed URL is valid for 15 minutes, expires within 30, and is reissued', async () => {
  const { customer, courier, order } = await createDispatchedOrder(server);
  const { proofPhotoUrl } = await deliverTestOrder(courier, order.id);
  advanceClock(server, { minutes: 15 });
  await expectSuccess(server.anonymous.get(proofPhotoUrl));
  advanceClock(server, { minutes: 15 });
  await expectError(server.anonymous.get(proofPhotoUrl), 'photo_url_invalid');
  await expectSuccess(
    server.anonymous.get((await getTodayOrder(customer)).proofPhotoUrl),
  );
});

test('a signed URL is invalid after any modification', async () => {
  const uploadPhoto = await createPhotoUploader();
  const { proofPhotoUrl: url } = await expectSuccess(uploadPhoto());
  for (const modifiedUrl of [
    url.split('?')[0],
    url.slice(0, -1),
    `${url.slice(0, -1)}x`,
    `${url.slice(0, -1)}%C3%A9`,
    url.replace('expires=1', 'expires=2'),
    url.replace('-full', '-thumbnail'),
  ])
    await expectError(server.anonymous.get(modifiedUrl), 'photo_url_invalid');
  for (const prefix of ['dishes/', 'dishes/..%2Fproofs%2F'])
    await expectError(
      server.anonymous.get(url.replace('proofs/', prefix)),
      'not_found',
    );
});

test('a photo is rotated, downscaled and stored without metadata', async () => {
  const uploadPhoto = await createPhotoUploader();
  const content = await createTestImage(2800, 1400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Test camera' } })
    .jpeg()
    .toBuffer();
  const { proofPhotoUrl } = await expectSuccess(uploadPhoto(content));
  const metadata = await sharp(
    await expectSuccess(server.anonymous.get(proofPhotoUrl)),
  ).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 700, height: 1400 });
  expect(metadata.exif).toBeUndefined();
});

test('a second photo replaces the first', async () => {
  const uploadPhoto = await createPhotoUploader();
  const firstUpload = await expectSuccess(uploadPhoto());
  const secondUpload = await expectSuccess(
    uploadPhoto(await createTestImage().png().toBuffer()),
  );
  await expectError(
    server.anonymous.get(firstUpload.proofPhotoUrl),
    'not_found',
  );
  await expectSuccess(server.anonymous.get(secondUpload.proofPhotoUrl));
});

test.each([
  ['text', () => Buffer.from('not an image'), 'invalid_image'],
  ['an empty file', () => Buffer.alloc(0), 'invalid_image'],
  [
    'an SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    'invalid_image',
  ],
  [
    'a truncated JPEG',
    async () =>
      (await createTestImage(800, 600).jpeg().toBuffer()).subarray(0, 900),
    'invalid_image',
  ],
  [
    'an image over the pixel limit',
    () =>
      createTestImage(10_000, LIMITS.photoPixels / 10_000 + 1)
        .jpeg({ optimizeCoding: false })
        .toBuffer(),
    'invalid_image',
  ],
  [
    'a file over the byte limit',
    () => Buffer.alloc(LIMITS.photoBytes + 1),
    'payload_too_large',
  ],
] as const)(
  'an upload of %s is rejected and keeps the stored photo',
  async (_, createContent, code) => {
    const uploadPhoto = await createPhotoUploader();
    const { proofPhotoUrl } = await expectSuccess(uploadPhoto());
    await expectError(uploadPhoto(await createContent()), code);
    await expectSuccess(server.anonymous.get(proofPhotoUrl));
  },
);

test.each([
  ['a JSON body', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', 'text'],
  ['no part', 'multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'another field name',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nabc\r\n--b--\r\n',
  ],
  [
    'an unterminated part',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
  ],
])('an upload with %s returns 400', async (_, contentType, payload) => {
  const { courier, order } = await createDispatchedOrder(server);
  await expectError(
    courier.send({
      method: 'POST',
      url: `/courier/orders/${order.id}/photo`,
      headers: { 'content-type': contentType },
      payload,
    }),
    'invalid_input',
    { photo: 'required' },
  );
});
