import type { Locator, Page } from '@playwright/test';

const SUBMIT_LABEL_BY_FIELD = { 'Start code': 'Start job', 'End code': 'Complete job' };

export type PasscodeFieldName = keyof typeof SUBMIT_LABEL_BY_FIELD;

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Screens that are covered stay in the document, under `aria-hidden`. */
export function getScreenText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

export function enterSignInCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function submitPasscode(
  page: Page,
  fieldName: PasscodeFieldName,
  code: string,
): Promise<void> {
  await page.getByRole('textbox', { name: fieldName }).fill(code);
  await tapButton(page, SUBMIT_LABEL_BY_FIELD[fieldName]);
}
