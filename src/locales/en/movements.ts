export const movements = {
  errors: {},
};
