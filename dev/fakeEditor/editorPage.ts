import { escape as escapeHtml } from 'es-toolkit';

import { colorSchemes } from '@/infrastructure/theme/tokens';

const SCRIPT = `
  const sendToApp = (type) => window.ReactNativeWebView.postMessage(JSON.stringify({ type }));
  document.querySelector('button').onclick = () => sendToApp('close');
  window.addEventListener('message', () => sendToApp('close'));
  for (const caret of document.querySelectorAll('[data-text]')) {
    setInterval(() => {
      caret.textContent = caret.dataset.text.slice(0, caret.textContent.length + 1);
    }, 180);
  }
  sendToApp('ready');`;

/** Returns a page on which two simulated co-editors type. It saves nothing. */
export function buildEditorPage(query: URLSearchParams): string {
  const colors = query.get('theme') === 'dark' ? colorSchemes.dark : colorSchemes.light;
  const isLive = query.get('mode') === 'live';
  return `<!doctype html>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { margin: 0; font: 16px/2 sans-serif; background: ${colors.surface}; color: ${colors.text}; }
      header { display: ${isLive ? 'flex' : 'none'}; align-items: center; gap: 4px; padding: 6px 12px 6px 4px; border-bottom: 1px solid ${colors.border}; }
      header strong { flex: 1; }
      header span { width: 30px; border-radius: 50%; background: var(--tint); color: white; font: 11px/30px sans-serif; text-align: center; }
      button { width: 44px; height: 44px; border: 0; background: none; color: inherit; font-size: 22px; }
      main { padding: 0 20px; outline: 0; }
      [data-text] { border-right: 2px solid var(--tint); }
      [data-text]::after { content: attr(data-name); position: absolute; margin-top: -10px; padding: 0 4px; background: var(--tint); color: white; font: 11px/16px sans-serif; }
      .lena { --tint: #C2410C; }
      .tobias { --tint: #7E22CE; }
    </style>
    <header>
      <button aria-label="Zurück">←</button>
      <strong>${escapeHtml(query.get('name') ?? '')}</strong>
      <span class="lena">LK</span><span class="tobias">TB</span>
    </header>
    <main contenteditable="${isLive}">
      <h2>Wandertag der 8b</h2>
      <p>Am 14. Mai <span class="tobias" data-name="Tobias" data-text="wandern wir zur Burgruine."></span></p>
      <p>Bitte mitbringen: <span class="lena" data-name="Lena" data-text="feste Schuhe, Regenjacke und Brotzeit."></span></p>
    </main>
    <script>${SCRIPT}</script>`;
}
