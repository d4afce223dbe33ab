import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTablet, PASSWORD } from '@margenda/dev/testing/createTablet.js';
import {
  expectEveryPaperToOpen,
  filesOn,
  openedChecksum,
  paperOf,
  plainCopiesOf,
  settle,
  until,
  writeNote,
} from '@margenda/dev/testing/inspectTablet.js';
import { launchKillable } from '@margenda/dev/testing/launchKillable.js';
import { syncedTablet, syncFully } from '@margenda/dev/testing/town.js';
import { HOUR } from '@margenda/mobile/src/config/time.js';
import {
  filesAskedOf,
  hasSearchText,
  longMeeting,
  meetingIn,
  paper,
  setUpCouncil,
  withMap,
} from './support.js';

const council = setUpCouncil();

async function storedFileOf(tablet, id) {
  const { storedChecksum } = await paperOf(tablet, id);
  return filesOn(tablet).find((file) => file.includes(storedChecksum));
}

describe('a non-public paper', () => {
  async function readValuation(tablet) {
    const { checksum } = await paperOf(tablet, 'valuation');
    await tablet.services.papers.open(checksum);
    expect(plainCopiesOf(tablet, checksum)).toHaveLength(1);
    return checksum;
  }

  test('leaves none of its words or bytes readable anywhere on the tablet', async () => {
    const tablet = await syncedTablet(council);
    await writeNote(tablet, 'valuation', 'Far too cheap', { quote: 'worth a million' });
    const pdf = readFileSync(plainCopiesOf(tablet, await readValuation(tablet))[0]);
    await tablet.services.papers.closeAll();
    expect(await hasSearchText(tablet, 'orchard')).toBe(true);
    // In the file itself the words are compressed.
    const pageContent = pdf.subarray(pdf.indexOf('stream'), pdf.indexOf('endstream'));
    const secrets = ['orchard', 'million', 'Valuation', 'Sale of land', 'too cheap', pageContent];

    const everything = filesOn(tablet, '.');
    const leaking = everything.filter((file) =>
      secrets.some((secret) => readFileSync(file).includes(secret)),
    );

    expect(everything.map((file) => path.basename(file))).toEqual(
      expect.arrayContaining(['margenda.db', 'margenda.db-wal']),
    );
    expect(leaking).toEqual([]);
  });

  test('is decrypted once, however many pages ask for it', async () => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'valuation');
    await Promise.all([1, 2, 3].map(() => tablet.services.papers.open(checksum)));
    expect(plainCopiesOf(tablet, checksum)).toHaveLength(1);
  });

  test('loses its plain copy when the viewer closes, and opens again later', async () => {
    const tablet = await syncedTablet(council);
    const checksum = await readValuation(tablet);

    await tablet.services.papers.closeAll();

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
    expect(await openedChecksum(tablet, 'valuation')).toBe(checksum);
  });

  test('leaves no copy when the viewer closes in the middle of decrypting', async () => {
    const tablet = await syncedTablet(council);
    const { files } = tablet.adapters;
    const { openForWriting } = files;
    let closing;
    files.openForWriting = (file) => {
      closing = tablet.services.papers.closeAll();
      return openForWriting(file);
    };

    await expect(openedChecksum(tablet, 'valuation')).rejects.toMatchObject({ code: 'cancelled' });
    await closing;

    expect(filesOn(tablet)).toHaveLength(5);
  });

  test('loses its plain copy when the app locks, and does not open while it is locked', async () => {
    const tablet = await syncedTablet(council);
    const checksum = await readValuation(tablet);
    const [copy] = plainCopiesOf(tablet, checksum);

    tablet.adapters.clock.advance(HOUR);

    await until(() => !statSync(copy, { throwIfNoEntry: false }));
    await expect(tablet.services.papers.open(checksum)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  test('loses its plain copy at the launch after a kill', async () => {
    const tablet = createTablet();
    const app = await launchKillable(tablet);
    await tablet.signIn(council, 'anna');
    await settle(tablet);
    const checksum = await readValuation(tablet);

    await app.killDuring(() => settle(tablet), 0);
    tablet.goOffline();
    await tablet.launch();

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
  });
});

describe('a stored paper', () => {
  test('that becomes non-public is encrypted at that sync, without being fetched again', async () => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'map');
    await council.publish(withMap({ isPublic: false }));
    await council.requests();

    await tablet.services.sync.run();

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
    expect(await openedChecksum(tablet, 'map')).toBe(checksum);
    expect(await filesAskedOf(council)).toEqual([]);
  });

  test('is encrypted once a non-public paper has the same file', async () => {
    await council.publish({ meetings: [meetingIn(2, 'open')] });
    const tablet = await syncedTablet(council);
    const documents = [paper('open', { id: 'twin', isPublic: false })];
    await council.publish({ meetings: [meetingIn(3, 'closed', { documents })] });

    await syncFully(tablet);

    expect(plainCopiesOf(tablet, (await paperOf(tablet, 'twin')).checksum)).toEqual([]);
    await expectEveryPaperToOpen(tablet);
  });

  test('that becomes non-public is encrypted even if the rest of that sync fails', async () => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'map');
    await council.publish(withMap({ isPublic: false }));
    await council.publish({ meetings: [longMeeting('first'), longMeeting('second')] });
    await council.setFaults([{ path: '/sync', fault: 'unavailable', after: 1 }]);

    expect(await tablet.services.sync.run()).toBe('unreachable');

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
  });

  test('that becomes non-public on a full disk is removed rather than left readable', async () => {
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'map');
    tablet.disk.freeBytes = 0;
    jest
      .spyOn(tablet.adapters.files, 'openForWriting')
      .mockRejectedValue(new Error('No space left on device'));
    await council.publish(withMap({ isPublic: false }));

    await syncFully(tablet);

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
    expect(await paperOf(tablet, 'map')).toMatchObject({ isReady: 0, downloadState: 'queued' });
  });

  test('stays encrypted when only its new, shortened version is made public', async () => {
    await council.publish(withMap({ isPublic: false }));
    const tablet = await syncedTablet(council);
    const { checksum } = await paperOf(tablet, 'map');
    await council.publish(withMap({ isPublic: true, pages: ['Blacked out'] }));
    await council.setFaults([{ path: '/map/file', fault: 'corrupt' }]);

    await syncFully(tablet);

    expect(plainCopiesOf(tablet, checksum)).toEqual([]);
  });

  test('opens after an update has moved the app’s folder', async () => {
    const tablet = await syncedTablet(council);
    tablet.goOffline();
    await tablet.quit();
    renameSync(tablet.disk.folder, `${tablet.disk.folder}-updated`);
    tablet.disk.folder += '-updated';

    await tablet.launch();
    await tablet.services.lock.unlockWithPassword(PASSWORD);

    await expectEveryPaperToOpen(tablet);
  });

  test('whose file has gone missing no longer shows as ready, even offline', async () => {
    const tablet = await syncedTablet(council);
    rmSync(await storedFileOf(tablet, 'map'));
    tablet.goOffline();

    await tablet.restart();
    await settle(tablet);

    expect(await paperOf(tablet, 'map')).toMatchObject({ isReady: 0 });
  });

  test.each([
    ['at the next sync', (tablet) => tablet.services.sync.run()],
    [
      'when the member tries to open it',
      (tablet) =>
        expect(openedChecksum(tablet, 'map')).rejects.toMatchObject({ code: 'document_missing' }),
    ],
  ])('whose file has gone missing is fetched again %s', async (_when, act) => {
    const tablet = await syncedTablet(council);
    rmSync(await storedFileOf(tablet, 'map'));

    await act(tablet);
    await settle(tablet);

    await expectEveryPaperToOpen(tablet);
  });

  test('that is damaged is whole after "Download again"', async () => {
    const tablet = await syncedTablet(council);
    writeFileSync(await storedFileOf(tablet, 'valuation'), randomBytes(2000));
    await expect(openedChecksum(tablet, 'valuation')).rejects.toThrow('authenticate');

    await tablet.services.downloads.fetchAgain('valuation');
    await settle(tablet);

    await expectEveryPaperToOpen(tablet);
  });
});

