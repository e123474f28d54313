const { createEmail, readCode } = require('../support/api');
const { failRequests } = require('../support/app');

async function showEmailStep(openApp) {
  const { page, t } = await openApp();
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('profile.guest.signIn') }).click();
  await page.getByLabel(t('auth.email.label')).waitFor();
  return { page, t };
}

async function submitEmail({ page, t }, email) {
  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
}

async function showCodeStep(openApp) {
  const { page, t } = await showEmailStep(openApp);
  const email = createEmail();
  await submitEmail({ page, t }, email);
  const codeField = page.getByLabel(t('auth.code.label'));
  await codeField.waitFor();
  return { page, t, codeField, code: readCode(email) };
}

module.exports = [
  { name: 'email', isMain: true, show: showEmailStep },
  {
    name: 'email-invalid',
    async show(openApp) {
      await submitEmail(await showEmailStep(openApp), 'ana@example');
    },
  },
  {
    name: 'email-error',
    async show(openApp) {
      const { page, t } = await showEmailStep(openApp);
      await failRequests(page, /^\/auth\//);
      await submitEmail({ page, t }, createEmail());
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
    },
  },
  { name: 'code', isMain: true, show: showCodeStep },
  {
    name: 'code-wrong',
    async show(openApp) {
      const { page, t, codeField, code } = await showCodeStep(openApp);
      await codeField.fill(code === '012345' ? '543210' : '012345');
      await page.getByText(t('errors.code.invalid_code')).waitFor();
    },
  },
  {
    name: 'display-name',
    async show(openApp) {
      const { page, t, codeField, code } = await showCodeStep(openApp);
      await codeField.fill(code);
      await page.getByText(t('auth.name.title')).waitFor();
    },
  },
];
