import { z } from 'zod';

import { amountField, dateField, nameField } from '../fields';

export const segmentFilter = z.object({
  lastVisitBefore: dateField.describe('Leaves out customers who have never visited.'),
  spendAbove: amountField,
  species: nameField.describe('Matches customers with a living pet of this species.'),
});
