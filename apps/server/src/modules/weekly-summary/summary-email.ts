import type { MailMessage } from '../../mail/mailer.ts';
import type { SummaryContent, SummaryDay } from './summary-content.ts';
import { renderSummaryHtml } from './summary-html.ts';

function renderDayLine({ weekday, kcal, kcalTarget, isOverTarget }: SummaryDay): string {
  if (kcal === null) return `${weekday}: nothing logged`;
  return `${weekday}: ${kcal} of ${kcalTarget} kcal${isOverTarget ? ', a bit over' : ''}`;
}

function renderSummaryText(content: SummaryContent): string {
  const macroLines = content.macros.map(
    ({ name, percentage, targetPercentage }) => `${name}: ${percentage}% (target ${targetPercentage}%)`,
  );
  const paragraphs = [
    `${content.title}: ${content.dateRange}`,
    `${content.loggedDays}\nDaily average: ${content.averageKcal} of ${content.averageKcalTarget} kcal`,
    content.days.map(renderDayLine).join('\n'),
    macroLines.length > 0 && ['Average macros', ...macroLines].join('\n'),
    content.encouragement,
    content.reportUrl && `Open your report: ${content.reportUrl}`,
    content.disclaimer,
    'You can turn this email off in the app’s Settings.',
    content.unsubscribeUrl && `Unsubscribe: ${content.unsubscribeUrl}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function createSummaryEmail(email: string, content: SummaryContent): MailMessage {
  return {
    to: email,
    // A lock screen shows the subject, so it holds no nutrition figures.
    subject: `${content.title}: ${content.dateRange}`,
    text: renderSummaryText(content),
    html: renderSummaryHtml(content),
    headers: {
      // One-click unsubscribe, RFC 8058.
      ...(content.unsubscribeUrl && {
        'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
      'Auto-Submitted': 'auto-generated',
    },
  };
}
