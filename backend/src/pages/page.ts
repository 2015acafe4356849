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

/** A whole page, for someone who may not have the app. */
export function page(language: string, title: string, body: Part): string {
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <link rel="icon" href="data:," />
      <title>${title} · Relaxed Running</title>
      <style>
        :root {
          --green: #008000;
          --ground: #f9f9f9;
        }
        @media (prefers-color-scheme: dark) {
          :root {
            --green: #4caf50;
            --ground: #121212;
          }
        }
        body {
          font:
            1.1rem/1.5 system-ui,
            sans-serif;
          background: var(--ground);
          overflow-wrap: anywhere;
        }
        main {
          max-width: 36rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        h1 {
          font-size: min(1.8rem, 11vw);
          line-height: 1.2;
        }
        a {
          color: var(--green);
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
          font-size: 2rem;
          font-weight: 700;
          letter-spacing: 0.15em;
          text-align: center;
          user-select: all;
        }
      </style>
      <main>${body}</main>
    </html>`.text
}
