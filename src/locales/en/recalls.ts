export const recalls = {
  errors: {},
};
