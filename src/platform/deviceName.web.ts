import { osName } from 'expo-device';

// Edge also names Chrome in its user agent, and both name Safari, so the order matters.
const BROWSERS = [
  { name: 'Edge', pattern: /Edg/ },
  { name: 'Firefox', pattern: /Firefox|FxiOS/ },
  { name: 'Chrome', pattern: /Chrome|CriOS/ },
  { name: 'Safari', pattern: /Safari/ },
];

export function getDeviceName(): string {
  const browser = BROWSERS.find(({ pattern }) => pattern.test(navigator.userAgent));
  return [browser?.name ?? 'Web', osName].filter(Boolean).join(' · ');
}
