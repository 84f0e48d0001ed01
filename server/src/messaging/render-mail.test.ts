import { renderMail } from './render-mail';

function buildContent(text) {
  return {
    subject: text,
    heading: text,
    paragraphs: [text],
    list: [{ title: text, detail: text }],
    button: { label: text, url: 'https://sidetowel.example/open' },
    code: { label: text, value: text },
    footer: text,
  };
}

test('escapes every value in the HTML part', () => {
  const { html } = renderMail(buildContent('<i>Fish & chips</i>'));

  expect(html).not.toContain('<i>');
  expect(html.match(/&lt;i&gt;Fish &amp; chips/g)).toHaveLength(9);
});

test('leaves every value as typed in the text part', () => {
  const { text } = renderMail(buildContent('<i>Fish & chips</i>'));

  expect(text.match(/<i>Fish & chips<\/i>/g)).toHaveLength(8);
});

test('puts the button link in both parts', () => {
  const { html, text } = renderMail(buildContent('Open'));

  expect(html).toContain('href="https://sidetowel.example/open"');
  expect(text).toContain('Open: https://sidetowel.example/open');
});

test('omits the optional parts that are absent', () => {
  const { text } = renderMail({ subject: 'Hi', heading: 'Hello', paragraphs: ['One.', 'Two.'] });

  expect(text.trim()).toBe(
    'Hello\n\nOne.\n\nTwo.\n\n--\nSidetowel. Every check, every kitchen, on record.',
  );
});
