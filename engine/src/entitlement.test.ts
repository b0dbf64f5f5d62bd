import { isProActive } from './index.ts';

it.each([
  { pro: true, expiresAt: null, isActive: true },
  { pro: true, expiresAt: '2027-01-01T00:00:01Z', isActive: true },
  { pro: true, expiresAt: '2027-01-01T00:00:00Z', isActive: false },
  { pro: true, expiresAt: new Date('2027-02-01'), isActive: true },
  { pro: false, expiresAt: '2027-02-01T00:00:00Z', isActive: false },
])('is $isActive for pro $pro expiring at $expiresAt', ({ isActive, ...entitlement }) => {
  expect(isProActive(entitlement, Date.parse('2027-01-01T00:00:00Z'))).toBe(isActive);
});
