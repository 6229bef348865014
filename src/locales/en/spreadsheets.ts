export const spreadsheets = {
  errors: {},
};
