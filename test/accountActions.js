import { enterText, pressButton, pressTab } from './userActions';

/** Completes the open Sign In screen with the mailed code, and gives a new user a name. */
export async function completeSignIn({ backend }, email = 'traveller@example.com') {
  await enterText('Email address', email);
  await pressButton('Send code');
  await enterText('6-digit code', backend.state.mailedCodeByEmail[email]);
  if (backend.state.users.find((user) => user.email === email).hasChosenName) return;
  await enterText('Name', 'Sample Traveller');
  await pressButton('Continue');
}

/** Signs in from the Account tab. */
export async function signIn(fixture, email) {
  await pressTab('Account');
  await pressButton(/^Sign in/);
  await completeSignIn(fixture, email);
}

/** Signs out from the Account tab. */
export async function signOut() {
  await pressTab('Account');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}
