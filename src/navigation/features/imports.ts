import type { ImportKind } from '@domain/imports/importFields';

import { ImportScreen } from '@/screens/imports/ImportScreen';

import type { ScreenDefinition } from '../types';

export type ImportsParamList = {
  Import: { kind?: ImportKind } | undefined;
};

export const importsScreens: ScreenDefinition[] = [
  {
    name: 'Import',
    component: ImportScreen,
    path: 'import',
    section: 'Catalog',
    permission: 'manageStock',
  },
];
