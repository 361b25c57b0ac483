export const CHAT_VIEWPORT = { width: 390, height: 844 };
export const CHAT_PIXEL_RATIO = 2;

const THEMES = {
  light: { background: '#FFFFFF', text: '#111111', theirBubble: '#E9E9EB', myBubble: '#0A7CFF' },
  dark: { background: '#0B141A', text: '#E9EDEF', theirBubble: '#202C33', myBubble: '#005C4B' },
};

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/**
 * Returns a messenger screen as markup that is valid both as HTML and inside an SVG image.
 *
 * @param {{messages?: {sender: 'me' | 'them', text: string}[], title?: string, theme?: 'light' | 'dark'}} chat
 */
export function createChatHtml({ messages = [], title = '', theme = 'light' }) {
  const colors = THEMES[theme];
  const bubbles = messages.map(({ sender, text }) => `<p class="${sender}">${escapeHtml(text)}</p>`);
  return `<main xmlns="http://www.w3.org/1999/xhtml"><style>
    body { margin: 0 }
    main { display: flex; flex-direction: column; gap: 14px; box-sizing: border-box;
      height: ${CHAT_VIEWPORT.height}px; padding: 48px 12px; font: 16px/22px sans-serif;
      background: ${colors.background}; color: ${colors.text} }
    h1 { height: 56px; margin: 0; font-size: 17px; text-align: center }
    p { max-width: 66%; margin: 0; padding: 9px 14px; border-radius: 18px }
    .them { align-self: flex-start; background: ${colors.theirBubble} }
    .me { align-self: flex-end; background: ${colors.myBubble}; color: #FFFFFF }
  </style><h1>${escapeHtml(title)}</h1>${bubbles.join('')}</main>`;
}
