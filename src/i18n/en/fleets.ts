export const fleets = {
  errors: {},
};
