import Type from 'typebox';

export const PhotoParams = Type.Object({
  fileName: Type.String({ pattern: '^[0-9a-f]{32}-(full|thumbnail)\\.jpg$' }),
});
