import type { Schemas } from './api';

export type Alert = Schemas['AlertResponse'];
export type AlertKind = Alert['kind'];
export type Urgency = Alert['urgency'];
export type Dashboard = Schemas['DashboardResponse'];
