import { cpSync, readdirSync } from 'node:fs';
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import { launchKillable } from '@margenda/dev/testing/launchKillable.js';
import { setUpTown, syncedTablet, writeNoteOnMap } from '@margenda/dev/testing/town.js';

const council = setUpTown();

async function describeTablet(tablet) {
  const { status, username } = tablet.state.account.get();
  if (status === 'signedOut') {
    const leftovers = readdirSync(tablet.disk.folder).length + tablet.adapters.secrets.entries.size;
    return leftovers === 0 ? 'empty' : 'signed out, with leftovers';
  }
  const credentials = await tablet.services.keychain.readCredentials();
  const { pendingNotes } = tablet.state.uploads.get();
  return `${username} ${status}, login of ${credentials.username}, ${pendingNotes} unsent`;
}

function offlineCopyOf(original) {
  const copy = createTablet();
  cpSync(original.disk.folder, copy.disk.folder, { recursive: true });
  for (const entry of original.adapters.secrets.entries) {
    copy.adapters.secrets.entries.set(...entry);
  }
  copy.goOffline();
  return copy;
}

/**
 * Kills `work` before its first call to the tablet, then before its second, and so on to its end.
 * Gives what the next launch found each time.
 */
async function killAtEveryStep(original, work) {
  await original.quit();
  const findings = [];
  for (let step = 0, wasCutShort = true; wasCutShort; step += 1) {
    const tablet = offlineCopyOf(original);
    const app = await launchKillable(tablet);
    await tablet.services.sync.whenIdle();
    wasCutShort = await app.killDuring(() => work(tablet), step);
    await tablet.launch();
    findings.push(await describeTablet(tablet));
    await tablet.quit();
  }
  return findings;
}

const stagesOf = (findings) => findings.filter((found, step) => found !== findings[step - 1]);

async function tabletWithUnsentNote() {
  const tablet = await syncedTablet(council);
  tablet.goOffline();
  await writeNoteOnMap(tablet, 'Ask about the bridge');
  return tablet;
}

async function refusedTablet() {
  const tablet = await tabletWithUnsentNote();
  await tablet.services.account.update({ status: 'refused' });
  return tablet;
}

test('a first sign-in that is killed leaves nothing behind, or is complete', async () => {
  const findings = await killAtEveryStep(createTablet(), (tablet) =>
    tablet.signIn(council, 'anna'),
  );
  expect(stagesOf(findings)).toEqual(['empty', 'anna signedIn, login of anna, 0 unsent']);
});

test('a returning member’s sign-in that is killed loses no note', async () => {
  const findings = await killAtEveryStep(await refusedTablet(), (tablet) =>
    tablet.signIn(council, 'anna'),
  );
  expect(stagesOf(findings)).toEqual([
    'anna refused, login of anna, 1 unsent',
    'anna signedIn, login of anna, 1 unsent',
  ]);
});

test('another member’s sign-in that is killed never mixes the two', async () => {
  const form = { address: council.url, username: 'ben', password: PASSWORD };
  const findings = await killAtEveryStep(await refusedTablet(), (tablet) =>
    tablet.services.session.signIn({ ...form, mayReplaceAccount: true }),
  );
  expect(stagesOf(findings)).toEqual([
    'anna refused, login of anna, 1 unsent',
    'empty',
    'ben signedIn, login of ben, 0 unsent',
  ]);
});

test('a sign-out that is killed leaves everything or nothing', async () => {
  const findings = await killAtEveryStep(await tabletWithUnsentNote(), (tablet) =>
    tablet.services.session.signOut(),
  );
  expect(stagesOf(findings)).toEqual(['anna signedIn, login of anna, 1 unsent', 'empty']);
});
