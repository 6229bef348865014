import type { RequestBody, ResponseBody } from './api';

export type Credentials = RequestBody<'/auth/login', 'post'>;
export type LoginResult = ResponseBody<'/auth/login', 'post'>;
export type PasswordChange = RequestBody<'/auth/password', 'post'>;
export type Profile = ResponseBody<'/profile', 'get'>;
export type ProfileUpdate = RequestBody<'/profile', 'patch'>;

/** A center, with the signed-in user's role in it. */
export type Center = ResponseBody<'/centers', 'get'>['items'][number];
export type CenterUpdate = RequestBody<'/centers/{center_id}', 'patch'>;
export type Role = Center['role'];
