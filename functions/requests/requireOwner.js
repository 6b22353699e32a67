import { HttpsError } from 'firebase-functions/https';
import { canViewDashboard, isSuperAdmin } from '../../domain/company/roles.js';

/** collectionName, in lower case, is also the noun in userMessage. */
export function requireOwner(caller, collectionName, record) {
  if (record.ownerId === caller.id) return;
  throw new HttpsError('permission-denied', `User ${caller.id} does not own ${collectionName} ${record.id}`, {
    userMessage: `This ${collectionName.toLowerCase()} belongs to someone else.`,
  });
}

export function requireOwnerOrSuperAdmin(caller, collectionName, record) {
  if (!isSuperAdmin(caller)) requireOwner(caller, collectionName, record);
}

export function requireSuperAdmin(caller) {
  if (isSuperAdmin(caller)) return;
  const message = `User ${caller.id} has role ${caller.role}, expected super_admin`;
  throw new HttpsError('permission-denied', message, { userMessage: 'Only a super admin can do this.' });
}

export function requireDashboardAccess(caller) {
  if (canViewDashboard(caller)) return;
  throw new HttpsError('permission-denied', `Role ${caller.role} cannot read the company's figures`, {
    userMessage: 'Only partners and super admins can see the dashboard.',
  });
}
