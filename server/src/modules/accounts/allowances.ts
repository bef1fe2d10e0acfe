import type { Allowance } from '../../core/attempts';

// A network address may be a whole office or mobile carrier, so its limits are the loose ones.
export const signUpsPerAddress: Allowance = { name: 'sign-up', max: 200, perMinutes: 60 };
export const signInsPerAddress: Allowance = { name: 'sign-in', max: 600, perMinutes: 15 };
export const resetsPerAddress: Allowance = { name: 'reset', max: 100, perMinutes: 60 };

// The tight limit counts per address too, so that a stranger cannot easily lock a person out.
export const guessesPerAddress: Allowance = { name: 'guess', max: 10, perMinutes: 15 };
export const guessesPerAccount: Allowance = { name: 'account-guess', max: 100, perMinutes: 15 };
export const passwordChanges: Allowance = { name: 'password-change', max: 10, perMinutes: 15 };
export const resetMailsPerEmail: Allowance = { name: 'reset-mail', max: 5, perMinutes: 60 };
