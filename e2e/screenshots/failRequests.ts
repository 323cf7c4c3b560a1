import type { Page } from '@playwright/test';

/** Answers the matching API requests with an error, for states that the server rarely causes. */
export async function failRequests(page: Page, url: RegExp, status = 500, code = 'internal_error') {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(url, (route) => route.fulfill({ status, headers, json: { code, message: '' } }));
}
