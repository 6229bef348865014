import type { TFunction } from 'i18next';

import type { AppDriver } from '../support/AppDriver';

/** Opens the entry of the More tab that leads to `route`. */
export async function openMenuEntry(app: AppDriver, t: TFunction<'session'[]>, route: string) {
  await app.openTab(t('session:tabs.MoreTab'));
  const title = t(`session:menu.${route}.title`, { defaultValue: route });
  await app.tap(new RegExp(`^\\W*${title}`));
}
