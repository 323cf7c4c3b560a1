/** Shows a dialog with one button per option. Resolves to '' if the user closes it. */
export function chooseBrowserOption(title: string, options: string[]): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.style.cssText =
    'display: grid; gap: 12px; padding: 24px; border: 0; border-radius: 16px; font: 16px system-ui';
  dialog.append(title);
  for (const option of options) {
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = option;
    button.style.cssText = 'padding: 12px 48px; border: 0; border-radius: 12px; font: inherit';
    button.onclick = () => dialog.close(option);
  }
  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
