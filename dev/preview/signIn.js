/** Submits the Sign-in screen and waits until the app replaces it. */
export async function signIn(page, { email, password }) {
  const emailField = page.getByLabel('Email', { exact: true });
  await emailField.fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await emailField.waitFor({ state: 'detached' });
}
