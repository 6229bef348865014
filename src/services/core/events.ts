import { createAction } from '@reduxjs/toolkit';

/** The server answered a request. */
export const serverResponded = createAction<{ timestamp: number }>('http/serverResponded');

/** A request failed for lack of a connection or of a working server. */
export const connectionFailed = createAction<{ isRead: boolean }>('http/connectionFailed');

/** The server rejected the session token. */
export const sessionExpired = createAction('http/sessionExpired');

/** The server refused a request with 403, so the user's roles may have changed. */
export const accessDenied = createAction('http/accessDenied');
