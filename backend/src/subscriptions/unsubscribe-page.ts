import escapeHtml from "escape-html";

const STYLE = `
  :root { color-scheme: light dark; --ground: #eef2ec; --card: #fdfefc; --text: #171d18; --primary: #1d5138; }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0c0e0c; --card: #191c19; --text: #f1f3ef; --primary: #f5a03c; }
  }
  body { margin: 0; padding: 12px; background: var(--ground); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 12vh auto; padding: 24px; border-radius: 5px; background: var(--card); }
  header { color: var(--primary); font-weight: 600; }
  h1 { margin: 8px 0; font-size: 1.375rem; }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 5px; background: var(--primary);
    color: var(--card); font: inherit; font-weight: 600; cursor: pointer; }`;

const PAGES = {
  confirm: {
    title: "Stop our emails?",
    body: `<p>You will no longer get offers and animal news from us.</p>
      <form method="post"><button>Unsubscribe</button></form>`,
  },
  done: {
    title: "You're unsubscribed",
    body: "<p>We have removed your address from our list. You can sign up again in the app at any time.</p>",
  },
  broken: {
    title: "This link is incomplete",
    body: "<p>Nothing has changed. Copy the whole link from the email and try again.</p>",
  },
};
export type UnsubscribeStep = keyof typeof PAGES;

/** Plain HTML, so that it works in a mail program's own browser. */
export function unsubscribePage(step: UnsubscribeStep, parkName = ""): string {
  const { title, body } = PAGES[step];
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="robots" content="noindex" />
  <title>${title}</title>
  <style>${STYLE}</style>
  <main>
    <header>${escapeHtml(parkName)}</header>
    <h1>${title}</h1>
    ${body}
  </main>
</html>`;
}
