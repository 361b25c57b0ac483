const { CHAT_PIXEL_RATIO, CHAT_VIEWPORT, createChatHtml } = require('../../dev/samples/createChatHtml');

/** Renders `chat` (see `createChatHtml`) as a file for `app.pickScreenshots`. An empty chat has no text. */
async function renderChatScreenshot(browser, chat = {}) {
  const page = await browser.newPage({ viewport: CHAT_VIEWPORT, deviceScaleFactor: CHAT_PIXEL_RATIO });
  await page.setContent(createChatHtml(chat));
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'chat.png', mimeType: 'image/png', buffer };
}

module.exports = { renderChatScreenshot };
