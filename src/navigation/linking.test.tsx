import { hasPermission } from '@domain/permissions';

import { createLinking } from './linking';
import { createRoutePlan } from './routePlan';

const screens = [
  { name: 'Home', path: '' },
  { name: 'Reports', path: 'reports' },
  { name: 'SalesReport', path: 'reports/sales' },
  { name: 'Clinic', path: 'clinic' },
  { name: 'Visit', path: 'visits/:visitId', section: 'Clinic' },
];

function getLinkedRoutes(path, { hasSidebar }) {
  const can = (permission) => hasPermission({ role: 'owner', permissionOverrides: {} }, permission);
  const linking = createLinking(createRoutePlan({ screens, role: 'owner', can, hasSidebar }));
  return linking.getStateFromPath(path, linking.config).routes;
}

it("selects the tab of a linked screen's section", () => {
  expect(getLinkedRoutes('reports/sales', { hasSidebar: true })).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name: 'Reports' }] } },
    { name: 'SalesReport' },
  ]);
});

it('pushes a section that is not a tab below the linked screen', () => {
  expect(getLinkedRoutes('visits/7', { hasSidebar: false })).toMatchObject([
    { name: 'Tabs' },
    { name: 'Clinic' },
    { name: 'Visit', params: { visitId: '7' } },
  ]);
});

it('opens a linked destination once', () => {
  expect(getLinkedRoutes('clinic', { hasSidebar: false })).toMatchObject([
    { name: 'Tabs' },
    { name: 'Clinic' },
  ]);
});
