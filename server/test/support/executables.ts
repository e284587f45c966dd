import which from 'which';

/** Outside CI, skips the test when one of `executables` is missing. In CI the test then fails. */
export function skipUnlessInstalled({ skip }, ...executables) {
  const missingExecutables = executables.filter(name => !which.sync(name, { nothrow: true }));
  skip(!process.env.CI && missingExecutables.length > 0, `Not installed: ${missingExecutables}`);
}
