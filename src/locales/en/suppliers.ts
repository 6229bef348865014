export const suppliers = {
  errors: {},
};
