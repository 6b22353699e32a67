export const ROLE_LABELS = {
  executive: 'Sales executive',
  partner: 'Partner',
  super_admin: 'Super admin',
};

/** The limit applies to each discount field, and to their combined effect on every line. */
export function getDiscountLimitPct(role) {
  return role === 'executive' ? 30 : 50;
}

export function isSuperAdmin(user) {
  return user.role === 'super_admin';
}

/** Returns the ownerId that user's queries must filter by, or null if they may read everyone's records. */
export function getReadableOwnerId(user) {
  return isSuperAdmin(user) ? null : user.id;
}

export function canViewDashboard(user) {
  return user.role === 'partner' || isSuperAdmin(user);
}