test('signing out while a paper is being stored leaves nothing behind', async () => {
  const tablet = await syncedTablet(council);
  await council.publish({ meetings: [meetingIn(2, 'extra')] });
  const { searchIndex, session } = tablet.services;
  const { addFile } = searchIndex;
  let signingOut;
  searchIndex.addFile = async (...file) => {
    signingOut = session.signOut();
    // A long paper takes many transactions.
    for (let step = 0; step < 50; step += 1) await addFile(...file);
  };
  const problems = [];
  tablet.state.problem.subscribe(({ message }) => problems.push(message));

  await syncFully(tablet);
  await signingOut;

  expect(filesOn(tablet, '.')).toEqual([]);
  expect(problems).toEqual([]);
});

test('a stray file is removed', async () => {
  const tablet = await syncedTablet(council);
  const wanted = filesOn(tablet);
  writeFileSync(path.join(path.dirname(wanted[0]), 'stray.pdf'), 'Left behind');

  await syncFully(tablet);

  expect(filesOn(tablet)).toEqual(wanted);
});

test('a stray file that cannot be removed is reported, and new papers still arrive', async () => {
  const tablet = await syncedTablet(council);
  writeFileSync(`${filesOn(tablet)[0]}.stray`, 'Left behind');
  jest.spyOn(tablet.adapters.files, 'remove').mockRejectedValueOnce(new Error('Not permitted'));
  await council.publish({ meetings: [meetingIn(2, 'extra')] });

  await syncFully(tablet);

  expect(tablet.state.problem.get().message).toBe('Not permitted');
  expect(await paperOf(tablet, 'extra')).toMatchObject({ isReady: 1 });
});

test('the storage used counts the papers and the database', async () => {
  const tablet = await syncedTablet(council);
  const onDisk = filesOn(tablet, '.').reduce((sum, file) => sum + statSync(file).size, 0);
  const ENCRYPTION_BYTES = 28;
  expect(await tablet.services.storage.usedBytes()).toBe(onDisk - ENCRYPTION_BYTES);
});
