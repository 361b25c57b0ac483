const THEMES = {
  light: { background: '#FFFFFF', text: '#111111', theirBubble: '#E9E9EB', myBubble: '#0A7CFF' },
  dark: { background: '#0B141A', text: '#E9EDEF', theirBubble: '#202C33', myBubble: '#005C4B' },
};

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function createChatHtml({ messages, title, theme }) {
  const colors = THEMES[theme];
  const bubbles = messages.map(({ sender, text }) => `<p class="${sender}">${escapeHtml(text)}</p>`);
  return `<style>
    body { display: flex; flex-direction: column; gap: 14px; margin: 0; padding: 48px 12px;
      font: 16px/22px sans-serif; background: ${colors.background}; color: ${colors.text} }
    h1 { height: 56px; margin: 0; font-size: 17px; text-align: center }
    p { max-width: 66%; margin: 0; padding: 9px 14px; border-radius: 18px }
    .them { align-self: flex-start; background: ${colors.theirBubble} }
    .me { align-self: flex-end; background: ${colors.myBubble}; color: #FFFFFF }
  </style><h1>${escapeHtml(title)}</h1>${bubbles.join('')}`;
}

/**
 * Renders a messenger screenshot as a file for `app.pickScreenshots`. Without `messages` and
 * `title`, the image has no text.
 *
 * @param {import('@playwright/test').Browser} browser
 * @param {{messages?: {sender: 'me' | 'them', text: string}[], title?: string, theme?: 'light' | 'dark'}} [chat]
 */
async function renderChatScreenshot(browser, { messages = [], title = '', theme = 'light' } = {}) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });
  await page.setContent(createChatHtml({ messages, title, theme }));
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'chat.png', mimeType: 'image/png', buffer };
}

module.exports = { renderChatScreenshot };
