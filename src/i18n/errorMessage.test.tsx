import { renderHook } from '@testing-library/react-native';

import { UiProvider } from '@/components/ui';

import { useErrorMessage } from './errorMessage';
import { i18n } from './i18n';

function getMessage(error) {
  return renderHook(useErrorMessage, { wrapper: UiProvider }).result.current(error);
}

it("formats an error's details in its wording", () => {
  i18n.addResource('en', 'translation', 'errors.test_shortfall', '{{name}} owes {{due, money}}');

  const message = getMessage({ code: 'test_shortfall', details: { name: 'Dewi', due: 5000 } });

  expect(message).toBe('Dewi owes Rp\u00A05,000');
});

it('hides the technical message of an error without a known code', () => {
  expect(getMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
