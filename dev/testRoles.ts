/** The sample data has the user `<role>@example.com` for each of these. */
export const TEST_ROLES = ['manager', 'superintendent', 'dispatcher', 'driver'] as const;
