/** Runs the syncs that the member did not ask for, and tells them when one brings something. */
export function createAnnouncer({ adapters, state, i18n, sync, reportProblem }, pushService) {
  let unaskedSyncs = 0;

  // A notification shows on a locked tablet, so it names no paper and no item.
  async function notify() {
    if (unaskedSyncs === 0 || !state.settings.get().pushEnabled) return;
    if ((await pushService.permissionState()) !== 'granted') return;
    await adapters.notifications.show({ title: i18n.t('push.title'), body: i18n.t('push.body') });
  }

  sync.onNews(() => notify().catch(reportProblem));

  return {
    async announceNewsOf(work) {
      unaskedSyncs += 1;
      try {
        return await work();
      } finally {
        unaskedSyncs -= 1;
      }
    },
  };
}
