import { atom } from 'jotai';
import type { PermissionStatus } from '@/platform/types';

/** The result of each permission's latest request; null before the first. */
export const permissionStatusAtoms = {
  location: atom<PermissionStatus | null>(null),
  camera: atom<PermissionStatus | null>(null),
};

export type PermissionName = keyof typeof permissionStatusAtoms;
