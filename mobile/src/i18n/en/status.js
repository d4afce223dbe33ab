export default {
  online: 'Online',
  obstacles: {
    offline: 'Offline',
    unreachable: 'Server unreachable',
    heldForWifi: 'Waiting for Wi-Fi',
  },
  lastSync: 'Last sync: {{when}}',
  pendingUploads_one: '1 pending upload',
  pendingUploads_other: '{{count}} pending uploads',
  storageUsed: 'Storage used: {{size}}',
  downloads: 'Downloads',
  downloaded: '{{doneCount}} of {{totalCount}} downloaded ({{doneSize}} of {{totalSize}})',
  percent: '{{percent}}%',
  syncNow: 'Sync now',
  syncing: 'Syncing',
  understood: 'Understood',

  tiles: {
    newDocuments: 'Not opened yet',
    hiddenByFilter: '{{count}} more hidden by your filter',
    openWorkflows: 'Open Workflows',
    workflows: 'For you to answer',
    news: 'Notices and papers',
    noLinks: 'None offered',
  },

  strip: {
    pendingNotes_one: '1 note waiting to be sent',
    pendingNotes_other: '{{count}} notes waiting to be sent',
    pendingAnswers_one: '1 answer waiting to be sent',
    pendingAnswers_other: '{{count}} answers waiting to be sent',
    refusedNotes_one: '1 note was refused',
    refusedNotes_other: '{{count}} notes were refused',
    failedAnswers_one: '1 answer did not count',
    failedAnswers_other: '{{count}} answers did not count',
    failedPapers_one: '1 download failed',
    failedPapers_other: '{{count}} downloads failed',
    problems: 'Something went wrong',
  },

  lowSpace: {
    title: 'Less than 500 MB free: downloads have stopped',
    message:
      'Free some space, or shorten the retention period in Settings. Downloads then resume by themselves.',
  },
  mobileData: {
    title: 'You are on mobile data',
    message: 'Your papers come to {{size}}. Download them now, or only on Wi-Fi?',
    download: 'Download now',
    wait: 'Only on Wi-Fi',
  },

  firstSync: {
    title: 'Fetching your meetings',
    hint: 'Home opens as soon as the meetings are here. The papers follow, those of the next meeting first.',
    meetings_one: '1 meeting',
    meetings_other: '{{count}} meetings',
    items_one: '1 item',
    items_other: '{{count}} items',
    continue: 'Continue',
    cancelled: 'Cancelled. What has arrived is kept.',
    offline: 'The tablet is offline. This carries on once it is connected.',
    unreachable: 'Server unreachable. Check your connection, then continue.',
    failed: 'The meetings could not be fetched. Continue to try again.',
  },

  waiting: {
    title: 'Sync status',
    answers: 'Answers that the server has not recorded',
    notes: 'Notes not sent yet',
    papers: 'Failed downloads',
    retryAll: 'Retry all downloads',
    offline:
      'The tablet is offline. You can go on reading and writing; your work is sent once it is connected.',
    unreachable:
      'The server does not answer. If this Wi-Fi has a login page, sign in there first. Your work is safe on this tablet.',
    deletedNote: 'A note that you deleted',
    refusedNote: 'The server refused this note, so it stays on this tablet only. {{reason}}',
    none: 'Nothing to send',
    noneHint: 'All your notes and answers have reached the server.',
  },
};
