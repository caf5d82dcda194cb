import type { ReactElement } from 'react';

import { Chip, Row, Stack, Text } from '@/components/ui';

import demoLogins from './demoLogins.json';

interface DemoLoginButtonsProps {
  onSignIn: (email: string, password: string) => void;
}

/** One-tap sign-in as each role of the demo business that the dev server seeds. */
export function DemoLoginButtons({ onSignIn }: DemoLoginButtonsProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="caption" tone="muted" align="center">
        Demo business (development only)
      </Text>
      <Row gap="sm" justify="center" wrap>
        {demoLogins.map(({ role, email, password }) => (
          <Chip
            key={email}
            label={role.charAt(0).toUpperCase() + role.slice(1)}
            onPress={() => onSignIn(email, password)}
          />
        ))}
      </Row>
    </Stack>
  );
}
