import { html } from '../html';

test('a value stays text, inside an element and inside an attribute', () => {
  expect(String(html`${`<a b="c" d='e'>&`}`)).toBe('&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;');
});

test('a nested template is not escaped twice', () => {
  expect(String(html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`)).toBe('<p><b>&amp;</b>&lt;</p>');
});

test('an absent value leaves nothing, but zero shows', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});
