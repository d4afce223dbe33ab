export default {
  signIn: {
    subtitle: 'Your council papers, with or without a network.',
    address: 'Server address',
    addressExample: 'council.example.org',
    username: 'Username',
    submit: 'Sign in',
    help: 'Use your login for the council information system. Your administration can tell you the address.',
    refused:
      'The server no longer accepts your saved password. Enter the current one. Your papers and notes are still on this tablet.',
  },
  password: { label: 'Password', show: 'Show what I type', hide: 'Hide what I type' },
  biometrics: {
    nextTime: 'Use biometrics next time',
    warning:
      'Everyone whose fingerprint or face is enrolled on this tablet can then unlock Margenda.',
    notNow: 'Not now',
  },
  other: {
    title: 'Replace the data on this tablet?',
    message:
      'This tablet holds the papers and notes of {{memberName}} from {{serverUrl}}. Signing in as another member, or to another server, removes them from it.',
    removed: 'The earlier data has been removed from this tablet.',
    confirm: 'Remove and sign in',
  },
  unsent: {
    title: 'This would be lost for good',
    notes_one: '1 note that has not been sent',
    notes_other: '{{count}} notes that have not been sent',
    answers_one: '1 answer to a task that has not been sent',
    answers_other: '{{count}} answers to tasks that have not been sent',
    none: 'No note or answer is waiting to be sent.',
  },
  signingOut: { title: 'Signing out', subtitle: 'Your data is being removed from this tablet.' },
  lock: {
    title: 'Margenda is locked',
    subtitle: 'Unlocking needs no network.',
    unlock: 'Unlock',
    useBiometrics: 'Use biometrics',
    prompt: 'Unlock Margenda',
    usePassword: 'Use password',
    biometricsFailed: 'Biometrics did not work. Enter your password.',
    waitTitle: 'Too many wrong passwords',
    waitMessage: 'Wait a moment, then try again. Nothing is deleted.',
    wait_one: 'Try again in 1 second',
    wait_other: 'Try again in {{count}} seconds',
    help: 'Forgotten it? Your administration can set a new password. Margenda asks for it once it is online.',
  },
  failure: {
    title: 'Your papers cannot be opened',
    subtitle: 'Margenda deletes nothing unless you ask.',
    startAfresh: 'Delete data and start again',
    question: 'Delete the data on this tablet?',
    consequence:
      'After you sign in, your papers and sent notes come back from the server. Notes and answers that had not been sent are lost for good.',
    confirm: 'Delete data',
  },
  crash: {
    title: 'This screen could not be shown',
    subtitle: 'Your papers and saved notes are safe.',
  },
  notFound: {
    title: 'This page does not exist',
    subtitle: 'The link may be old or incomplete.',
  },
  goHome: 'Go to Home',
};
