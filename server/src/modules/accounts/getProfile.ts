import type { OnboardingStep, User } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { getProfileRecord, type ProfileRecord } from './profileRepository';

function getOnboardingStep(profile: ProfileRecord): OnboardingStep | null {
  if (profile.role !== 'customer' || profile.hasSchedule) return null;
  if (!profile.hasPreferences) return 'preferences';
  if (!profile.hasAddress) return 'address';
  return profile.hasCard ? 'consent' : 'payment';
}

export async function getProfile(
  database: Database,
  userId: string,
): Promise<User> {
  const profile = await getProfileRecord(database, userId);
  return {
    id: profile.id,
    role: profile.role,
    email: profile.email,
    phone: profile.phone,
    hasPassword: profile.passwordHash !== null,
    name: profile.name,
    referralCode: profile.referralCode,
    referredBy: profile.referrerId,
    createdAt: profile.createdAt.toISOString(),
    deletedAt: profile.deletedAt?.toISOString() ?? null,
    zip: profile.zip,
    metroName: profile.metroName,
    onboardingStep: getOnboardingStep(profile),
  };
}
