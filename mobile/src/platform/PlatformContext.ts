import { createContext, useContext } from 'react';
import type { AppPlatform } from './types';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
}
