/** Opens the browser's print dialog, which can save the document as a PDF. */
export function printDocument({ html }) {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow.addEventListener('afterprint', () => {
        frame.remove();
        resolve();
      });
      frame.contentWindow.print();
    };
    document.body.append(frame);
  });
}
