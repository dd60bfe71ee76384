import { MINUTE } from '@university-staff/core/calendar';
import { qrPayload } from '@university-staff/core/idCard';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { client, ok, refusal } from '../testing/client';
import { stopClock } from '../testing/outside';
import { startTestServer } from '../testing/server';
import { createUniversity, upload } from '../testing/university';

const server = await startTestServer();
stopClock(server);

let u, holder, idKey;
beforeEach(async () => {
  u = await createUniversity(server, { A: {} });
  const session = ok(
    await server.anonymous.post('/auth/login', { username: u.id('official'), password: 'demo' }),
  );
  holder = client(server.url, session.token);
  idKey = session.idKey;
});

async function changeHolder(change) {
  const row = u.files.staff.find(({ id }) => id === u.id('official'));
  ok(await upload(server, { staff: [{ ...row, ...change }] }));
}

describe('an ID card', () => {
  const shownNow = () => qrPayload(idKey, server.clock.now());
  const verify = async (qr) => ok(await u.teacher.post('/id/verify', { qr }));

  test('names its holder to a colleague, within one minute either way', async () => {
    const start = server.clock.now();
    const qr = shownNow();
    expect(qr).not.toContain(u.id('official'));
    expect(await verify(qr)).toEqual({ valid: true, staff: ok(await holder.get('/me')) });
    const verdicts = [];
    for (const offset of [-MINUTE - 1, -MINUTE, 2 * MINUTE - 1, 2 * MINUTE]) {
      await server.moveTo(start + offset);
      verdicts.push((await verify(qr)).valid);
    }
    expect(verdicts).toEqual([false, true, true, false]);
    expect(refusal(await server.anonymous.post('/id/verify', { qr }))).toBe('401 unauthenticated');
  });

  test('is not valid with another key, a rewritten minute or any other text', async () => {
    const now = server.clock.now();
    for (const qr of [
      qrPayload({ ...idKey, secret: 'another' }, now),
      qrPayload({ ...idKey, id: 'another' }, now),
      qrPayload(idKey, now - 5 * MINUTE).replace(`.${now / MINUTE - 5}.`, `.${now / MINUTE}.`),
      '',
      'hola\0',
    ]) {
      expect(await verify(qr)).toEqual({ valid: false });
    }
  });

  test("is valid through its last day, on the university's clock", async () => {
    await changeHolder({ card_valid_until: '2027-03-31' });
    await server.moveTo('2027-03-31T23:59:59-03:00');
    expect((await verify(shownNow())).valid).toBe(true);
    await server.moveTo('2027-04-01T00:00:00-03:00');
    expect(await verify(shownNow())).toEqual({ valid: false });
  });

  test('dies with its session', async () => {
    ok(await holder.post('/auth/logout'));
    expect(await verify(shownNow())).toEqual({ valid: false });
  });

  test('dies when its holder is deactivated, and stays dead if they return', async () => {
    for (const active of [false, true]) {
      await changeHolder({ active });
      expect(await verify(shownNow())).toEqual({ valid: false });
      expect(refusal(await holder.get('/me'))).toBe('401 unauthenticated');
    }
  });
});

describe('a link', () => {
  const AULA = `${server.url}/demo/portal/aula?curso=1`;
  const addLink = (url, authenticated = true) =>
    server.admin.post('/admin/links', { group: 'Portales', title: 'Aula', url, authenticated });
  const open = (link) => holder.post(`/links/${link.id}/ticket`);
  const oneTimeUrl = async (url = AULA) => new URL(ok(await open(ok(await addLink(url)))).url);
  const newTicket = async () => (await oneTimeUrl()).searchParams.get('ticket');

  /** The username, or CAS's code for the failure. */
  async function validate(ticket, service = AULA, path = '/cas/serviceValidate') {
    const { text } = await server.anonymous.get(`${path}?${new URLSearchParams({ service, ticket })}`);
    return /(?:<cas:user>|code=")([^<"]*)/.exec(text)[1];
  }

  test.each(['/cas/serviceValidate', '/cas/p3/serviceValidate'])(
    'signs in once, through %s',
    async (path) => {
      const url = await oneTimeUrl(`${AULA}#notas`);
      const ticket = url.searchParams.get('ticket');
      expect(ticket).toMatch(/^ST-[A-Za-z0-9-]{29}$/);
      expect(url.href).toBe(`${AULA}&ticket=${ticket}#notas`);
      const answers = await Promise.all([1, 2, 3].map(() => validate(ticket, AULA, path)));
      expect(answers.sort()).toEqual([u.id('official'), 'INVALID_TICKET', 'INVALID_TICKET'].sort());
    },
  );

  test('has a ticket that lasts 60 seconds', async () => {
    const [start, early, late] = [server.clock.now(), await newTicket(), await newTicket()];
    await server.moveTo(start + MINUTE - 1);
    expect(await validate(early)).toBe(u.id('official'));
    await server.moveTo(start + MINUTE);
    expect(await validate(late)).toBe('INVALID_TICKET');
  });

  test.each([
    [AULA.replace('curso=1', 'curso=2'), 'INVALID_SERVICE'],
    ['aula', 'INVALID_SERVICE'],
    ['', 'INVALID_REQUEST'],
  ])('has a ticket that no other service can use, and that the attempt spends (%#)', async (other, code) => {
    const ticket = await newTicket();
    expect([await validate(ticket, other), await validate(ticket)]).toEqual([code, 'INVALID_TICKET']);
  });

  test('has a ticket that dies with the session', async () => {
    const ticket = await newTicket();
    ok(await holder.post('/auth/logout'));
    expect(await validate(ticket)).toBe('INVALID_TICKET');
  });

  test("is greeted by name at the demo's portal, where the name stays text", async () => {
    await changeHolder({ name: 'Ana <b>Ruiz' });
    const url = await oneTimeUrl();
    expect(await (await fetch(url)).text()).toContain('Hola, Ana &#60;b&#62;Ruiz');
    expect((await fetch(url)).status).toBe(403);
  });

  test('is http or https, and takes tickets only to a listed origin', async () => {
    const elsewhere = 'https://elsewhere.example/aula';
    for (const url of [elsewhere, `${server.url}@elsewhere.example/`, `${AULA}&ticket=x`])
      expect(refusal(await addLink(url))).toBe('400 invalid');
    for (const url of ['javascript:alert(1)', 'ftp://files.example/', 'https://', 'aula'])
      expect(refusal(await addLink(url, false))).toBe('400 invalid');

    const plain = ok(await addLink(elsewhere, false));
    const promotion = await server.admin.put(`/admin/links/${plain.id}`, { ...plain, authenticated: true });
    expect(refusal(promotion)).toBe('400 invalid');
    expect(ok(await open(plain))).toEqual({ url: elsewhere });
  });

  test('gets no ticket once its origin has left the list', async () => {
    const link = ok(await addLink(AULA));
    const { settings } = server.context;
    const { linkOrigins } = settings;
    onTestFinished(() => void Object.assign(settings, { linkOrigins }));
    settings.linkOrigins = [];
    expect(refusal(await open(link))).toBe('403 forbidden');
  });
});
