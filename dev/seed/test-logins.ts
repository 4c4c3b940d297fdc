export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', description: 'owner of two sites' },
  viewer: { email: 'viewer@example.com', description: 'viewer of the same sites' },
  newOwner: { email: 'new-owner@example.com', description: 'owner without a site' },
  pastDue: { email: 'past-due@example.com', description: 'owner whose plan is past due' },
  inactive: { email: 'inactive@example.com', description: 'owner whose plan is inactive' },
};
