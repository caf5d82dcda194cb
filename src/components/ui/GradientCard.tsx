import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';

import { brandGradient, radii, spacing, type Spacing } from '@/theme';

import { DarkSurfaceContext } from './Text';

interface GradientCardProps {
  children: ReactNode;
  gap?: Spacing;
}

/** The headline card, at most one a screen. Text inside it turns light. */
export function GradientCard({ children, gap = 'xs' }: GradientCardProps): ReactElement {
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ gap: spacing[gap], padding: spacing.xl, borderRadius: radii.card }}
    >
      <DarkSurfaceContext value>{children}</DarkSurfaceContext>
    </LinearGradient>
  );
}
