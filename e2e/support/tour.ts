import { expect, type Page } from '@playwright/test';
import { button, findBlock } from './attendance';
import { openSection } from './campus';
import { type Demo, PASSWORD } from './demo';
import { inspect } from './displays';
import { allowLargeText } from './largeText';
import { wordsIn } from './words';

/** The words of a message up to its first blank to fill in. */
const opening = (message: string) => new RegExp(`^${message.split('{{')[0]}`);

/** Walks through the app's screens and sheets by tapping, and inspects each. */
export function tourOf(page: Page, demo: Demo) {
  const { alerts, attendance, auth, common, courses, home, logbook, outreach, settings, timetable } =
    wordsIn('en');
  const tap = (name: string | RegExp) => button(page, name).last().click();
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const type = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);
  const back = () => tap(common.back);
  const codeOnScreen = page.getByRole('img', { name: attendance.code.label });

  async function stop(name: string) {
    await expect(page.getByRole('progressbar', { name: common.loading })).toHaveCount(0);
    await inspect(page, name);
  }
  async function sheet(name: string) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await stop(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  async function section(name: keyof typeof common.screens) {
    await openSection(page, common.screens[name]);
    await expect(page.getByRole('heading', { name: common.screens[name], exact: true })).toBeVisible();
    await stop(name);
  }

  return {
    async signIn(username: string) {
      await allowLargeText(page);
      await page.goto('/app/');
      await tap(auth.signIn);
      await stop('sign-in');
      await type(auth.username, username);
      await page.getByLabel(auth.password, { exact: true }).fill(PASSWORD);
      await tap(auth.signIn);
      await expect(page.getByRole('heading', { name: home.quickAccess })).toBeVisible();
      await stop(`${username} home`);
    },

    async attendance() {
      const { students } = await findBlock(demo);
      await tap(/^2 blo/);
      await expect(page.getByRole('dialog')).toBeVisible();
      await stop('incomplete blocks');
      await page.getByRole('dialog').getByRole('button', { name: 'Cálculo Diferencial' }).click();
      await expect(page.getByRole('searchbox')).toBeVisible();
      await stop('incomplete block');
      await back();
      await tap(home.startCode);
      const code = String(await codeOnScreen.textContent());
      for (const { studentId } of students.slice(0, 3)) await demo.checkIn(studentId, code, 'one-phone');
      await expect(page.getByRole('heading', { name: /^3 \w+ 72/ })).toBeVisible();
      await stop('code mode');
      await tap(attendance.code.project);
      await expect(codeOnScreen).toBeVisible();
      await stop('projector');
      await tap(attendance.code.stopProjecting);
      await tab(attendance.mode.manual);
      await tap(`${common.markStatus.justified}: ${students[1].name}`);
      await stop('manual mode');
      await tap(new RegExp(`^${students[1].name}.*${attendance.history.open}`));
      await sheet('mark history');
      await tap(attendance.close.action);
      await stop('closing');
      await tap(opening(attendance.close.confirm_other));
      await expect(button(page, opening(attendance.reopen.until))).toBeVisible();
      await stop('closed block');
      await tap(attendance.addLogbookEntry);
      await type(logbook.topic, 'Regla de la cadena');
      await stop('logbook editor');
      await back();
      await sheet('discarding');
      await tap(logbook.save);
      await expect(page.getByRole('textbox', { name: logbook.topic })).toBeHidden();
      await stop('saved entry');
      await back();
      await expect(button(page, attendance.addLogbookEntry)).toBeVisible();
      await back();
    },

    async courses() {
      await tab(common.screens.Timetable);
      await stop('timetable');
      await tab(common.screens.Courses);
      await stop('courses');
      await tap(/MAT120.*Cálculo Diferencial/);
      await stop('roster');
      await page.getByRole('searchbox').fill('alonso munoz');
      await tap(/Muñoz Venegas, Alonso/);
      await sheet('student');
      await tab(courses.views.blocks);
      await stop('blocks');
      await tab(courses.views.logbook);
      await stop('logbook');
      await tap(courses.export.title);
      await sheet('export');
      await tap(courses.notify);
      await page.getByRole('radio', { name: alerts.categories.cancellation }).click();
      await tap(alerts.pickBlock);
      await expect(page.getByRole('dialog')).toBeVisible();
      await stop('class picker');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /\b19\b/ })
        .first()
        .click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await stop('notify');
      await type(alerts.title, 'Hoy no hay clase');
      await type(alerts.body, 'La recuperaremos la próxima semana.');
      await tap(alerts.review);
      await stop('confirming an alert');
      await tap(alerts.send);
      await expect(page.getByRole('heading', { name: alerts.sent })).toBeVisible();
      await stop('delivery');
      await tap(alerts.done);
      await back();
      await tab(common.screens.Timetable);
      await tap(timetable.next);
      await stop('next week');
      await page.getByRole('button', { name: common.blockState.cancelled }).first().click();
      await expect(page.getByText(common.refusal.cancelled)).toBeVisible();
      await stop('cancelled block');
    },

    async campus() {
      const api = await demo.as('official');
      const open = (text: string) => page.getByRole('button', { name: text }).first().click();
      await tab(common.screens.IdCard);
      await stop('ID card');
      await tab(common.screens.News);
      await stop('news');
      await open((await api.get('/news'))[0].title);
      await stop('news item');
      await back();
      await tap(common.openDrawer);
      await stop('drawer');
      await page.keyboard.press('Escape');
      await section('Outreach');
      await tab(outreach.available.label);
      await stop('available activities');
      await tap(/\d\d:\d\d · /);
      await stop('activity');
      await back();
      await section('Events');
      await open((await api.get('/events'))[0].title);
      await stop('event');
      await back();
      await section('Links');
      await section('Map');
      await open((await api.get('/pois'))[0].name);
      await sheet('place');
      await section('Menu');
      await section('Settings');
      await tap(settings.signOut);
      await sheet('signing out');
    },
  };
}
