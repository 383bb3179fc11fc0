/** The app's theme, as light and dark values. */
const COLORS = {
  background: ['#F7F5EE', '#121814'],
  surface: ['#FFFFFF', '#1C2520'],
  text: ['#1F2A24', '#ECF1EC'],
  textMuted: ['#5C6B62', '#A3B1A8'],
  primary: ['#2F6B4F', '#7FC39B'],
  onPrimary: ['#FFFFFF', '#121814'],
  primaryContainer: ['#E3EFE6', '#24382D'],
  outline: ['#CFCDC2', '#47554C'],
  carbsG: ['#B7811F', '#E0B25A'],
  proteinG: ['#3A7CA5', '#74B2D8'],
  fatG: ['#8668B3', '#B49BDD'],
} as const;
type ColorName = keyof typeof COLORS;

const DARK_RULES = Object.entries(COLORS)
  .map(
    ([name, [, dark]]) =>
      `.color-${name}{color:${dark}!important}.fill-${name}{background-color:${dark}!important}`,
  )
  .join('');

/** Mail clients drop style sheets, so the light theme is inline and only the dark theme depends on classes. */
export function formatStyle(
  declarations: string,
  { color, fill }: { color?: ColorName; fill?: ColorName },
): string {
  const classNames = [color && `color-${color}`, fill && `fill-${fill}`];
  const styles = [
    color && `color:${COLORS[color][0]}`,
    fill && `background-color:${COLORS[fill][0]}`,
    declarations,
  ];
  return `class="${classNames.filter(Boolean).join(' ')}" style="${styles.filter(Boolean).join(';')}"`;
}

export const TITLE_STYLE = formatStyle('margin:0;font-size:28px;font-weight:800;line-height:1.2', {
  color: 'text',
});
export const BUTTON_STYLE = formatStyle(
  'display:block;box-sizing:border-box;width:100%;padding:16px;border:0;border-radius:28px;cursor:pointer;' +
    'font-family:inherit;font-size:17px;font-weight:800;text-align:center;text-decoration:none',
  { color: 'onPrimary', fill: 'primary' },
);

export function renderCard(bodyHtml: string): string {
  return `<div ${formatStyle('margin-bottom:12px;padding:20px;border-radius:22px', { fill: 'surface' })}>${bodyHtml}</div>`;
}

/** Nothing is escaped: these documents hold fixed text, dates, numbers and the server's own URLs, never user input. */
export function renderDocument(title: string, bodyHtml: string): string {
  const font =
    "font-family:Nunito,ui-rounded,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.4";
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>@media (prefers-color-scheme:dark){${DARK_RULES}}</style>
</head>
<body ${formatStyle('margin:0', { fill: 'background' })}>
<div role="main" ${formatStyle(`max-width:480px;margin:0 auto;padding:32px 16px;${font}`, { color: 'text' })}>
${bodyHtml}
</div>
</body>
</html>`;
}
