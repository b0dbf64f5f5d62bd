import escapeHtml from 'escape-html';
import documents from '../../../legal/documents.json' with { type: 'json' };
import { ApiError } from '../common/api-error.ts';

const DOCUMENT_BY_NAME = new Map(Object.entries(documents));

const STYLE_SHEET = `
  body { margin: 0; font: 17px/1.6 system-ui, sans-serif; color: #1c1f2a; background: #f8f9fc }
  header, main, footer { padding: 24px max(min(20px, 6vw), 50% - 340px) }
  header { color: #c7d2fe; background: #1a2151 }
  header strong { color: #b7e65a }
  h1 { margin: 16px 0 0; font-size: min(34px, 8vw); line-height: 1.2; overflow-wrap: anywhere; color: #fff }
  h2 { margin: 28px 0 0; font-size: 20px; color: #1a2151 }
  footer { border-top: 1px solid #e5e8f0 }
  nav { display: flex; flex-wrap: wrap; gap: 8px 24px }
  a { color: #4d7c0f }`;

function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderLink(url: string, text: string): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

export function renderLegalPage(name: string, supportEmail: string): string {
  const document = DOCUMENT_BY_NAME.get(name);
  if (!document) throw new ApiError('not_found', `No legal document has the name ${name}`);

  const sections = document.sections.flatMap(({ heading, paragraphs }) => [
    renderText('h2', heading),
    ...paragraphs.map(paragraph => renderText('p', paragraph)),
  ]);
  const links = [...DOCUMENT_BY_NAME].map(([path, { title }]) => renderLink(path, title));
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderText('title', `${document.title} | Handa`)}
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header><strong>Handa</strong>${renderText('h1', document.title)}${renderText('p', document.summary)}</header>
    <main>${sections.join('')}${renderText('p', `Updated ${document.updatedOn}`)}</main>
    <footer>
      <nav>${links.join('')}</nav>
      <p>Support: ${renderLink(`mailto:${supportEmail}`, supportEmail)}</p>
    </footer>
  </body>
</html>`;
}
