import Handlebars from 'handlebars';
import type { LineItem } from '../../database/columnTypes';
import type { Mail } from '../../providers/types';
import { formatMoney } from '../../utils/format';

interface MailContent {
  title: string;
  text: string;
  lineItems: LineItem[] | null;
}

interface LayoutValues {
  title: string;
  /** The lines of each paragraph. */
  paragraphs: string[][];
  rows: (LineItem & { amount: string })[];
}

const FOOTER = 'Noonplate · One fresh meal, picked for you each day';

// Mail clients reliably support only tables and inline styles. Handlebars escapes every {{value}}.
const renderLayout = Handlebars.compile<LayoutValues>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F5F5">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#171717;word-break:break-word">
<tr><td style="padding:20px 24px;background:#D63A33;border-radius:12px 12px 0 0;font-size:22px;font-weight:700;color:#FFFFFF">Noonplate</td></tr>
<tr><td style="padding:28px 24px;background:#FFFFFF;border-radius:0 0 12px 12px">
<h1 style="margin:0;font-size:20px;line-height:28px">{{title}}</h1>
{{#each paragraphs}}
<p style="margin:12px 0 0;color:#404040">{{#each this}}{{this}}{{#unless @last}}<br>{{/unless}}{{/each}}</p>
{{/each}}
{{#if rows}}
<table width="100%" cellpadding="0" cellspacing="0" style="margin-top:16px;border-collapse:collapse">
{{#each rows}}
<tr{{#if isTotal}} style="border-top:1px solid #E5E5E5;border-bottom:1px solid #E5E5E5;font-size:18px;font-weight:700"{{/if}}>
<td style="padding:10px 16px 10px 0">{{label}}</td>
<td align="right" valign="top" style="padding:10px 0;white-space:nowrap">{{amount}}</td>
</tr>
{{/each}}
</table>
{{/if}}
</td></tr>
<tr><td align="center" style="padding:16px 0;font-size:13px;color:#6B6B6B">${FOOTER}</td></tr>
</table>
</body>
</html>`);

export function renderMail({
  title,
  text,
  lineItems,
}: MailContent): Pick<Mail, 'subject' | 'text' | 'html'> {
  const rows = (lineItems ?? []).map(item => ({
    ...item,
    amount: formatMoney(item.amountCents),
  }));
  const textTable = rows.map(row => `${row.label}: ${row.amount}`).join('\n');
  return {
    subject: title,
    text: [text, textTable, FOOTER].filter(Boolean).join('\n\n'),
    html: renderLayout({
      title,
      paragraphs: text.split('\n\n').map(paragraph => paragraph.split('\n')),
      rows,
    }),
  };
}
