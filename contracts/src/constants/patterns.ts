// Each pattern accepts input as typed or pasted, including outer whitespace.

/** Five digits or ZIP+4. Group 1 is the five-digit ZIP. */
export const ZIP_PATTERN = /^\s*(\d{5})(?:[-\s\u2010-\u2015]?\d{4})?\s*$/;

/** Excludes the characters that delimit addresses in a mail header. */
export const EMAIL_PATTERN =
  /^\s*[^\s@,;:<>()[\]"\\]+@[^\s@.,;:<>()[\]"\\]+(?:\.[^\s@.,;:<>()[\]"\\]+)+\s*$/;

export const LOCAL_TIME_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

/** Six digits, optionally in two groups. */
export const VERIFICATION_CODE_PATTERN = /^\s*\d{3}[-\s]?\d{3}\s*$/;
