import type { ReportContext } from '../reportContext';
import { FIGURE_DEFINITIONS } from './figureDefinitions';

export interface ReadmeSection {
  title: string;
  figures: readonly string[];
}

/** Returns the text file that states an export's filters and defines its figures. */
export function buildReadme(context: ReportContext, sections: readonly ReadmeSection[]): string {
  const { business, branches, period, comparisonPeriod, now } = context;
  const definitions = sections.flatMap(({ title, figures }) => [
    '',
    title,
    ...figures.map((figure) => `  ${figure}: ${FIGURE_DEFINITIONS[figure]}`),
  ]);
  const lines = [
    `Business: ${business.name}`,
    `Branches: ${branches.map((branch) => branch.name).join(', ')}`,
    `Period: ${period.from} to ${period.to}, both included`,
    `Compared with: ${comparisonPeriod.from} to ${comparisonPeriod.to}`,
    `Currency: ${business.currency}`,
    `Exported from Pawtally at: ${now.toISOString()}`,
    '',
    "Dates are each branch's own calendar dates. Times that end in Z are UTC.",
    'Voids and refunds are negative rows, dated the day they were made.',
    "Text that starts with =, +, - or @ has an added ' so that spreadsheets keep it as text.",
    ...definitions,
  ];
  return `${lines.join('\r\n')}\r\n`;
}
