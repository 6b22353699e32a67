import { getDiscountLimitPct, isSuperAdmin } from '../../domain/company/roles.js';

test.each([
  ['executive', 30],
  ['partner', 50],
  ['super_admin', 50],
])('limits the discount of the role %s to %i percent', (role, expectedLimitPct) => {
  expect(getDiscountLimitPct(role)).toBe(expectedLimitPct);
});

test.each([
  ['executive', false],
  ['partner', false],
  ['super_admin', true],
])('isSuperAdmin for the role %s is %s', (role, expectedResult) => {
  expect(isSuperAdmin({ role })).toBe(expectedResult);
});
