import { fitsPasswordLimit } from '@agency/core/accounts/api';
import bcrypt from 'bcrypt';
import { limitGuesses } from '../access/throttle';
import { refuse } from '../refusal';
import type { Services } from '../access/services';

const COST = 11;
const TRIES_PER_ACCOUNT = 10;
/** Room for a whole office's typing mistakes. */
const TRIES_PER_ADDRESS = 100;

/** Compared when there is no account, so that the answer takes as long as for a wrong password. */
const DECOY = `${bcrypt.genSaltSync(COST)}${'.'.repeat(31)}`;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, COST);
}

interface Guess {
  email: string;
  address: string;
  password: string;
  hash: string | null | undefined;
}

/** Refuses with `code` unless the password is right. Wrong guesses are throttled. */
export function checkPassword(
  services: Services,
  { email, address, password, hash }: Guess,
  code: 'wrong_credentials' | 'wrong_password',
): Promise<void> {
  const allowances = [
    { subject: `password for ${email}`, most: TRIES_PER_ACCOUNT },
    { subject: `password from ${address}`, most: TRIES_PER_ADDRESS },
  ];
  return limitGuesses(services, allowances, code, async () => {
    const matches = await bcrypt.compare(password, hash ?? DECOY);
    if (matches && hash && fitsPasswordLimit(password)) return;
    refuse(
      code,
      code === 'wrong_password' ? 'The current password is wrong' : 'Wrong e-mail address or password',
    );
  });
}
