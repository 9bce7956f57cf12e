import { PhotoParams, SignatureQuery } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { PUBLIC } from '../http/access';
import type { App } from '../http/types';
import { readPhoto } from '../modules/photos/photoFiles';
import { verifyPhotoSignature } from '../modules/photos/photoUrls';

export function registerPhotoRoutes(app: App, context: AppContext): void {
  const config = { ...PUBLIC, responseMediaType: 'image/jpeg' };

  app.get(
    '/photos/dishes/:fileName',
    { config, schema: { params: PhotoParams } },
    async ({ params }, reply) => {
      const content = await readPhoto(
        context.photoStore,
        `dishes/${params.fileName}`,
      );
      return reply
        .type('image/jpeg')
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(content);
    },
  );

  // The signature authorizes this route, since an image view sends no bearer token.
  app.get(
    '/photos/proofs/:fileName',
    {
      config,
      schema: { params: PhotoParams, querystring: SignatureQuery },
    },
    async ({ params, query }, reply) => {
      const name = `proofs/${params.fileName}`;
      verifyPhotoSignature(context, name, query);
      const content = await readPhoto(context.photoStore, name);
      return reply
        .type('image/jpeg')
        .header('Cache-Control', 'private, max-age=900')
        .send(content);
    },
  );
}
