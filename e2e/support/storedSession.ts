import type { Person } from './people';

/** What the web app keeps in localStorage once this person has signed in. */
export function storedSession({ token, user }: Person): { name: string; value: string }[] {
  return [
    { name: 'device\\token', value: token },
    { name: 'device\\user', value: JSON.stringify(user) },
  ];
}
