export const transfers = {
  errors: {},
};
