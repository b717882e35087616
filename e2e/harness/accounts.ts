import {randomUUID} from 'node:crypto';

import type {APIRequestContext, Page} from '@playwright/test';

const PASSWORD = 'correct horse battery';

/** Returns `callApi(method, path, body?)`, which resolves to the JSON body or throws. */
function bindApi(request: APIRequestContext, accessToken?: string) {
  return async (method: string, path: string, data?: object) => {
    const response = await request.fetch(process.env.E2E_API_URL + path, {
      method,
      data,
      headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
      failOnStatusCode: true,
    });
    const text = await response.text();
    return text.trim() === '' ? null : JSON.parse(text);
  };
}

export async function authenticateAccount(request: APIRequestContext, path: string, credentials) {
  const tokens = await bindApi(request)('POST', path, credentials);
  return {...credentials, ...tokens, callApi: bindApi(request, tokens.accessToken)};
}

/** Creates an account through the API. With `goal: null` it has not finished onboarding. */
export async function createAccount(request: APIRequestContext, {plan = null, ...profile} = {}) {
  const credentials = {email: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD};
  const account = await authenticateAccount(request, '/auth/signup', credentials);
  if (profile.goal !== null) {
    await account.callApi('PUT', '/profile', {goal: 'ielts', translationLang: 'es', ...profile});
  }
  if (plan !== null) {
    const receipt = `sandbox:${plan}:${account.userId}:${Date.now()}`;
    await account.callApi('POST', '/subscriptions/verify', {store: 'app_store', receipt});
  }
  return account;
}

/** Writes a row of the preview's `KeyValueStore`. `page` must be on the preview's origin. */
export async function setStoredValue(page: Page, key: string, value: string) {
  await page.evaluate(
    row =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('speakbound');
        request.onerror = () => reject(request.error);
        request.onupgradeneeded = () => request.result.createObjectStore('values');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(row.value, row.key);
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    {key, value},
  );
}

/** Stores a session as a sign-in would, then opens the app. */
export async function openAppAs(page: Page, {userId, refreshToken}) {
  // Any document of the preview's origin gives access to its storage.
  await page.route('/blank', route => route.fulfill({contentType: 'text/html', body: ''}), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(token => localStorage.setItem('refreshToken', token), refreshToken);
  await setStoredValue(page, 'device/state/session/userId', JSON.stringify(userId));
  await page.goto('/');
}
