import { createStore } from 'zustand/vanilla';
import { createI18n } from '@i18n/createI18n';
import { createRepositories } from '@repositories/createRepositories';
import { createLinkFactory } from '@sessions/createLinkFactory';
import { createPhoneStatus } from '@sessions/createPhoneStatus';
import { createSessionManager } from '@sessions/createSessionManager';
import { cancelAllDownloads, deletePartialDownloads } from './downloads';

/**
 * Loads the start-up records and builds the state of one app instance. The result is the first
 * argument of every operation.
 */
export async function createRuntime(services) {
  const repositories = createRepositories(services);
  await repositories.loadStartupRecords();
  // A kill can leave these files behind. Failing to delete them must not stop the launch.
  await Promise.allSettled([deletePartialDownloads({ services }), services.photos.clearCache()]);

  const i18n = createI18n(repositories.settings.getSettings().language);
  const stopFollowingLanguage = repositories.settings.store.subscribe(() => {
    const { language } = repositories.settings.getSettings();
    if (language !== i18n.language) i18n.changeLanguage(language);
  });

  const phoneStatus = createPhoneStatus(services);
  const stopPhoneStatus = phoneStatus.followPhone();
  const linkFactory = createLinkFactory(services);
  const sessions = createSessionManager({
    repositories,
    linkFactory,
    phoneStore: phoneStatus.store,
  });
  sessions.restoreForces();
  const transferStore = createStore(() => ({}));

  async function disposeRuntime() {
    stopFollowingLanguage();
    stopPhoneStatus();
    cancelAllDownloads({ transferStore });
    await sessions.disposeSessions();
  }

  return {
    services,
    repositories,
    i18n,
    phoneStore: phoneStatus.store,
    linkFactory,
    sessions,
    transferStore,
    disposeRuntime,
  };
}
