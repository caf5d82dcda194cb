import { createRoutePlan } from './routePlan';

const screens = [
  { name: 'More' },
  { name: 'Home' },
  { name: 'Customers' },
  { name: 'Account' },
  { name: 'Reports', permission: ['viewSalesReports', 'manageStock'] },
];

function planRoutes({ role = 'owner', permissions = [], hasSidebar = false }) {
  const can = (permission) => permissions.includes(permission);
  const plan = createRoutePlan({ screens, role, can, hasSidebar });
  return {
    tabs: plan.tabScreens.map(({ name }) => name),
    stack: plan.stackScreens.map(({ name }) => name),
  };
}

it("makes tabs of the role's registered destinations, in menu order", () => {
  expect(planRoutes({ role: 'cashier' }).tabs).toEqual(['Home', 'Customers', 'More']);
});

it('pushes the permitted destinations that are not tabs of the role', () => {
  expect(planRoutes({ role: 'doctor' }).stack).toEqual(['Customers', 'Account']);
});

it('includes a screen for any one of its permissions', () => {
  expect(planRoutes({ role: 'inventory', permissions: ['manageStock'] }).stack).toContain(
    'Reports',
  );
});

it('makes tabs of all sidebar entries', () => {
  expect(planRoutes({ role: 'doctor', hasSidebar: true }).tabs).toEqual([
    'Home',
    'Customers',
    'More',
  ]);
});
