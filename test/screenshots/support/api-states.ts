import type { Page } from '@playwright/test';

function matchPath(pathPattern: RegExp) {
  return (url: URL) => pathPattern.test(url.pathname);
}

/** Leaves requests whose path matches `pathPattern` unanswered, for a loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp) {
  await page.route(matchPath(pathPattern), () => undefined);
}

/** Answers requests whose path matches `pathPattern` with a 500, for an error state. */
export async function failRequests(page: Page, pathPattern: RegExp) {
  const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  await page.route(matchPath(pathPattern), (route) => route.fulfill({ status: 500, json }));
}

/** The states of a screen without data, each with the function that causes it. */
export const REQUEST_STATES = Object.entries({ loading: stallRequests, error: failRequests });
