export const driver = {
  errors: {},
};
