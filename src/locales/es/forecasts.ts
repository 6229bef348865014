import type { forecasts as english } from '../en/forecasts';

export const forecasts: typeof english = {
  errors: {},
};
