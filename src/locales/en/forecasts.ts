export const forecasts = {
  errors: {},
};
