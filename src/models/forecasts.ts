import type { Schemas } from './api';

export type ProductForecast = Schemas['ProductForecastResponse'];
export type SuggestedLevels = Schemas['SuggestedLevelsResponse'];
export type AtRiskLot = Schemas['AtRiskLotResponse'];
