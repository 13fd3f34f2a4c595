import { expect, it } from 'vitest';
import { PrivateAddressError, publicLookup } from './guarded-request';

it.each([true, false])('refuses a name that resolves to this machine (all addresses: %s)', async (all) => {
  const error = await new Promise((resolve) => publicLookup('localhost', { all }, resolve));
  expect(error).toBeInstanceOf(PrivateAddressError);
});
