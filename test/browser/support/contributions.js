const { randomUUID } = require('node:crypto');

const { callApi, createAccount } = require('./api');

function flagReport(account, report, reason = 'spam') {
  return callApi('POST', `/reports/${report.id}/flag`, { account, body: { reason } });
}

async function flagReportThreeTimes(report) {
  for (const reason of ['spam', 'spam', 'not_dining_info']) {
    await flagReport(await createAccount(), report, reason);
  }
}

function createCorrection(account, venue, fields) {
  const body = { clientKey: randomUUID(), ...fields };
  return callApi('POST', `/venues/${venue.id}/corrections`, { account, body });
}

async function closeVenue(venue) {
  const account = await createAccount({ isModerator: true });
  const correction = await createCorrection(account, venue, { kind: 'closed' });
  await callApi('POST', `/moderation/corrections/${correction.id}/apply`, { account });
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function clickRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

async function openFromProfile({ page, t }, rowName) {
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await page.getByRole('button', { name: rowName }).click();
}

/** @param {'venue' | 'experience'} item An item of the tab bar's add menu. */
async function openFromAddMenu({ page, t }, item) {
  await clickButton(page, t('common.addMenu.open'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t(`common.addMenu.${item}`) })
    .click();
}

/** Chooses lunch in the open report form, and gives `answers`, such as `{dedicatedFryer: 'yes'}`. */
async function fillReportForm({ page, t }, answers = {}) {
  await clickRadio(page, t('guidance.meal.lunch'));
  for (const [practice, answer] of Object.entries(answers)) {
    const group = page.getByRole('radiogroup', {
      name: t(`contribute.report.question.${practice}`),
    });
    await clickRadio(group, t(`guidance.answer.${answer}`));
  }
}

module.exports = {
  clickButton,
  clickRadio,
  closeVenue,
  createCorrection,
  fillReportForm,
  flagReport,
  flagReportThreeTimes,
  openFromAddMenu,
  openFromProfile,
};
