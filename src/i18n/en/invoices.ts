export const invoices = {
  errors: {},
};
