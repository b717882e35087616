import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

async function fillCredentials(page: Page, {email, password}) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
}

export async function openSignIn(page: Page) {
  await page.goto('/');
  await page.getByRole('button', {name: 'I already have an account'}).click();
}

export async function submitSignIn(page: Page, credentials) {
  await fillCredentials(page, credentials);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

/** Creates an account through the interface and returns its credentials. */
export async function signUp(page: Page) {
  const credentials = {email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID()};
  await page.goto('/');
  await page.getByRole('button', {name: 'Get started'}).click();
  await fillCredentials(page, credentials);
  await page.getByRole('button', {name: 'Create account'}).click();
  return credentials;
}

export async function completeOnboarding(page: Page, goalName: string) {
  await page.getByRole('radio', {name: goalName}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('radio', {name: 'Spanish'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Start learning'}).click();
}
