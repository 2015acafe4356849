import escapeHtml from 'escape-html'

/** Markup that `html` made, and that is therefore safe to put into more of it. */
class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | false | null | undefined | Markup | Part[]

function render(part: Part): string {
  if (part instanceof Markup) return part.text
  if (Array.isArray(part)) return part.map(render).join('')
  return part || part === 0 ? escapeHtml(String(part)) : ''
}

/** A template whose values stay text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)))

const MARK = html`<svg viewBox="0 0 100 100" fill="none" stroke="#fff" aria-hidden="true">
  <path
    d="M37 72H58a9.5 9.5 0 0 0 0-19H42a9.5 9.5 0 0 1 0-19h8"
    stroke-width="7"
    stroke-linecap="round"
  />
  <circle cx="28" cy="72" r="5.5" stroke-width="4.5" />
  <circle cx="68" cy="32" r="10" fill="#ffa500" stroke="none" />
</svg>`

/** A whole page, for someone who may not have the app. A chat shows its title and description. */
export function page(language: string, title: string, body: Part, description?: string): string {
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>${title} · Relaxed Running</title>
      <meta property="og:site_name" content="Relaxed Running" />
      <meta property="og:title" content="${title}" />
      ${description && html`<meta property="og:description" content="${description}" />`}
      <style>
        :root {
          --green: #008000;
          --ground: #f9f9f9;
          --header: #008000;
          --card: #ffffff;
          --sky: #e1f1f7;
          --far-hill: #c5e3bd;
          --near-hill: #8cc883;
          --path: #fffaf0;
        }
        @media (prefers-color-scheme: dark) {
          :root {
            --green: #4caf50;
            --ground: #121212;
            --header: #1b5e20;
            --card: #1e201e;
            --sky: #1f333b;
            --far-hill: #2b4a30;
            --near-hill: #38663c;
            --path: #8fa98a;
          }
        }
        body {
          margin: 0;
          font:
            1.1rem/1.5 system-ui,
            sans-serif;
          background: var(--ground);
          overflow-wrap: anywhere;
        }
        header {
          display: flex;
          align-items: center;
          padding: 0.25rem max(0.5rem, 50% - 18.5rem);
          background: var(--header);
          color: #fff;
          font-size: min(1.1rem, 7vw);
          font-weight: 700;
        }
        header svg {
          flex: none;
          width: 48px;
        }
        main {
          max-width: 36rem;
          margin: 16px auto 32px;
          padding: 0 16px;
        }
        h1 {
          font-size: min(1.6rem, 9vw);
          line-height: 1.2;
        }
        a {
          color: var(--green);
        }
        .card {
          margin: 16px 0;
          padding: 0 16px;
          overflow: hidden;
          border-radius: 14px;
          background: var(--card);
          box-shadow: 0 2px 10px rgba(20, 40, 20, 0.09);
          text-align: center;
        }
        .picture {
          display: block;
          width: calc(100% + 32px);
          margin: 0 -16px;
        }
        .button {
          display: block;
          margin: 0.75rem 0;
          padding: 0.75rem;
          border: 2px solid var(--green);
          border-radius: 14px;
          font-weight: 600;
          text-align: center;
          text-decoration: none;
        }
        .button.main {
          background: var(--green);
          color: var(--ground);
        }
        .code {
          margin-top: 0;
          font-size: min(2rem, 10vw);
          font-weight: 700;
          letter-spacing: 0.15em;
          user-select: all;
        }
      </style>
      <header>${MARK} Relaxed Running</header>
      <main>${body}</main>
    </html>`.text
}
