/** The processes beside the API, as arguments of `uv run`. Nothing is sent off this computer. */

export const WORKER_COMMAND =
  'celery --quiet -A lotwise.worker worker --beat --pool solo --loglevel warning';

/** Relative to server/. */
export const EMAIL_DIRECTORY = '../.dev/emails';

export function buildEmailRecorderCommand(port: number): string {
  return `python -m dev.email_recorder --port ${port} --output-directory ${EMAIL_DIRECTORY}`;
}

export function buildPushRecorderCommand(port: number): string {
  return `uvicorn dev.push_recorder:create_app --factory --port ${port} --log-level warning`;
}

/** Returns the settings that direct the server's emails and pushes to the recorders. */
export function buildRecorderEnvironment(smtpPort: number, pushPort: number) {
  return {
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    EMAIL_FROM: 'orders@lotwise.example',
    EXPO_PUSH_URL: `http://127.0.0.1:${pushPort}/--/api/v2/push/send`,
  };
}
