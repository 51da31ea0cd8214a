const STYLE = `
:root { color-scheme: light dark; --ink: #252233; --card: #fff; --canvas: #f6f7f8; --red: #d61212 }
@media (prefers-color-scheme: dark) {
  :root { --ink: #f6f7f8; --card: #252233; --canvas: #17151f; --red: #fca1a2 }
}
* { box-sizing: border-box }
body { margin: 0; padding: 20px; background: var(--canvas); color: var(--ink); font: 1rem/1.4 system-ui, sans-serif }
main { max-width: 30rem; margin: auto; padding: 20px; border-radius: 16px; background: var(--card) }
h1 { margin-top: 0; font-size: 1.5rem; line-height: 1.25 }
label { font-weight: 700 }
input, button { width: 100%; min-height: 52px; margin-top: 8px; padding: 12px; font: inherit }
input { border: 1px solid #8e8e98; border-radius: 8px; background: var(--canvas); color: inherit }
button { margin-top: 16px; border: 0; border-radius: 12px; background: var(--ink); color: var(--card); font-weight: 600 }
button.destructive { background: #d61212; color: #fff }
a { display: inline-block; padding: 12px 0; color: inherit }
[role=alert] { margin-bottom: 0; color: var(--red) }
`;

/** Both arguments are HTML, so anything that a user wrote must come escaped. */
export const layout = (
  title: string,
  content: string,
): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main>
<h1>${title}</h1>
${content}
</main>
</html>`;
