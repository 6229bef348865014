export const stockCounts = {
  errors: {},
};
