import type { Schemas } from './api';

export type LiveMessage = Schemas['LiveMessage'];
export type LiveChange = Schemas['ChangeMessage'];
