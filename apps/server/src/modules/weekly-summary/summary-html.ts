import { BUTTON_STYLE, formatStyle, renderCard, renderDocument, TITLE_STYLE } from './html-layout.ts';
import type { SummaryContent, SummaryDay } from './summary-content.ts';

// Mail clients block images and SVG and lack flexbox, so the charts are tables with percentage widths.

const TABLE_ATTRIBUTES = 'width="100%" cellpadding="0" cellspacing="0"';
const CAPTION_STYLE = formatStyle('font-size:14px;font-weight:400', { color: 'textMuted' });
const MIN_BAR_FRACTION = 0.02;

function formatPercentage(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

function renderLayoutRow(cellsHtml: string): string {
  return `<table role="presentation" ${TABLE_ATTRIBUTES}><tr>${cellsHtml}</tr></table>`;
}

function renderLink(url: string, label: string, style: string): string {
  return `<a href="${url.replaceAll('&', '&amp;')}" ${style}>${label}</a>`;
}

/** The border between two cells is the target line, so a bar that passes the target has a part in each. */
function renderDayRow({ weekday, kcal, barFraction, targetFraction }: SummaryDay): string {
  const fill = kcal === null ? 'outline' : 'primary';
  const renderBar = (fraction: number, cornerRadii: string): string =>
    `<div ${formatStyle(`width:${formatPercentage(fraction)};height:18px;border-radius:${cornerRadii}`, { fill })}></div>`;
  const excessFraction = (barFraction - targetFraction) / (1 - targetFraction);
  const [mainBar, excessBar] =
    excessFraction > 0
      ? [renderBar(1, '6px 0 0 6px'), renderBar(excessFraction, '0 6px 6px 0')]
      : [renderBar(Math.max(MIN_BAR_FRACTION, barFraction / targetFraction), '6px'), ''];
  const targetStyle = formatStyle('padding:6px 0;border-right:1px dashed', { color: 'textMuted' });
  const kcalStyle =
    kcal === null ? CAPTION_STYLE : formatStyle('font-size:14px;font-weight:700', { color: 'primary' });
  return `<tr>
<th scope="row" width="60" align="left" ${CAPTION_STYLE}>${weekday}</th>
<td>${renderLayoutRow(`<td width="${formatPercentage(targetFraction)}" ${targetStyle}>${mainBar}</td><td>${excessBar}</td>`)}</td>
<td width="52" align="right" ${kcalStyle}>${kcal ?? '–'}</td>
</tr>`;
}

function renderKcalCard({ averageKcal, averageKcalTarget, loggedDays, days }: SummaryContent): string {
  const badgeStyle = formatStyle(
    'display:inline-block;padding:6px 12px;border-radius:14px;font-size:12px;font-weight:700;text-align:center',
    { color: 'primary', fill: 'primaryContainer' },
  );
  const headline = renderLayoutRow(`<td>
<div ${CAPTION_STYLE}>Daily average</div>
<div ${formatStyle('padding-right:8px;font-size:28px;font-weight:800;white-space:nowrap', { color: 'primary' })}>${averageKcal} kcal</div>
</td>
<td align="right"><span ${badgeStyle}>${loggedDays}</span></td>`);
  const hasOneTarget = days.every((day) => day.kcalTarget === averageKcalTarget);
  const legend = hasOneTarget ? `your target, ${averageKcalTarget}&nbsp;kcal` : 'each day’s target';
  return renderCard(`${headline}
<table aria-label="Calories per day" ${TABLE_ATTRIBUTES} style="margin:12px 0">${days.map(renderDayRow).join('')}</table>
<div ${CAPTION_STYLE}>The dashed line is ${legend}.</div>`);
}

function renderMacroCard({ macros }: SummaryContent): string {
  if (macros.length === 0) return '';
  const segments = macros
    .filter(({ percentage }) => percentage > 0)
    .map(
      ({ key, percentage }) =>
        `<td width="${percentage}%" ${formatStyle('height:14px', { fill: key })}></td>`,
    );
  const figures = macros.map(
    ({ key, name, percentage, targetPercentage }) => `<td width="33%" ${CAPTION_STYLE}>
<span ${formatStyle('display:inline-block;width:8px;height:8px;border-radius:4px', { fill: key })}></span> ${name}<br>
<b ${formatStyle('font-size:20px;font-weight:800', { color: 'text' })}>${percentage}%</b> of&nbsp;${targetPercentage}%
</td>`,
  );
  return renderCard(`<h2 style="margin:0;font-size:16px">Average macros</h2>
<div style="margin:12px 0;border-radius:7px;overflow:hidden">${renderLayoutRow(segments.join(''))}</div>
${renderLayoutRow(figures.join(''))}`);
}

export function renderSummaryHtml(content: SummaryContent): string {
  const { title, dateRange, encouragement, disclaimer, reportUrl, unsubscribeUrl } = content;
  const encouragementStyle = formatStyle('margin:0 0 12px;padding:16px 20px;border-radius:22px', {
    color: 'text',
    fill: 'primaryContainer',
  });
  const linkStyle = formatStyle('font-weight:700', { color: 'primary' });
  const optOutHtml = unsubscribeUrl
    ? `${renderLink(unsubscribeUrl, 'Unsubscribe', linkStyle)}, or`
    : 'You can';
  return renderDocument(
    title,
    `<h1 ${TITLE_STYLE}>${title}</h1>
<p ${formatStyle('margin:4px 0 16px', { color: 'textMuted' })}>${dateRange}</p>
${renderKcalCard(content)}
${renderMacroCard(content)}
<p ${encouragementStyle}>${encouragement}</p>
${reportUrl ? renderLink(reportUrl, 'Open your report', BUTTON_STYLE) : ''}
<p ${formatStyle('margin:24px 0 0;font-size:13px;text-align:center', { color: 'textMuted' })}>
${disclaimer}<br>${optOutHtml} turn this email off in the app’s Settings.
</p>`,
  );
}
