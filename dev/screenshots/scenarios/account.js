export const scenarios = [
  {
    name: 'sign-in--empty',
    login: null,
    async arrange({ page }) {
      await page.getByRole('button', { name: 'Sign in' }).waitFor();
    },
  },
];
