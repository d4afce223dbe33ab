import { describeServers } from '@margenda/dev/testing/council/describeServers.js';
import { ANNA, withdrawn } from '@margenda/dev/testing/council/smallTown.js';

const line = (id, fields) => ({
  id,
  username: 'anna',
  date: '2027-01-05',
  description: `Attendance ${id}`,
  amountCents: 62_525,
  ...fields,
});

describeServers((council) => {
  async function statement(language = 'en-US') {
    const anna = await council.signIn('anna');
    const headers = { 'Accept-Language': language };
    return String((await anna.call('/online/allowance', { headers })).body);
  }

  test("the statement adds up the member's own lines year by year", async () => {
    const others = [line('c', { date: '2026-12-31' }), line('d', { username: 'ben' })];
    await council.publish({ allowances: [line('a'), line('b'), ...others] });
    const page = await statement();
    expect(page).toMatch(/Total 2027.*€1,250\.50.*Total 2026.*€625\.25/s);
    expect(page).not.toContain('Attendance d');
  });

  test('a tablet set to German gets the statement in German', async () => {
    await council.publish({ allowances: [line('a')] });
    expect(await statement('de-AT,de;q=0.9,en;q=0.5')).toMatch(
      /Sitzungsgeld.*05\.01\.2027.*625,25\s€/s,
    );
  });

  test('a tablet in any other language gets English', async () => {
    expect(await statement('fr')).toContain('<html lang="en">');
  });

  test('a name or a line that contains a script is shown as text', async () => {
    await council.publish({
      members: [{ ...ANNA, name: '<script>one</script>' }],
      allowances: [line('a', { description: '<script>two</script>' })],
    });
    const page = await statement();
    expect(page).not.toContain('<script>');
    expect(page).toMatch(/&lt;script&gt;one.*&lt;script&gt;two/s);
  });

  test('a statement whose only line is withdrawn says that it is empty', async () => {
    await council.publish({ allowances: [line('a')] });
    await council.publish({ allowances: [withdrawn('a')] });
    expect(await statement()).toContain('No allowances have been recorded');
  });
});
