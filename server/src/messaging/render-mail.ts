import { readFileSync } from 'node:fs';
import path from 'node:path';
import Handlebars from 'handlebars';
import type { MailMessage } from './senders';

/** Every value is plain text, which the HTML layout escapes. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  list?: { title: string; detail: string; isUrgent?: boolean }[];
  button?: { label: string; url: string };
  code?: { label: string; value: string };
  /** Small print that says why the recipient got this mail. */
  footer?: string;
}

// The templates are outside src/ because tsc copies no .hbs file to dist/.
const TEMPLATE_DIRECTORY = path.join(__dirname, '../../mail-templates');

function compileTemplate(fileName: string, options?: CompileOptions) {
  const source = readFileSync(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8');
  return Handlebars.compile<MailContent>(source, options);
}

const renderHtml = compileTemplate('layout.html.hbs');
const renderText = compileTemplate('layout.txt.hbs', { noEscape: true });

export function renderMail(content: MailContent): Omit<MailMessage, 'to'> {
  return { subject: content.subject, html: renderHtml(content), text: renderText(content) };
}
