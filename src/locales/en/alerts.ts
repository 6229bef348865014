export const alerts = {
  errors: {},
};
