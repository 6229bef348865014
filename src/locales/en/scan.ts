export const scan = {
  errors: {},
};
