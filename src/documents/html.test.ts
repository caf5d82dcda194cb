import { html } from './html';

it('escapes interpolated text', () => {
  expect(html`<b>${'<i>"Tom" & Jerry</i>'}</b>`.markup).toBe(
    '<b>&lt;i&gt;&quot;Tom&quot; &amp; Jerry&lt;/i&gt;</b>',
  );
});

it('inserts nested markup and lists without escaping them again', () => {
  const names = ['A&B', 'C'].map((name) => html`<i>${name}</i>`);

  expect(html`<b>${names}${false}</b>`.markup).toBe('<b><i>A&amp;B</i><i>C</i></b>');
});
