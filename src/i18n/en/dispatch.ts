export const dispatch = {
  errors: {},
};
