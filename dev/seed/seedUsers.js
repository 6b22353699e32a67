import { TEST_LOGINS } from './testLogins.js';

const FIELDS_BY_ROLE = {
  executive: { priceListIds: ['retail', 'project', 'clearance'], targetAmount: 400_000 },
  partner: { priceListIds: ['dealer'], targetAmount: 300_000 },
  super_admin: { priceListIds: ['retail', 'dealer', 'project', 'clearance'] },
};

export async function seedUser({ firestore, auth }, { uid, password, targetAmount, ...profile }) {
  await auth.createUser({ uid, password, email: profile.email, displayName: profile.name });
  await auth.setCustomUserClaims(uid, { role: profile.role, active: true });
  const monthlyTarget = targetAmount ? { amount: targetAmount.toFixed(2), currency: 'INR' } : null;
  await firestore
    .doc(`User/${uid}`)
    .set({ ...profile, monthlyTarget, active: true, minAuthTime: 0, version: 1 });
}

export async function seedUsers(context) {
  for (const login of Object.values(TEST_LOGINS)) {
    await seedUser(context, { ...login, ...FIELDS_BY_ROLE[login.role] });
  }
}
