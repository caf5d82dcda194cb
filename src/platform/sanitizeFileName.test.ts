import { sanitizeFileName } from './sanitizeFileName';

it.each([
  ['pawtally-sales-Café Utara.zip', 'pawtally-sales-Café Utara.zip'],
  ['../North/South.zip', '-North-South.zip'],
  ['<script>\r\nKemang.zip', '-script-Kemang.zip'],
  ['50% #1.csv', '50- -1.csv'],
])('turns %j into %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
