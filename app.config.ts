import type { ConfigContext, ExpoConfig } from 'expo/config';

// `baseUrl` also moves the assets of native builds, so only the web export sets WEB_BASE_URL.
export default function extendAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, experiments: { baseUrl: process.env.WEB_BASE_URL } };
}
