import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from '../pages/AppPage';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

const isExternalUrl = ({ protocol, hostname }) =>
  protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname);

/** Runs in the page. Headless Chromium has no voices, so each utterance is recorded and ended. */
function installSpeechSpy() {
  window.spokenTexts = [];
  window.speechSynthesis.speak = (utterance) => {
    window.spokenTexts.push(utterance.text);
    queueMicrotask(() => utterance.dispatchEvent(new Event('end')));
  };
}

/** Isolates a browser context from the network. Returns the array that collects its errors. */
export async function prepareContext(context) {
  const errorMessages = [];
  context.on('weberror', (webError) => errorMessages.push(webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  await context.route(isExternalUrl, (route) => route.abort());
  await context.addInitScript(installSpeechSpy);
  return errorMessages;
}

export const test = baseTest.extend({
  // A RegExp for the console errors that a test provokes on purpose. Any other one fails the test.
  expectedErrors: [null, { option: true }],

  app: async ({ context, page, expectedErrors }, provideFixture) => {
    const errorMessages = await prepareContext(context);
    await provideFixture(new AppPage(page));
    const unexpectedMessages = errorMessages.filter((message) => !expectedErrors?.test(message));
    expect(unexpectedMessages, 'console errors').toEqual([]);
  },
});

export { expect };
