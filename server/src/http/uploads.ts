import { LIMITS } from '@noonplate/contracts';
import type { FastifyRequest } from 'fastify';
import { ApiError, createFieldError, hasErrorCode } from '../errors';

/** Reads the multipart field `photo`. */
export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<Buffer> {
  try {
    const file = await request.file({
      limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8 },
    });
    if (file?.fieldname === 'photo') return await file.toBuffer();
    file?.file.resume();
  } catch (error) {
    if (hasErrorCode(error, 'FST_REQ_FILE_TOO_LARGE'))
      throw new ApiError(
        'payload_too_large',
        `photo must not exceed ${String(LIMITS.photoBytes)} bytes`,
      );
  }
  throw createFieldError(
    'photo',
    'required',
    'must be a file in a multipart/form-data body',
  );
}
