import { html } from './html';

test('escapes interpolated text', () => {
  const note = '<img src=x onerror="alert(1)"> & more';

  expect(String(html`${note}`)).toBe('&lt;img src=x onerror=&quot;alert(1)&quot;&gt; &amp; more');
});

test('keeps the markup of nested templates', () => {
  const cells = ['a', '<'].map((text) => html`<b>${text}</b>`);

  expect(String(html`${cells}`)).toBe('<b>a</b><b>&lt;</b>');
});
