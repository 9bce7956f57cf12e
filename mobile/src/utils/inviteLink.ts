const INVITE_URL_PATTERN = /noonplate:\/\/invite\/([a-z\d]+)/i;

export function buildInviteText(referralCode: string): string {
  return `Try Noonplate: one fresh meal a day, picked for you by a chef. Sign up with my code ${referralCode}, or open this link once you have the app: noonplate://invite/${referralCode}`;
}

/** The referral code of the first invite link in `text`. */
export function findReferralCode(text: string): string | undefined {
  return INVITE_URL_PATTERN.exec(text)?.[1]?.toUpperCase();
}
