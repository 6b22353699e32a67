import { TEST_LOGINS } from './testLogins.js';

const PRICE_LIST_IDS_BY_ROLE = {
  executive: ['retail', 'project', 'clearance'],
  partner: ['dealer'],
  super_admin: ['retail', 'dealer', 'project', 'clearance'],
};

export async function seedUser({ firestore, auth }, { uid, password, ...profile }) {
  await auth.createUser({ uid, password, email: profile.email, displayName: profile.name });
  await auth.setCustomUserClaims(uid, { role: profile.role, active: true });
  await firestore.doc(`User/${uid}`).set({ ...profile, active: true, minAuthTime: 0, version: 1 });
}

export async function seedUsers(context) {
  for (const login of Object.values(TEST_LOGINS)) {
    await seedUser(context, { ...login, priceListIds: PRICE_LIST_IDS_BY_ROLE[login.role] });
  }
}
